const ReaderTestScreen = () => null;

export default ReaderTestScreen;
