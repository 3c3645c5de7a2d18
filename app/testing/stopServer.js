module.exports = () => globalThis.demoServer.disconnect();
