export default {
  home: { modules: { Manage: 'Gestion' } },
  manage: {
    rows: {
      Join: { title: 'Ajouter un appareil', hint: 'Le QR code de l’adresse de ce serveur' },
    },
    join: {
      steps:
        'Sur l’écran de connexion de l’application, touchez l’appareil photo à côté de l’adresse du serveur et scannez ce code. Sans l’application, scannez-le avec l’appareil photo pour ouvrir la caisse dans un navigateur.',
      code: 'QR code de l’adresse du serveur',
      ownMachine:
        'Cette adresse ne fonctionne que sur cet ordinateur. Donnez au serveur une adresse HTTPS, puis ouvrez cet écran depuis celle-ci.',
    },
    needsNetwork: 'Ces écrans ont besoin du réseau. La caisse fonctionne sans.',
    savingNeedsNetwork: 'Il faut le réseau pour enregistrer. Votre saisie reste ici.',
    owned: 'Lu dans {{erp}}. Faites-y vos modifications : elles arrivent ici toutes seules.',
    partlyOwned: 'Lu dans {{erp}}, et à modifier là-bas : {{fields}}.',
    chooseRow: 'Choisissez une ligne',
    saved: 'Enregistré',
    checkFields: 'Non enregistré. Vérifiez les champs en rouge.',
    yes: 'Oui',
    no: 'Non',
    none: 'Aucun',
    clear: 'Effacer {{label}}',
    removeRow: 'Retirer {{label}} {{number}}',
    conflict: {
      title: 'Non enregistré : quelqu’un l’a modifié entre-temps',
      advice: 'Votre saisie est conservée. Vérifiez-la, puis enregistrez de nouveau.',
    },
    leave: {
      title: 'Abandonner vos modifications ?',
      message: 'Votre saisie n’a pas été enregistrée.',
      discard: 'Abandonner',
      stay: 'Continuer la saisie',
    },
    notLoaded: {
      title: 'Écran non chargé',
      message: 'Vérifiez le réseau, puis rechargez l’application.',
      reload: 'Recharger',
    },
  },
  errors: {
    changed_meanwhile: 'Quelqu’un l’a modifié entre-temps. Ouvrez-le de nouveau.',
    erp_owns: 'Ceci est lu dans {{erp}}. Modifiez-le là-bas.',
  },
};
