const ReceivingDetailScreen = () => null;

export default ReceivingDetailScreen;
