import { linkTerminal, setCardMode } from '../../server/company/stores/terminals.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { startTerminal } from '../../testing/terminal.js';
import { expect } from '../fixtures.js';
import { approveWithPin, frontDialog } from '../pages/keypad.js';
import { openPayment, payBy, tenders } from '../pages/payment.js';
import { addItems, button, chooseFromMenu, openTill, tap } from '../pages/till.js';

const takeCards = async (page, look, server, terminal) => {
  await writeStore(server.services, 'store-1', (write) => setCardMode(write, 'standalone'));
  await openTill(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'card', '10');
  await (await button(page, 'till.slip.approved')).waitFor();
  await look('card-standalone');
  await tap(page, 'till.slip.declined');

  await writeStore(server.services, 'store-1', (write) => linkTerminal(write, { ...terminal, id: 'T1' }));
  await look('card-declined');
  await payBy(page, 'card', '10');
  await terminal.asked();
  await look('card-waiting');
  await terminal.answer('hangUp');
  await (await button(page, 'cards.slip.open')).waitFor();
  await look('card-unknown');
  await tap(page, 'cards.slip.open');
  await look('card-slip');
  await tap(page, 'cards.slip.approved');
  await approveWithPin(page);

  await tenders(page).getByRole('button').click();
  await look('tender-give-back');
  await tap(page, 'common.close');
  await tap(page, 'common.close');
  await chooseFromMenu(page, 'till.abandon.title');
  await expect(frontDialog(page).getByRole('alert')).toBeVisible();
  await look('abandon');
};

export const cards = async (page, look, server) => {
  const terminal = await startTerminal('stall');
  await takeCards(page, look, server, terminal).finally(terminal.close);
};
