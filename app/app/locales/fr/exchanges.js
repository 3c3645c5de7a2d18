const NAMES = { exchange: 'Échange' };

export default {
  exchange: {
    action: 'Échanger',
    credit: 'À valoir sur les nouveaux articles',
    apart: { account: 'Crédité au compte du client', mealVoucher: 'Rendu en titres-restaurant' },
    next: 'Scannez ensuite les nouveaux articles en caisse. Seule la différence est encaissée ou rendue.',
    standing: {
      scan: 'Échange : {{credit}} à valoir. Scannez les nouveaux articles.',
      back: 'Échange de {{credit}} : {{amount}} à rendre',
      due: 'Échange de {{credit}} : {{amount}} à payer',
    },
    drop: {
      action: 'Arrêter',
      title: 'Arrêter l’échange',
      message: 'Rien n’est repris ni remboursé. Le client garde ce qu’il a rapporté.',
    },
  },
  till: { tenders: NAMES },
  history: {
    tenders: NAMES,
    csv: NAMES,
    kinds: { looseReturn: 'Retour sans ticket' },
    looseReturn: {
      confirm: 'Retour sans ticket',
      approve: 'Avoir de {{amount}}, pour des articles sans ticket. Motif : {{reason}}',
      state: 'État des articles',
    },
    exchange: {
      confirm: 'Échanger ces articles',
      approve: 'Échange de {{amount}} sur la vente {{number}}. Motif : {{reason}}',
    },
  },
  cashUp: { kinds: { looseReturn: 'Retours sans ticket ({{number}})' } },
  sync: { kinds: { looseReturn: 'Retour sans ticket' } },
  errors: {
    loose_return_unfit: 'Scannez d’abord les articles rapportés, et rien d’autre.',
    exchange_gift_card: 'Une carte cadeau se rembourse, mais ne s’échange pas.',
    exchange_changed: 'Cette vente a eu un autre retour entre-temps. Arrêtez cet échange, puis recommencez.',
    exchange_needs_goods: 'Scannez d’abord les nouveaux articles, ou arrêtez l’échange.',
    exchange_till_busy: 'Un paiement ou un autre échange est en cours en caisse. Terminez-le d’abord.',
  },
  audit: {
    sale_loose_return: 'Retour sans ticket',
    exchange_dropped: 'Échange arrêté',
    exchange_started: 'Échange commencé',
  },
};
