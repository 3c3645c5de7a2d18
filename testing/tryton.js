import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sha256Hex } from '../rules/index.js';
import { createRpc } from '../server/erp/connectors/tryton/rpc.js';
import { BARCODES, createCompany, fillCompany, PASSWORD } from './tryton/company.js';
import { installTryton, MODULES, SERIES } from './tryton/install.js';

const run = promisify(execFile);
const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const createInstance = async (series) => {
  const { python, program, env } = await installTryton(series);
  const folder = await mkdtemp(join(tmpdir(), 'tryton-'));
  const port = await freePort();
  const config = join(folder, 'trytond.conf');
  await writeFile(config, `[database]\nuri=sqlite://\npath=${folder}\n[web]\nlisten=127.0.0.1:${port}\n`);
  const url = `http://127.0.0.1:${port}/erp`;
  const args = ['-c', config, '-d', 'erp'];
  const answers = () => fetch(url, { method: 'OPTIONS' }).then(Boolean, () => false);
  let child;
  const kill = () => child?.kill('SIGKILL');

  const stop = async () => {
    process.off('exit', kill);
    if (kill()) await once(child, 'exit');
    child = undefined;
  };

  return {
    url,
    folder,
    database: join(folder, 'erp.sqlite'),
    connect: (username) => createRpc({ url, username, password: PASSWORD }),
    stop,
    activate: (modules, passwordFile) =>
      run(
        python,
        [
          program('trytond-admin'),
          ...args,
          '--email',
          'admin@example.test',
          '-u',
          ...modules,
          '--activate-dependencies',
        ],
        {
          env: { ...env, TRYTONPASSFILE: passwordFile },
        },
      ),
    /** With `losingTasks` it leaves its queued tasks to a worker that never comes, as a crash would. */
    start: async ({ losingTasks = false } = {}) => {
      child = spawn(python, [program('trytond'), ...args], {
        stdio: 'ignore',
        env: { ...env, TRYTOND_QUEUE__WORKER: String(losingTasks) },
      });
      process.on('exit', kill);
      while (!(await answers())) {
        if (child.exitCode !== null) throw new Error(`trytond ${args.join(' ')} ended at start-up`);
        await sleep(100);
      }
    },
    close: async () => {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
};

/** Gives the path of a database in .cache, which `build(tryton)` makes once for each series and `key`. */
const cachedDatabase = async (series, key, build) => {
  const target = here(`../.cache/tryton/${series}-${sha256Hex(JSON.stringify(key)).slice(0, 16)}.sqlite`);
  if (existsSync(target)) return target;
  const tryton = await createInstance(series);
  try {
    await build(tryton);
    await tryton.stop();
    await mkdir(dirname(target), { recursive: true });
    // Test files that run side by side may each be building it.
    await copyFile(tryton.database, `${target}.${process.pid}`);
    await rename(`${target}.${process.pid}`, target);
  } finally {
    await tryton.close();
  }
  return target;
};

const prepareModules = (series) =>
  cachedDatabase(series, [MODULES, PASSWORD], async (tryton) => {
    const passwordFile = join(tryton.folder, 'password');
    await writeFile(passwordFile, PASSWORD);
    await writeFile(tryton.database, '');
    await tryton.activate(MODULES, passwordFile);
  });

/** The test company's database, built once for each series of Tryton, version of the company, and year. */
export const prepareTryton = async (series) => {
  const year = new Date().getFullYear();
  const key = [MODULES, year, PASSWORD, BARCODES, await readFile(here('tryton/company.js'), 'utf8')];
  return cachedDatabase(series, key, async (tryton) => {
    await copyFile(await prepareModules(series), tryton.database);
    await tryton.start();
    await createCompany(tryton.connect('admin'));
    await fillCompany(tryton.connect('admin'), year);
  });
};

/**
 * A real Tryton on loopback, with a fresh copy of the test company. `stop` and `start` keep its data and address.
 * `admin` is for arranging and checking; the server gets `settings`, which name an ordinary account.
 */
export const startTryton = async (series = process.env.TRYTON_SERIES ?? SERIES.at(-1)) => {
  const tryton = await createInstance(series);
  await copyFile(await prepareTryton(series), tryton.database);
  await tryton.start();
  const { url, start, stop, close } = tryton;
  const settings = { erpUrl: url, erpUser: 'pos', erpPassword: PASSWORD };
  return { url, start, stop, close, settings, admin: tryton.connect('admin') };
};
