// npm runs `prepare` when it packs this folder, for `npm pack` or an install from git, and also after every
// `npm ci`. Only a pack needs the web app, and only then does npm set this variable.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNode, runNpm } from './commands.js';

// For `npm install -g git+…`, npm puts a link to its temporary clone where it is unpacking the dependencies.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this package globally from git. Run "npm pack URL", then "npm install -g" the file.',
  );
  process.exit(1);
}

if (process.env.npm_package_resolved) {
  // The flags undo those of the outer command, which npm hands down. The build needs no native module.
  const flags = ['--include=dev', '--ignore-scripts', '--no-global', '--no-dry-run', '--no-audit'];
  if (!existsSync(join(ROOT, 'node_modules', 'expo'))) {
    await runNpm(['ci', ...flags], { env: { npm_package_resolved: '' } });
  }
  await runNode(['scripts/build.js']);
}
