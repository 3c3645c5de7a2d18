const SaleDetailScreen = () => null;

export default SaleDetailScreen;
