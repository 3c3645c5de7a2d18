export default {
  errors: {
    other_server: 'Ce serveur n’est pas le vôtre',
    cannot_adopt:
      'Seul un responsable de tous les magasins de cet appareil, avec un compte sur le nouveau serveur, peut l’adopter.',
  },
  audit: {
    server_adopted: 'Serveur de remplacement adopté',
  },
  otherServer: {
    message:
      'Cet appareil garde son travail et n’y envoie rien. Faites vérifier l’adresse et le dossier de données du serveur.',
    replace: 'C’est un remplaçant',
    title: 'Adopter ce serveur ?',
    warning:
      'À faire seulement si l’ancien serveur est perdu, sans sauvegarde. Cet appareil enverra toutes ses ventes à {{serverUrl}} et y prendra son catalogue.',
    username: 'Identifiant du responsable',
    password: 'Mot de passe du responsable',
    adopt: 'Adopter',
    adopted: 'Serveur adopté. Cet appareil envoie son travail.',
  },
  backups: {
    old: 'La dernière bonne sauvegarde du serveur date du {{when}}.',
    none: 'Le serveur n’a aucune bonne sauvegarde.',
    advice: 'Prévenez la personne qui s’occupe du serveur. Son journal en donne la cause.',
  },
};
