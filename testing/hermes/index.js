// Runs the project's own modules on Hermes, the phone's engine. npm's build is older than the one that ships, and slower.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const require = createRequire(import.meta.url);

const PLATFORM = `${process.platform}-${process.arch}`;
const PROGRAM = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[PLATFORM];

/** Why Hermes can't run here, or false. */
export const whyNoHermes = !PROGRAM && `hermes-engine-cli has no build for ${PLATFORM}`;

const bundle = async (file, input) => {
  const contents = `
    import './standIns.js';
    import work from ${JSON.stringify(fileURLToPath(file))};
    work(${JSON.stringify(input)}).then((result) => ({ result }), (error) => ({ error: error.stack })).then((end) => print(JSON.stringify(end)));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
    target: 'es2020',
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    configFile: false,
    compact: false,
    sourceType: 'script',
    // What this build of the engine can't parse, or gets wrong.
    plugins: ['async-to-generator', 'classes', 'block-scoping', 'unicode-regex'].map((name) =>
      require(`@babel/plugin-transform-${name}`),
    ),
  });
  return code;
};

/** Calls the default export of the module at the URL `file` on Hermes. Its `input` and its result go through JSON. */
export const runOnHermes = async (file, input) => {
  const folder = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'script.js');
    await writeFile(script, await bundle(file, input));
    const program = require.resolve(`hermes-engine-cli/${PROGRAM}`);
    const { stdout } = await promisify(execFile)(program, ['-O', '-w', script], { maxBuffer: Infinity });
    const { result, error } = JSON.parse(stdout);
    if (error) throw new Error(`On Hermes: ${error}`);
    return result;
  } finally {
    await rm(folder, { recursive: true });
  }
};
