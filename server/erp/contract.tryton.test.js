import { describeContract } from '../../testing/erp/contract.js';
import { startWithTryton } from '../../testing/erp/tryton.js';

describeContract('Tryton', startWithTryton);
