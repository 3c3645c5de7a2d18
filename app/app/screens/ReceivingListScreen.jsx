const ReceivingListScreen = () => null;

export default ReceivingListScreen;
