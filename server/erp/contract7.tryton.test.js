import { describeContract } from '../../testing/erp/contract.js';
import { startWithTryton } from '../../testing/erp/tryton.js';

describeContract('Tryton 7.0', (options) => startWithTryton({ series: '7.0', ...options }));
