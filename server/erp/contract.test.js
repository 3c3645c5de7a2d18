import { startWithBuiltIn } from '../../testing/erp/builtIn.js';
import { describeContract } from '../../testing/erp/contract.js';

describeContract('the built-in ERP', startWithBuiltIn, { isExternal: false });
