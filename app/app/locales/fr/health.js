export default {
  health: {
    diskLow: 'Le disque du serveur est presque plein. Demandez à son administrateur de libérer de la place.',
  },
  errors: {
    database_busy: 'La base de données du serveur ne répond pas. Votre travail reste sur cet appareil.',
    storage_failing:
      'Le serveur ne peut plus rien enregistrer : son disque est plein ou défaillant. Les ventes restent sur les caisses. Prévenez son administrateur sans attendre.',
  },
};
