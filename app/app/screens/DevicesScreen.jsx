const DevicesScreen = () => null;

export default DevicesScreen;
