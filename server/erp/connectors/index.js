import files from './files/index.js';
import odoo from './odoo/index.js';
import tryton from './tryton/index.js';

/** The connectors, by the name that `--erp` takes. docs/erp-connectors.md is their contract. */
export const CONNECTORS = {
  files,
  odoo,
  tryton,
};
