/** A browser reports every key to the window, so nothing has to hold the focus for a reader. */
const KeyCatcher = () => null;

export default KeyCatcher;
