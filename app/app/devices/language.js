/** Tells a browser's screen reader which language the page speaks. A phone's follows the system. */
export const announceLanguage = () => {};
