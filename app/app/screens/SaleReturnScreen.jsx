const SaleReturnScreen = () => null;

export default SaleReturnScreen;
