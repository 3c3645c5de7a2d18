const StockLookupScreen = () => null;

export default StockLookupScreen;
