const CashUpScreen = () => null;

export default CashUpScreen;
