import { Refusal } from '../../../rules/index.js';
import { checkErp } from '../../erp/check.js';
import erp from '../../erp/index.js';

const check = async (options) => {
  const { name, findings } = await checkErp(options);
  for (const { problem, mend } of findings) console.log(`${problem}\n  ${mend}`);
  if (findings.length > 0)
    throw new Refusal('erp_not_ready', `${name} is not ready: ${findings.length} to mend.`);
  console.log(`${name} is ready.`);
};

export default (program) => {
  const command = program
    .command('erp')
    .description('the link to an ERP')
    .command('check')
    .description('say what the ERP lacks, and how to mend it; takes the --erp flags of serve');
  for (const option of erp.options) command.addOption(option);
  command.action(check);
};
