const PickingRunScreen = () => null;

export default PickingRunScreen;
