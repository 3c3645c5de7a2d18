// Installs Debian's Tryton where it is missing, and builds the test company ahead of the tests that use it.
import { spawnSync } from 'node:child_process';
import { installDebianPackages } from '../scripts/install.js';
import { prepareTryton } from './tryton.js';

const PACKAGES = [
  'tryton-server',
  'python3-bcrypt',
  ...['stock', 'sale', 'purchase'].map((name) => `tryton-modules-${name}`),
];

if (spawnSync('dpkg', ['-s', ...PACKAGES]).status !== 0) await installDebianPackages(PACKAGES);
await prepareTryton();
