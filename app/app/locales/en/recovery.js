export default {
  errors: {
    other_server: 'This is another server',
    cannot_adopt:
      'Only a manager of all this device’s stores, with an account on the new server, can adopt it.',
  },
  audit: {
    server_adopted: 'Replacement server adopted',
  },
  otherServer: {
    message:
      'This device keeps its work and sends nothing there. Have the address and the server’s data folder checked.',
    replace: 'It is a replacement',
    title: 'Adopt this server?',
    warning:
      'Do this only if the old server is gone and has no backup. This device will send all the sales that it holds to {{serverUrl}}, and take its catalog from there.',
    username: 'Manager’s username',
    password: 'Manager’s password',
    adopt: 'Adopt',
    adopted: 'Server adopted. This device is sending its work.',
  },
  backups: {
    old: 'The server’s last good backup was on {{when}}.',
    none: 'The server has no good backup.',
    advice: 'Tell whoever runs the server. Its log gives the cause.',
  },
};
