export default {
  home: { modules: { Manage: 'Manage' } },
  manage: {
    rows: { Join: { title: 'Add a device', hint: 'A QR code of this server’s address' } },
    join: {
      steps:
        'On the app’s sign-in screen, tap the camera beside the server’s address and scan this code. Without the app, scan it with the camera to open the till in a browser.',
      code: 'QR code of the server’s address',
      ownMachine:
        'This address works on this computer only. Give the server an HTTPS address, then open this screen from there.',
    },
    needsNetwork: 'These screens need the network. The till works without it.',
    savingNeedsNetwork: 'Saving needs the network. What you typed stays here.',
    owned: 'Read from {{erp}}. Make changes there: they arrive here by themselves.',
    partlyOwned: 'Read from {{erp}}, and changed there: {{fields}}.',
    chooseRow: 'Choose a row',
    saved: 'Saved',
    checkFields: 'Not saved. Check the fields in red.',
    yes: 'Yes',
    no: 'No',
    none: 'None',
    clear: 'Clear {{label}}',
    removeRow: 'Remove {{label}} {{number}}',
    conflict: {
      title: 'Not saved: someone changed this meanwhile',
      advice: 'What you typed is kept. Check it, then save again.',
    },
    leave: {
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      discard: 'Discard',
      stay: 'Keep editing',
    },
    notLoaded: {
      title: 'Screen not loaded',
      message: 'Check the network, then reload the app.',
      reload: 'Reload',
    },
  },
  errors: {
    changed_meanwhile: 'Someone changed this meanwhile. Open it again.',
    erp_owns: 'This is read from {{erp}}. Change it there.',
  },
};
