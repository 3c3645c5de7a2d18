import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { installDebianPackages } from '../../scripts/install.js';
import { unpackDebianPackages } from '../debianArchive.js';

/** The Debian release that packages each series of Tryton. */
const SUITES = { '6.0': 'bookworm', '7.0': 'trixie' };

export const SERIES = Object.keys(SUITES);

/** What the test company activates. */
export const MODULES = ['stock', 'sale', 'purchase', 'stock_lot', 'sale_price_list', 'sale_credit_limit'];

const NEEDED_BY_THOSE = [
  'account',
  'account_credit_limit',
  'account_invoice',
  'account_invoice_stock',
  'account_product',
  'company',
  'country',
  'currency',
  'party',
  'product',
  'product_price_list',
];

const PACKAGES = [
  'tryton-server',
  'python3-sql',
  ...[...MODULES, ...NEEDED_BY_THOSE].map((name) => `tryton-modules-${name.replaceAll('_', '-')}`),
];

const LIBRARIES =
  'bcrypt dateutil defusedxml genshi lxml passlib pkg-resources polib relatorio simpleeval stdnum werkzeug wrapt'
    .split(' ')
    .map((name) => `python3-${name}`);

/** Unpacks a series of Tryton, once, and gives the arguments and environment that run one of its programs. */
export const installTryton = async (series) => {
  if (spawnSync('dpkg', ['-s', ...LIBRARIES]).status !== 0) await installDebianPackages(LIBRARIES);
  const root = await unpackDebianPackages(`tryton-${series}`, SUITES[series], PACKAGES);
  return {
    python: '/usr/bin/python3',
    program: (name) => join(root, 'usr/bin', name),
    env: { ...process.env, PYTHONPATH: join(root, 'usr/lib/python3/dist-packages') },
  };
};
