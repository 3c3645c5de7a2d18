import { Mutex } from 'async-mutex';

const queriesOf = (run, all) => ({
  run: (sql, params = []) => run(sql, params),
  all: (sql, params = []) => all(sql, params),
  get: async (sql, params = []) => (await all(sql, params))[0],
});

/**
 * Transactions and change notices over a driver's single connection. Reads queue behind a transaction too,
 * since on one connection they would otherwise see rows that may never commit.
 */
export const createDatabase = (driver) => {
  const mutex = new Mutex();
  const subscriptions = new Set();
  const direct = queriesOf(
    (sql, params) => driver.run(sql, params),
    (sql, params) => driver.all(sql, params),
  );

  const commit = async (work, tx) => {
    await driver.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await driver.exec('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already and refuses this; the first error is the one that matters.
      await driver.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  const transaction = async (work) => {
    const touched = new Set();
    const effects = [];
    const tx = {
      ...direct,
      exec: (sql) => driver.exec(sql),
      touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
      afterCommit: (effect) => effects.push(effect),
    };
    const result = await mutex.runExclusive(() => commit(work, tx));
    for (const effect of effects) effect();
    for (const { topics, listener } of [...subscriptions]) {
      if (topics.some((topic) => touched.has(topic))) listener();
    }
    return result;
  };

  return {
    ...queriesOf(
      (sql, params) => mutex.runExclusive(() => driver.run(sql, params)),
      (sql, params) => mutex.runExclusive(() => driver.all(sql, params)),
    ),
    transaction,
    subscribe: (topics, listener) => {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    close: () => mutex.runExclusive(() => driver.close()),
  };
};
