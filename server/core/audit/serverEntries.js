import { SERVER } from './record.js';

// Accounts, devices, stores and what lies outside the tills change on the server alone.
const SERVER_SUBJECTS = new Set(
  'token pin user device store location catalog erp partner archive backup invoice item flag promotion markdownKey customer priceList giftCard'.split(
    ' ',
  ),
);
const SERVER_ACTIONS = new Set([
  'customers.imported',
  'deliveries.imported',
  'pickOrders.imported',
  'sale.received',
  'till.closing_confirmed',
]);

/** Whether an audit entry tells of something that only the server can have done or seen. */
export const isServerEntry = ({ userId, deviceId, action }) => {
  // The app shows `user.saved` and `user_saved` in the same words, so both spellings count.
  const [, subject, verb] = /^([^._]*)[._]?(.*)$/s.exec(action);
  return (
    [userId, deviceId].includes(SERVER) ||
    SERVER_SUBJECTS.has(subject) ||
    SERVER_ACTIONS.has(`${subject}.${verb}`)
  );
};
