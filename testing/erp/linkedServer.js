import { startServer } from '../server.js';

/** A server on an empty database, linked by `config`. `exchange()` brings it and its ERP up to date. */
export const startLinkedServer = async (config, options) => {
  const server = await startServer({ demo: false, jobs: false, listen: false, config, ...options });
  const countPending = async () =>
    (await server.db.selectFrom('erp_postings').select('seq').where('state', '=', 'pending').execute())
      .length;
  // On a busy machine one round's turn may end before the queue does.
  const exchange = async () => {
    const before = await countPending();
    await server.services.jobs.run('erp');
    const left = await countPending();
    if (left > 0 && left < before) await exchange();
  };
  await exchange();
  return { server, config, exchange };
};
