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

const run = promisify(execFile);
const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const createInstance = async () => {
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
    args,
    folder,
    database: join(folder, 'erp.sqlite'),
    connect: (username) => createRpc({ url, username, password: PASSWORD }),
    stop,
    /** With `losingTasks` it leaves its queued tasks to a worker that never comes, as a crash would. */
    start: async ({ losingTasks = false } = {}) => {
      const env = { ...process.env, TRYTOND_QUEUE__WORKER: String(losingTasks) };
      child = spawn('trytond', args, { stdio: 'ignore', env });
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

const buildDatabase = async (target, year) => {
  const tryton = await createInstance();
  try {
    const passwordFile = join(tryton.folder, 'password');
    await writeFile(passwordFile, PASSWORD);
    await writeFile(tryton.database, '');
    const modules = ['-u', 'stock', 'sale', 'purchase', '--activate-dependencies'];
    await run('trytond-admin', [...tryton.args, '--email', 'admin@example.test', ...modules], {
      env: { ...process.env, TRYTONPASSFILE: passwordFile },
    });
    await tryton.start();
    await createCompany(tryton.connect('admin'));
    await fillCompany(tryton.connect('admin'), year);
    await tryton.stop();
    await mkdir(dirname(target), { recursive: true });
    // Test files that run side by side may each be building it.
    await copyFile(tryton.database, `${target}.${process.pid}`);
    await rename(`${target}.${process.pid}`, target);
  } finally {
    await tryton.close();
  }
};

/** The test company's database, built once for each version of Tryton and of the company, and each year. */
export const prepareTryton = async () => {
  const { stdout: version } = await run('trytond', ['--version']);
  const year = new Date().getFullYear();
  const key = sha256Hex(
    JSON.stringify([version, year, PASSWORD, BARCODES, await readFile(here('tryton/company.js'), 'utf8')]),
  ).slice(0, 16);
  const target = here(`../.cache/tryton/${key}.sqlite`);
  if (!existsSync(target)) await buildDatabase(target, year);
  return target;
};

/**
 * A real Tryton on loopback, with a fresh copy of the test company. `stop` and `start` keep its data and address.
 * `admin` is for arranging and checking; the server gets `settings`, which name an ordinary account.
 */
export const startTryton = async () => {
  const tryton = await createInstance();
  await copyFile(await prepareTryton(), tryton.database);
  await tryton.start();
  const { url, start, stop, close } = tryton;
  const settings = { erpUrl: url, erpUser: 'pos', erpPassword: PASSWORD };
  return { url, start, stop, close, settings, admin: tryton.connect('admin') };
};
