// Runs a command with TEST_POSTGRES_URL pointing at a throwaway PostgreSQL from Debian's binaries.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { hasPostgres, startPostgres } from './postgres.js';

if (!hasPostgres) {
  console.error('PostgreSQL is missing. Install it with: sudo apt-get install postgresql');
  process.exit(1);
}

// The tests kill the API, never the machine, so PostgreSQL need not wait for the disk.
const postgres = await startPostgres();
try {
  const [command, ...args] = process.argv.slice(2);
  const child = spawn(command, args, {
    env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  postgres.stop();
}
