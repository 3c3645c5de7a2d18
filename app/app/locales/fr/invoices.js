export default {
  invoices: {
    kinds: { invoice: 'Facture', credit_note: 'Avoir' },
    final: 'Pour une entreprise française. Vérifiez avec le client : une facture ne se modifie plus.',
    buyer: {
      name: 'Raison sociale',
      street: 'Adresse',
      postcode: 'Code postal',
      city: 'Ville',
      siren: 'SIREN',
      vatNumber: 'N° de TVA (facultatif)',
    },
    wrong: {
      name: 'Saisissez le nom de l’entreprise.',
      street: 'Saisissez le numéro et la rue.',
      postcode: 'Un code postal a 5 chiffres.',
      city: 'Saisissez la ville.',
      siren: 'Vérifiez les 9 chiffres. Ce sont les 9 premiers du SIRET.',
      vatNumber: 'Vérifiez le numéro : FR, une clé de 2 caractères, puis le SIREN de cette entreprise.',
    },
    issue: 'Émettre la facture',
    issueAnyway: 'Jamais facturée : émettre',
    save: 'Enregistrer le PDF',
    offline: 'Une facture nécessite une connexion. Revenez sur cette vente une fois en ligne.',
    notSynced: 'Cette vente n’est pas encore synchronisée. Vous pourrez continuer dès qu’elle le sera.',
    syncFailed: 'Cette vente n’a pas pu être synchronisée. Ouvrez d’abord le centre de synchro.',
  },
  errors: {
    invoice_seller_incomplete:
      'Il manque l’adresse complète ou le n° de TVA du magasin. Prévenez un responsable : la facture pourra être émise plus tard.',
    invoice_issued: 'Cette vente a déjà été facturée à un autre client ({{number}}).',
    invoice_sale_cancelled: 'Cette vente a été annulée : elle ne peut pas être facturée.',
    invoice_seller_mismatch:
      'Le SIRET et le numéro de TVA du magasin désignent deux entreprises. Prévenez un responsable : cette vente pourra être facturée plus tard.',
    invoice_currency: 'Seules les ventes en euros peuvent être facturées.',
    invoice_figures_wrong:
      'Les montants de cette vente ne concordent pas : impossible de la facturer. Prévenez un responsable.',
    invoice_maybe_lost:
      'Le serveur a été restauré depuis cette vente et a pu perdre sa facture. Un responsable doit vérifier qu’elle n’en avait pas.',
    invoice_not_found: 'Le serveur n’a pas ce document.',
    partner_exists: 'Ce partenaire a déjà un jeton.',
    partner_not_found: 'Ce partenaire n’existe pas.',
  },
  audit: {
    invoice_issued: 'Facture émise',
    credit_note_issued: 'Avoir émis',
    partner_created: 'Jeton de partenaire créé',
    partner_revoked: 'Jeton de partenaire révoqué',
  },
  flags: {
    invoice_series_closed:
      'Serveur restauré : la série de factures {{series}} est close, et ses derniers documents peuvent manquer ici',
    credit_note_differs: 'Le montant remboursé n’est pas celui porté en avoir sur la facture {{number}}',
  },
};
