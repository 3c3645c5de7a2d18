const SalesHistoryScreen = () => null;

export default SalesHistoryScreen;
