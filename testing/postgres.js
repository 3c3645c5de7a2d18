import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const VERSIONS = '/usr/lib/postgresql';

export const hasPostgres = existsSync(VERSIONS);

export const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));

export const postgresVersion = () => Math.max(...readdirSync(VERSIONS).map(Number));

/**
 * A throwaway PostgreSQL from Debian's binaries: `{ url, stop(), saveAs(folder) }`. It waits for the disk only when
 * `durable`. `saveAs` stops it and keeps its data, and another can then start `from` a copy of that.
 */
export const startPostgres = async ({ durable = false, from } = {}) => {
  const binaries = join(VERSIONS, String(postgresVersion()), 'bin');
  const owner = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};

  const folder = mkdtempSync(join(tmpdir(), 'warehouse-pos-pg-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const cluster = join(folder, 'cluster');
  const run = (program, ...args) =>
    execFileSync(join(binaries, program), ['-D', cluster, ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${durable}`;
  const remove = () => rmSync(folder, { recursive: true });
  try {
    if (from) execFileSync('cp', ['-a', from, cluster]);
    else
      run(
        'initdb',
        '--auth=trust',
        '--username=postgres',
        '--encoding=UTF8',
        '--locale=C.UTF-8',
        '--no-sync',
      );
    run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', settings);
  } catch (error) {
    remove();
    throw error;
  }
  const stop = () => {
    run('pg_ctl', 'stop', '--mode=immediate');
    remove();
  };
  const saveAs = (target) => {
    run('pg_ctl', 'stop', '--mode=fast');
    execFileSync('cp', ['-a', cluster, target]);
    remove();
  };
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, stop, saveAs };
};
