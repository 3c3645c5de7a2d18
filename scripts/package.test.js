// `npm run test:package`: installs the committed HEAD outside the checkout, as a tarball and from git.
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { spawnServer } from '../testing/cli.js';
import { ROOT, run, runNode, runNpm } from './commands.js';

const scratch = mkdtempSync(join(tmpdir(), 'warehouse-pos-package-'));
const clone = join(scratch, 'clone');

// What `npm run` exports describes this checkout, and a user's shell has none of it.
const INHERITED = /^npm_(package_|lifecycle_|config_(local_prefix|omit_lockfile))/;
const env = {
  ...Object.fromEntries(
    Object.keys(process.env)
      .filter((name) => INHERITED.test(name))
      .map((name) => [name, undefined]),
  ),
  PATH: process.env.PATH.replaceAll(join(ROOT, 'node_modules', '.bin'), scratch),
  // Where SQLite's binary can't be downloaded, it is compiled three times here. Optimizing takes most of that time.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
};

const installIn = async (name, source) => {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{ "private": true }');
  await runNpm(['install', '--no-audit', '--no-fund', source], { cwd, env });
  return cwd;
};

const checkContents = (folder) => {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .filter((file) => !file.startsWith('node_modules'));
  const belongs =
    /^(package\.json|(README|CHANGELOG)\.md|docs\/[\w/-]+\.md|(rules|server)\/[\w/-]+\.js|app\/dist\/[^.].*)$/;
  assert.deepEqual(
    files.filter((file) => !belongs.test(file)),
    [],
  );

  const code = files.filter((file) => /^(rules|server)\//.test(file));
  const imports = code.flatMap((file) => [
    ...readFileSync(join(folder, file), 'utf8').matchAll(
      /(?:\bfrom |^import |\bimport\(|\b(?:require|resolve)\()'(?!node:)((?:@[\w-]+\/)?\w[\w.-]*)[/']/gm,
    ),
  ]);
  const { dependencies } = JSON.parse(readFileSync(join(folder, 'package.json')));
  assert.deepEqual([...new Set(imports.map(([, name]) => name))].sort(), Object.keys(dependencies).sort());
};

const checkWebApp = async (url, dist) => {
  const page = await (await fetch(url)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const cached = [...readFileSync(join(dist, 'sw.js'), 'utf8').matchAll(/url:"([^"]+)"/g)].map(
    ([, at]) => at,
  );
  assert.ok(cached.includes(script.slice(1)) && cached.some((path) => path.endsWith('.wasm')));
  for (const path of ['sw.js', 'docs', ...cached]) {
    const answer = await fetch(`${url}/${path}`);
    assert.equal(answer.status, 200, path);
    await answer.arrayBuffer();
  }
};

const checkInstalled = async (t, cwd) => {
  const folder = join(cwd, 'node_modules', 'warehouse-pos');
  const main = join(cwd, 'node_modules', '.bin', 'warehouse-pos');
  const data = ['--data', join(cwd, 'data')];
  await t.test('holds no stray file, and depends on exactly what it imports', () => checkContents(folder));
  assert.match(await run(main, ['--help'], { cwd, env }), /^ {2}import[^]+^ {2}serve/m);

  const useRules = `import { readBarcode } from 'warehouse-pos/rules'; console.log(readBarcode('96385074').gtin)`;
  assert.equal(await runNode(['--input-type=module', '-e', useRules], { cwd, env }), '00000096385074\n');

  const server = await spawnServer(['--demo', ...data], { main, env });
  t.after(() => server.kill('SIGKILL'));
  await checkWebApp(server.url, join(folder, 'app', 'dist'));

  writeFileSync(
    join(cwd, 'catalog.csv'),
    'sku,barcode,name,price,tax rate\nT-1,96385074,Thé vert,3.20,5.5\n',
  );
  await run(main, ['import', 'catalog', 'catalog.csv', '--store', 'store-1', ...data], { cwd, env });
  const body = { username: 'cashier', password: 'demo', deviceId: 'till' };
  const { token } = (await server.call('/auth/login', { body })).data;
  const { products } = (await server.call('/stores/store-1/catalog', { token })).data;
  assert.equal(products.find(({ sku }) => sku === 'T-1').name, 'Thé vert');

  assert.equal(await server.kill('SIGTERM'), 0);
  await run(main, ['verify', ...data], { cwd, env });
};

describe('installed outside the checkout', { concurrency: true }, () => {
  let head;
  before(async () => {
    head = (await run('git', ['rev-parse', 'HEAD'])).trim();
    await run('git', ['clone', '--quiet', '--no-checkout', ROOT, clone]);
    await run('git', ['checkout', '--quiet', '-B', 'packaged', head], { cwd: clone });
  });
  after(() => rmSync(scratch, { recursive: true }));

  test('from the tarball that npm packs in a fresh clone', async (t) => {
    const [{ filename }] = JSON.parse(await runNpm(['pack', '--json'], { cwd: clone, env }));
    await checkInstalled(t, await installIn('from-tarball', join(clone, filename)));
  });

  test('from a git URL', async (t) => {
    await checkInstalled(t, await installIn('from-git', `git+${pathToFileURL(clone)}#${head}`));
  });
});
