const TillScreen = () => null;

export default TillScreen;
