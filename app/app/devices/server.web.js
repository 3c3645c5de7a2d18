// The server that serves the page is the one that it talks to.
export const ASKS_FOR_SERVER = false;

export const getServerUrl = () => window.location.origin;
