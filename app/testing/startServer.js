const { fork } = require('node:child_process');
const { once } = require('node:events');

// In a process of its own, because Jest would pass the server's ES modules through Babel.
module.exports = async () => {
  globalThis.demoServer = fork(require.resolve('./demoServer.mjs'));
  const [url] = await Promise.race([
    once(globalThis.demoServer, 'message'),
    once(globalThis.demoServer, 'exit'),
  ]);
  if (typeof url !== 'string') throw new Error('The demo server did not start');
  process.env.DEMO_SERVER_URL = url;
};
