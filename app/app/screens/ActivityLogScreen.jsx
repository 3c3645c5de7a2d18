const ActivityLogScreen = () => null;

export default ActivityLogScreen;
