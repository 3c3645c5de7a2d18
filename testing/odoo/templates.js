// The test company's database takes minutes to build, so it is kept in .cache and each test starts from a copy.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sha256Hex } from '../../rules/index.js';
import { ROOT } from '../../scripts/commands.js';
import { BARCODES, PASSWORD } from '../erp/company.js';
import { postgresVersion } from '../postgres.js';
import { createInstance } from './instance.js';

// The French accounts bring the module that seals Odoo's own till orders, as they do in a real French shop.
const MODULES = 'point_of_sale,purchase,sale_management,stock,product_expiry,l10n_fr_account';

/** Builds a template on top of `base` unless it exists for `inputs`. `build` gives the files to keep beside it. */
const template = async (base, inputs, build) => {
  const target = join(ROOT, '.cache', 'odoo', sha256Hex(JSON.stringify(inputs)).slice(0, 16));
  if (existsSync(target)) return target;
  const odoo = await createInstance(base);
  await odoo.saveAs(target, await build(odoo));
  return target;
};

export const prepareModules = () =>
  template(null, [MODULES, postgresVersion()], async (odoo) => {
    await odoo.run('server', ['-i', MODULES, '--stop-after-init']);
  });

/** The folder of the test company's template, whose `keys.json` holds the API keys of `pos` and `admin`. */
export const prepareOdoo = async () => {
  const script = await readFile(new URL('company.py', import.meta.url), 'utf8');
  const input = `PASSWORD = ${JSON.stringify(PASSWORD)}\nBARCODES = ${JSON.stringify(BARCODES)}\n${script}`;
  return template(await prepareModules(), [MODULES, postgresVersion(), input], async (odoo) => ({
    'keys.json': await odoo.run('shell', [], input),
  }));
};
