const CountSetupScreen = () => null;

export default CountSetupScreen;
