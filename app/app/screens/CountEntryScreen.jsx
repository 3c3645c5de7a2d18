const CountEntryScreen = () => null;

export default CountEntryScreen;
