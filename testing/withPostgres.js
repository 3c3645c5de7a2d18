// Runs a command with TEST_POSTGRES_URL pointing at a throwaway PostgreSQL from Debian's binaries.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const VERSIONS = '/usr/lib/postgresql';

if (!existsSync(VERSIONS)) {
  console.error('PostgreSQL is missing. Install it with: sudo apt-get install postgresql');
  process.exit(1);
}

const binaries = join(VERSIONS, String(Math.max(...readdirSync(VERSIONS).map(Number))), 'bin');

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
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
// The tests kill the API, never the machine, so PostgreSQL need not wait for the disk.
const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=off`;

try {
  run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', settings);
  try {
    const [command, ...args] = process.argv.slice(2);
    const env = { ...process.env, TEST_POSTGRES_URL: `postgres://postgres@127.0.0.1:${port}/postgres` };
    const child = spawn(command, args, { env, stdio: 'inherit' });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
    const [code] = await once(child, 'exit');
    process.exitCode = code ?? 1;
  } finally {
    run('pg_ctl', 'stop', '--mode=immediate');
  }
} finally {
  rmSync(folder, { recursive: true });
}
