export default {
  cashiers: {
    change: 'Changer de caissier',
    codeOf: 'Code de {{name}}',
    other: 'Quelqu’un d’autre',
    otherHint: 'Se connecter avec un mot de passe',
    set: {
      title: 'Choisir mon code',
      again: 'Changer mon code',
      about:
        'Votre code vous ramène à cette caisse, jusqu’à votre déconnexion. Il ne sert sur aucun autre appareil.',
      code: 'Code à 4 chiffres',
      save: 'Enregistrer le code',
      done: 'Code enregistré',
    },
  },
  errors: {
    code_format: 'Un code compte 4 chiffres.',
    code_spent: 'Ce code ne fonctionne plus. Connectez-vous avec votre mot de passe.',
    code_weak: 'Ce code est trop facile à deviner. Évitez les suites et les répétitions.',
    code_wrong_one: 'Code incorrect. Encore {{count}} essai.',
    code_wrong_other: 'Code incorrect. Encore {{count}} essais.',
  },
  audit: {
    session_code_failed: 'Code caissier incorrect',
    session_code_set: 'Code caissier choisi',
    session_stepped_aside: 'Caisse laissée à quelqu’un d’autre',
    session_took_over: 'Caisse reprise avec un code',
  },
};
