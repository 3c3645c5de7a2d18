import { startServer } from '../../testing/server.js';

const server = await startServer();
process.send(server.url);
process.once('disconnect', () => server.stop());
