const RefundsScreen = () => null;

export default RefundsScreen;
