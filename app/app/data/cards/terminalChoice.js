import { readMeta, writeMeta } from '../db/meta.js';

/** The id of the terminal beside this till, or null when the store has several and none was chosen. */
export const chosenTerminal = async (db, { id, terminalIds = [] }) => {
  if (terminalIds.length === 1) return terminalIds[0];
  const chosen = await readMeta(db, `terminal.${id}`);
  return terminalIds.includes(chosen) ? chosen : null;
};

export const chooseTerminal = (data, terminalId) =>
  data.operate(async (op) => {
    await writeMeta(op.db, `terminal.${op.store.id}`, terminalId);
    op.audit('terminal.chosen', 'device', op.deviceId, { terminalId });
    op.db.touch('terminal');
  });
