export default {
  erp: {
    title: 'Liaison avec {{name}}',
    last: 'Dernier échange',
    never: 'Aucun',
    pending: 'En attente pour {{name}}',
    failed: 'Refus de {{name}}',
    refused: 'Refus',
    stale: 'Le serveur est injoignable : ces chiffres ne sont peut-être plus à jour.',
    stopped: 'La liaison avec {{name}} est interrompue',
    stoppedMessage: 'Continuez normalement. Tout est conservé et partira dès son retour.',
    advice: 'Faites corriger la cause dans {{name}}, puis réessayez.',
    retryAll: 'Renvoyer tous les refus',
    dismiss: 'Saisi à la main',
    dismissTitle: 'Déjà saisi dans {{name}} ?',
    dismissMessage:
      'Cette opération ne sera plus envoyée et le stock s’alignera sur celui de {{name}}. Le journal d’activité garde la trace de la décision.',
    dismissConfirm: 'Ne plus envoyer',
    kinds: {
      sale: 'Vente',
      cancellation: 'Annulation',
      return: 'Retour',
      receipt: 'Réception',
      pick: 'Préparation',
      count: 'Inventaire',
    },
  },
  errors: {
    erp_locked: 'L’ERP a bloqué ce compte après trop d’essais. Patientez cinq minutes.',
    erp_no_access: 'Ce compte n’a aucun rôle ou aucun magasin. Voyez avec l’administrateur de l’ERP.',
    erp_refused: 'L’ERP a refusé cette opération. Voyez avec son administrateur.',
    posting_not_found: 'Quelqu’un s’en est déjà occupé.',
  },
  audit: {
    erp_refused: 'Refus de l’ERP',
    erp_retried: 'Nouvel envoi à l’ERP',
    erp_dismissed: 'Opération marquée comme saisie à la main dans l’ERP',
  },
};
