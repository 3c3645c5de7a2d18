import { Refusal } from '../../rules/index.js';
import { openConnector } from './connect.js';

const UNREACHABLE = "Check the ERP's address and the account's key or password, and that the ERP is running.";

/** Asks the ERP that `config` names what it lacks, and changes nothing. Gives `{ name, findings: [{ problem, mend }] }`. */
export const checkErp = async (config) => {
  const connector = await openConnector(config, {
    config,
    clock: Date,
    signal: new AbortController().signal,
  });
  if (!connector) throw new Refusal('invalid', 'Name the ERP with --erp, as for serve');
  const findings = await connector.check().catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    const mend =
      error.code === 'erp_unavailable' ? UNREACHABLE : 'Put that right in the ERP, then check again.';
    return [{ problem: error.message, mend: error.details.mend ?? mend }];
  });
  return { name: connector.name, findings };
};
