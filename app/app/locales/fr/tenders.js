const NAMES = { mealVoucher: 'Titre-restaurant', cheque: 'Chèque', transfer: 'Virement' };

export default {
  tenders: {
    others: 'Autres',
    othersTitle: 'Autres moyens de paiement',
    mealVoucherRoom: 'Payable en titres-restaurant : {{amount}}',
    mealVouchersHeld: 'Titres-restaurant, valeur faciale ({{number}})',
  },
  till: {
    tenders: { ...NAMES, mealVoucher: 'Titre-resto' },
    payment: {
      givingBack: {
        mealVoucher: 'Rendez ce titre-restaurant au client.',
        cheque: 'Rendez ce chèque au client.',
        transfer: 'Une somme déjà reçue doit être renvoyée par virement.',
      },
    },
    mealVoucher: {
      title: 'Paiement par titre-restaurant',
      reference: 'Code-barres',
      hint: 'Scannez-le, ou laissez vide et saisissez la valeur.',
      value: 'Valeur du titre',
      excess:
        'C’est {{amount}} de plus que ce que les titres peuvent payer ici. La monnaie n’est pas rendue.',
      take: 'Accepter le titre',
    },
    cheque: {
      title: 'Paiement par chèque',
      reference: 'Numéro du chèque',
      hint: 'En bas à gauche du chèque.',
      value: 'Montant du chèque',
      take: 'Accepter le chèque',
    },
    transfer: {
      title: 'Paiement par virement',
      reference: 'Référence du virement',
      hint: 'Telle qu’elle figurera sur le relevé.',
      value: 'Montant du virement',
      take: 'Enregistrer le virement',
    },
  },
  history: {
    tenders: NAMES,
    csv: NAMES,
    handBack: {
      mealVoucher: 'En titres-restaurant, jamais en espèces.',
      cheque: 'Rendez le chèque {{reference}}, ou remboursez-le par la banque.',
      transfer: 'Par virement, sur le compte qui a réglé {{reference}}.',
    },
  },
  errors: {
    cash_ceiling:
      'Une vente accepte au plus {{ceiling}} {{currency}} en espèces. Faites régler le reste autrement.',
    cheque_overpayment: 'Un chèque ne peut pas dépasser le reste à payer.',
    cheque_reference_missing: 'Saisissez le numéro du chèque.',
    mealVoucher_no_room:
      'Plus rien n’est payable en titres-restaurant : seuls les produits éligibles le sont, jusqu’au plafond.',
    mealVoucher_outgrown:
      'Les titres-restaurant paieraient plus que permis. Rendez-en un d’abord, depuis le paiement.',
    tender_off: 'Ce magasin n’accepte pas ce moyen de paiement.',
    transfer_overpayment: 'Un virement ne peut pas dépasser le reste à payer.',
    transfer_reference_missing: 'Saisissez la référence du virement.',
  },
  flags: {
    exchange_without_return: 'Une vente a été réglée par un échange dont le retour manque ou ne suffit pas',
    cash_over_ceiling: 'Une vente a dépassé le plafond des espèces du magasin',
    meal_vouchers_over: 'Des titres-restaurant ont payé plus que les produits éligibles ou le plafond',
  },
};
