const NAMES = { mealVoucher: 'Meal voucher', cheque: 'Cheque', transfer: 'Transfer' };

export default {
  tenders: {
    others: 'Other',
    othersTitle: 'Other ways to pay',
    mealVoucherRoom: 'Meal vouchers can pay up to {{amount}}',
    mealVouchersHeld: 'Meal vouchers at face value ({{number}})',
  },
  till: {
    tenders: NAMES,
    payment: {
      givingBack: {
        mealVoucher: 'Hand this meal voucher back to the customer.',
        cheque: 'Hand this cheque back to the customer.',
        transfer: 'Money that has arrived must be sent back by transfer.',
      },
    },
    mealVoucher: {
      title: 'Pay by meal voucher',
      reference: 'Barcode',
      hint: 'Scan it, or leave this empty and type the value.',
      value: 'Value of the meal voucher',
      excess: 'That is {{amount}} more than meal vouchers can pay here. No change is given.',
      take: 'Take the meal voucher',
    },
    cheque: {
      title: 'Pay by cheque',
      reference: 'Cheque number',
      hint: 'At the bottom left of the cheque.',
      value: 'Amount of the cheque',
      take: 'Take the cheque',
    },
    transfer: {
      title: 'Pay by transfer',
      reference: 'Reference of the transfer',
      hint: 'As the bank statement will show it.',
      value: 'Amount of the transfer',
      take: 'Record the transfer',
    },
  },
  history: {
    tenders: NAMES,
    csv: NAMES,
    handBack: {
      mealVoucher: 'In meal vouchers, never in cash.',
      cheque: 'Hand back cheque {{reference}}, or refund it through the bank.',
      transfer: 'By transfer, to the account that paid {{reference}}.',
    },
  },
  errors: {
    cash_ceiling: 'A sale can take {{ceiling}} {{currency}} in cash at most. Take the rest another way.',
    cheque_overpayment: 'A cheque cannot pay more than what remains.',
    cheque_reference_missing: 'Enter the cheque’s number.',
    mealVoucher_no_room: 'Meal vouchers can pay no more here: only eligible food, up to the cap.',
    mealVoucher_outgrown: 'Meal vouchers would pay for more than they may. Give one back first, under Pay.',
    tender_off: 'This store doesn’t take that way to pay.',
    transfer_overpayment: 'A transfer cannot pay more than what remains.',
    transfer_reference_missing: 'Enter the transfer’s reference.',
  },
  flags: {
    exchange_without_return: 'A sale was paid by an exchange whose return is missing or smaller',
    cash_over_ceiling: 'A sale took more cash than the store’s ceiling',
    meal_vouchers_over: 'Meal vouchers paid more than the eligible goods or the cap',
  },
};
