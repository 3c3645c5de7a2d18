/** A browser can't pair a printer, so its bundle leaves the encoder out. */
export const loadEncoder = null;
