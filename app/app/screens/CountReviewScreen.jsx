const CountReviewScreen = () => null;

export default CountReviewScreen;
