// `npm test`, or the one suite that its argument names: "check", "erp" or "acceptance".
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { APP, findChromium, ROOT, runExpo, runNode, runTool } from './commands.js';
import { installDebianPackages, installPackages } from './install.js';

const NODE_TEST_FOLDERS = ['rules', 'server', 'app/app', 'testing', 'simulation'];
const CORES = availableParallelism();

const nodeTests = NODE_TEST_FOLDERS.filter((folder) => existsSync(join(ROOT, folder))).flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name)),
);
const needsErp = (file) => /\.(erp|tryton|odoo)\.test\.js$/.test(file);
const erpTests = nodeTests.filter(needsErp);
const ownTests = nodeTests.filter((file) => !needsErp(file));
const nodeTest = (files) => ['--test', '--test-reporter=spec', `--test-concurrency=${CORES}`, ...files];

const buildWeb = () => runNode(['scripts/build.js']);
const playwright = (args, options) => runTool('@playwright/test/cli.js', ['test', ...args], options);

const missingPostgres = () => (existsSync('/usr/lib/postgresql') ? [] : ['postgresql']);
const missingChromium = () => (findChromium() ? [] : ['chromium']);

const failures = [];

/** Runs a step, and prints its outcome with the counts that its tool reported. */
const step = async (name, work) => {
  const started = Date.now();
  const took = () => `${Math.round((Date.now() - started) / 1000)} s`;
  try {
    const counts = (await work())?.match(/^(ℹ (pass|skipped) [1-9].*| +\d+ (passed|skipped).*)$/gm) ?? [];
    console.log(
      `ok    ${name} (${took()}) ${counts.map((line) => line.replace(/^ℹ|\s+/g, ' ').trim()).join(', ')}`,
    );
  } catch (error) {
    failures.push(name);
    console.log(`${error.message}\nFAIL  ${name} (${took()})`);
  }
};

const testAcceptance = async () => {
  await installDebianPackages(missingChromium());
  await buildWeb();
  await playwright(['e2e/acceptance'], { show: true });
};

const lint = () => step('Lint', () => runTool('eslint/bin/eslint.js', ['--max-warnings', '0', '.']));
const onPostgres = (files) => runNode(['testing/withPostgres.js', process.execPath, ...nodeTest(files)]);

// The simulation is left to `npm test`, so that this stays quick enough to run before each commit.
const check = () =>
  Promise.all([
    lint(),
    step('Rules, device data and server', () =>
      runNode(nodeTest(ownTests.filter((file) => !file.startsWith('simulation')))),
    ),
  ]);

const testErps = async () => {
  await installDebianPackages([...missingChromium(), ...missingPostgres()]);
  await step('Tryton test company', () => runNode(['testing/prepareTryton.js']));
  await step('Odoo test company', () => runNode(['testing/prepareOdoo.js']));
  await step('Web build', buildWeb);
  await step('Real ERPs', () => runNode(nodeTest(erpTests)));
  // The queue is the same for every ERP, so one contract shows that it works on PostgreSQL.
  await step('A real ERP, with the server on PostgreSQL', () =>
    onPostgres(['server/erp/contract7.tryton.test.js']),
  );
  await step('Browser on real ERPs', () => playwright(['--project', 'erp']));
};

// Tools that use one core run side by side. The test runners fill every core, so they take turns.
const testProduct = async () => {
  await installDebianPackages([...missingChromium(), ...missingPostgres()]);
  await Promise.all([
    lint(),
    (async () => {
      await step('Format', () => runTool('prettier/bin/prettier.cjs', ['--check', '.']));
      await step('Native permissions', () => runNode(['scripts/checkNativeConfig.js']));
    })(),
    // NativeWind keeps its output in one folder, so two exports must not overlap.
    (async () => {
      await step('Web build', buildWeb);
      await step('Android and iOS bundles', () =>
        runExpo([
          'export',
          '-p',
          'android',
          '-p',
          'ios',
          '--no-bytecode',
          '--no-minify',
          '--output-dir',
          '.cache/native',
        ]),
      );
    })(),
  ]);
  await step('Rules, device data and server', () => runNode(nodeTest(ownTests)));
  await step('Server on PostgreSQL', () => onPostgres(ownTests.filter((file) => file.startsWith('server'))));
  await step('Screens on Android and iOS', () =>
    runTool('jest/bin/jest.js', [`--maxWorkers=${Math.min(CORES, 4)}`], { cwd: APP }),
  );
  await step('Browser', () => playwright(['--project', 'product']));
};

const SUITES = { product: testProduct, check, erp: testErps, acceptance: testAcceptance };

try {
  await installPackages();
  await SUITES[process.argv[2] ?? 'product']();
  if (failures.length > 0) throw new Error(`\nFailed: ${failures.join(', ')}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
