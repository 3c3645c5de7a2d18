import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `refuseWith` holds a reply code, it refuses recipients and quotes them. */
export const startMailServer = async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(
        mail.refuseWith &&
          Object.assign(new Error(`No mail for ${address}`), { responseCode: mail.refuseWith }),
      ),
    onData: async (stream, { envelope }, done) => {
      mail.messages.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mail = {
    messages: [],
    refuseWith: null,
    config: {
      smtpUrl: `smtp://shop:secret@127.0.0.1:${smtp.server.address().port}`,
      mailFrom: 'shop@example.com',
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mail;
};
