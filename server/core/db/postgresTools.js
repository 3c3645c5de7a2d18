import { execFile } from 'node:child_process';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { Refusal } from '../../../rules/index.js';

// PostgreSQL takes a user with no host, for its local socket. `URL` does not.
const NO_HOST = 'no-host.invalid';

/** The error of `URL` itself would print the password. */
export const parseDatabaseUrl = (text) => {
  const withHost = text.replace('@/', `@${NO_HOST}/`);
  if (text.includes('#') || !URL.canParse(withHost, 'postgres:///')) {
    throw new Refusal(
      'invalid',
      'The database URL is not valid. In a password, write # as %23, / as %2F, ? as %3F and % as %25.',
    );
  }
  return new URL(withHost, 'postgres:///');
};

// The password goes by the environment, since any user of the machine can read a command line.
const connectionOf = (databaseUrl) => {
  const url = parseDatabaseUrl(databaseUrl);
  const password = url.searchParams.get('password') ?? unescape(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  return {
    args: ['--no-password', '--dbname', url.href.replace(NO_HOST, '')],
    env: password && { PGPASSWORD: password },
  };
};

/** Runs `pg_dump` or `pg_restore`, on a database if one is named. Gives what it printed. */
export const runPostgresTool = async (tool, args, { databaseUrl, signal } = {}) => {
  const connection = databaseUrl ? connectionOf(databaseUrl) : { args: [] };
  const env = { PGCONNECT_TIMEOUT: '30', ...process.env, ...connection.env, TZ: 'UTC' };
  const { stdout } = await promisify(execFile)(tool, ['--no-owner', ...connection.args, ...args], {
    env,
    signal,
  }).catch((error) => {
    const cause = error.code === 'ENOENT' ? 'it is not on the PATH' : error.stderr || error.message;
    throw new Refusal('backup_failed', `${tool} failed: ${cause}`);
  });
  return stdout;
};
