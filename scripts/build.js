// Builds the web app into app/dist, unless its sources are unchanged since the last build.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP, ROOT, runExpo } from './commands.js';

const DIST = join(APP, 'dist');
const DRAFT = join(APP, '.cache', 'web');
const STAMP = '.sources';
const SOURCE_FOLDERS = ['app/app', 'app/assets', 'app/public', 'rules'];
const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf|wasm|wav)$/;

const filesIn = async (folder, { recursive = true } = {}) =>
  (await readdir(folder, { recursive, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

const hashSources = async () => {
  const nested = await Promise.all(SOURCE_FOLDERS.map((folder) => filesIn(join(ROOT, folder))));
  const files = [
    ...nested.flat(),
    ...(await filesIn(APP, { recursive: false })),
    join(ROOT, 'package-lock.json'),
    join(ROOT, 'scripts', 'build.js'),
  ];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !/\.test\.jsx?$/.test(name)).sort()) {
    hash.update(relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest('hex');
};

const addServiceWorker = async () => {
  const { warnings } = await generateSW({
    globDirectory: DRAFT,
    globPatterns: ['**/*'],
    // The app draws its own header, so it never shows React Navigation's icons.
    globIgnores: ['metadata.json', '**/@react-navigation/**'],
    swDest: join(DRAFT, 'sw.js'),
    // The page is served from the cache for "/" alone: every other path belongs to the API.
    ignoreURLParametersMatching: [/.*/],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
};

const compress = async (file) => {
  const content = await readFile(file);
  // Brotli takes seconds over SQLite, the decoder and the font, which seldom change: the last build's work is reused.
  const last = join(DIST, relative(DRAFT, file));
  if (existsSync(`${last}.br`) && content.equals(await readFile(last)))
    await copyFile(`${last}.br`, `${file}.br`);
  else await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
};

const sources = await hashSources();
const stamp = join(DIST, STAMP);

if (!existsSync(stamp) || (await readFile(stamp, 'utf8')) !== sources) {
  console.log('Building the web app...');
  await runExpo(['export', '--platform', 'web', '--output-dir', DRAFT]);
  await addServiceWorker();
  await Promise.all((await filesIn(DRAFT)).filter((file) => COMPRESSIBLE.test(file)).map(compress));
  await writeFile(join(DRAFT, STAMP), sources);
  // A failed build leaves the last good one in place.
  await rm(DIST, { recursive: true, force: true });
  await rename(DRAFT, DIST);
}
