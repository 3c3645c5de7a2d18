const NAMES = { exchange: 'Exchange' };

export default {
  exchange: {
    action: 'Exchange',
    credit: 'Towards the new items',
    apart: { account: 'Back on the customer’s account', mealVoucher: 'Back as meal vouchers' },
    next: 'Next, scan the new items at the till. Only the difference is paid or handed back.',
    standing: {
      scan: 'Exchange: {{credit}} to spend. Scan the new items.',
      back: 'Exchange of {{credit}}: {{amount}} to hand back',
      due: 'Exchange of {{credit}}: {{amount}} to pay',
    },
    drop: {
      action: 'Stop',
      title: 'Stop the exchange',
      message: 'Nothing is returned or refunded. The customer keeps what they brought back.',
    },
  },
  till: { tenders: NAMES },
  history: {
    tenders: NAMES,
    csv: NAMES,
    kinds: { looseReturn: 'Return without a receipt' },
    looseReturn: {
      confirm: 'Return without a receipt',
      approve: 'Store credit of {{amount}}, for goods without a receipt. Reason: {{reason}}',
      state: 'State of the goods',
    },
    exchange: {
      confirm: 'Exchange these items',
      approve: 'Exchange of {{amount}} from sale {{number}}. Reason: {{reason}}',
    },
  },
  cashUp: { kinds: { looseReturn: 'Returns without a receipt ({{number}})' } },
  sync: { kinds: { looseReturn: 'Return without a receipt' } },
  errors: {
    loose_return_unfit: 'Scan the goods that come back first, and nothing else.',
    exchange_gift_card: 'A gift card can be refunded, but not exchanged.',
    exchange_changed: 'That sale has had another return meanwhile. Stop this exchange, and start it again.',
    exchange_needs_goods: 'Scan the new items first, or stop the exchange.',
    exchange_till_busy: 'The till is in the middle of a payment or of another exchange. Finish that first.',
  },
  audit: {
    sale_loose_return: 'Return without a receipt',
    exchange_dropped: 'Exchange stopped',
    exchange_started: 'Exchange started',
  },
};
