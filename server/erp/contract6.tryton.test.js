import { describeContract } from '../../testing/erp/contract.js';
import { startWithTryton } from '../../testing/erp/tryton.js';

describeContract('Tryton 6.0', (options) => startWithTryton({ series: '6.0', ...options }));
