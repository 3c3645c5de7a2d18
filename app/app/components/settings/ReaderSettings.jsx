const ReaderSettings = () => null;

export default ReaderSettings;
