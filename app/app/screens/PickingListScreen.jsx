const PickingListScreen = () => null;

export default PickingListScreen;
