import { describeContract } from '../../testing/erp/contract.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';

describeContract('Odoo', startWithOdoo);
