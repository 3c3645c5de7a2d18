import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set by `node testing/withPostgres.js <command>`. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

const asAdmin = async (statement) => {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty database of its own: `{ config, flags, remove() }`, as `openServices` and the command line name it. */
export const createStorage = async () => {
  const data = mkdtempSync(join(tmpdir(), 'warehouse-pos-'));
  const removeFolder = async () => rmSync(data, { recursive: true });
  if (POSTGRES_URL) {
    const name = `test_${randomBytes(8).toString('hex')}`;
    await asAdmin(`create database ${name}`);
    const databaseUrl = new URL(name, POSTGRES_URL).href;
    const remove = () => asAdmin(`drop database ${name} with (force)`).then(removeFolder);
    return { config: { databaseUrl, data }, flags: ['--database-url', databaseUrl, '--data', data], remove };
  }
  return { config: { data }, flags: ['--data', data], remove: removeFolder };
};
