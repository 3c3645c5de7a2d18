// Installs Debian's Odoo where it is missing, and builds the test company ahead of the tests that use it.
import { prepareOdoo } from './odoo/templates.js';

await prepareOdoo();
