import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { freePort, startPostgres } from '../postgres.js';
import { installOdoo } from './install.js';

const DATABASE = 'shop';

// Odoo refuses to work as the role `postgres`.
const addRole = async (url) => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query('CREATE ROLE odoo LOGIN CREATEDB');
  await client.end();
};

/** An Odoo with a PostgreSQL of its own, empty or a copy of `template`. It is not started yet. */
export const createInstance = async (template) => {
  const root = await installOdoo();
  const folder = await mkdtemp(join(tmpdir(), 'odoo-'));
  const postgres = await startPostgres({ from: template && join(template, 'cluster') });
  if (template) await cp(join(template, 'files'), join(folder, 'files'), { recursive: true });
  else await addRole(postgres.url);

  const port = await freePort();
  const [config, log] = [join(folder, 'odoo.conf'), join(folder, 'log')];
  const settings = {
    db_host: '127.0.0.1',
    db_port: new URL(postgres.url).port,
    db_user: 'odoo',
    db_name: DATABASE,
    list_db: false,
    data_dir: join(folder, 'files'),
    http_interface: '127.0.0.1',
    http_port: port,
    // Its scheduled jobs send mail and call its publisher.
    max_cron_threads: 0,
    logfile: log,
    log_level: 'warn',
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name} = ${value}\n`);
  await writeFile(config, `[options]\n${lines.join('')}`);

  const launch = (command, args, stdio) =>
    spawn('/usr/bin/python3', [join(root, 'usr/bin/odoo'), command, '-c', config, ...args], {
      stdio,
      env: { ...process.env, PYTHONPATH: join(root, 'usr/lib/python3/dist-packages') },
    });
  const failure = async () => new Error(`Odoo ended. Its log:\n${await readFile(log, 'utf8')}`);
  const origin = `http://127.0.0.1:${port}`;
  const answers = () => fetch(`${origin}/json/version`).then(Boolean, () => false);
  let child;
  const kill = () => child?.kill('SIGKILL');
  const abandon = () => {
    kill();
    postgres.stop();
  };
  process.on('exit', abandon);

  const stop = async () => {
    if (kill()) await once(child, 'exit');
    child = undefined;
  };
  const end = async (endPostgres) => {
    await stop();
    process.off('exit', abandon);
    await endPostgres();
    await rm(folder, { recursive: true });
  };

  return {
    url: `${origin}/${DATABASE}`,
    log,
    stop,
    start: async () => {
      child = launch('server', [], 'ignore');
      while (!(await answers())) {
        if (child.exitCode !== null) throw await failure();
        await sleep(100);
      }
    },
    /** Runs one of Odoo's commands to its end, and gives what it printed. */
    run: async (command, args, input = '') => {
      const tool = launch(command, [...args, '--no-http'], ['pipe', 'pipe', 'inherit']);
      tool.stdin.end(input);
      const [printed, [status]] = await Promise.all([tool.stdout.toArray(), once(tool, 'exit')]);
      if (status !== 0) throw await failure();
      return printed.join('');
    },
    /** Ends it, and keeps its data as a template. `files` are written beside that. */
    saveAs: (target, files = {}) =>
      end(async () => {
        const draft = `${target}.${process.pid}`;
        await mkdir(draft, { recursive: true });
        postgres.saveAs(join(draft, 'cluster'));
        await cp(join(folder, 'files'), join(draft, 'files'), { recursive: true });
        for (const [name, content] of Object.entries(files)) await writeFile(join(draft, name), content);
        // Test files that run side by side may each have built it.
        await rename(draft, target).catch(() => rm(draft, { recursive: true }));
      }),
    close: () => end(postgres.stop),
  };
};
