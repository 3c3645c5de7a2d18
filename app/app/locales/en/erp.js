export default {
  erp: {
    title: 'Link to {{name}}',
    last: 'Last exchange',
    never: 'None yet',
    pending: 'Waiting for {{name}}',
    failed: 'Refused by {{name}}',
    refused: 'Refused',
    stale: 'The server can’t be reached, so these figures may be out of date.',
    stopped: 'The link to {{name}} is interrupted',
    stoppedMessage: 'Carry on as usual. Everything is kept, and goes out when it is back.',
    advice: 'Have the cause put right in {{name}}, then retry.',
    retryAll: 'Retry all refused',
    dismiss: 'Done by hand',
    dismissTitle: 'Already entered in {{name}}?',
    dismissMessage:
      'It will never be sent again, and stock here will follow {{name}}’s. The activity log keeps who decided this.',
    dismissConfirm: 'Stop sending',
    kinds: {
      sale: 'Sale',
      cancellation: 'Cancellation',
      return: 'Return',
      receipt: 'Delivery',
      pick: 'Pick',
      count: 'Count',
    },
  },
  errors: {
    erp_locked: 'The ERP locked this account after too many tries. Wait five minutes.',
    erp_no_access: 'This account has no role or no store. Ask whoever manages the ERP.',
    erp_refused: 'The ERP refused this. Ask whoever manages it.',
    posting_not_found: 'Someone has already dealt with this.',
  },
  audit: {
    erp_refused: 'Refused by the ERP',
    erp_retried: 'Sent to the ERP again',
    erp_dismissed: 'Marked as entered in the ERP by hand',
  },
};
