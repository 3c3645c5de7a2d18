import { Refusal } from '../../../rules/index.js';
import { setting } from '../../core/setting.js';

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export const mailOptions = [
  setting('--smtp-url <url>', 'mail server for receipts, such as smtps://user:password@mail.example.com'),
  setting('--mail-from <address>', 'sender of those emails'),
];

export const checkMailConfig = ({ smtpUrl, mailFrom }) => {
  if (Boolean(smtpUrl) !== Boolean(mailFrom))
    throw new Refusal('invalid', 'Give both --smtp-url and --mail-from');
  if (smtpUrl && !(/^smtps?:\/\//.test(smtpUrl) && URL.canParse(smtpUrl))) {
    throw new Refusal('invalid', '--smtp-url must be an smtp:// or smtps:// address');
  }
};

/** `smtp`, `demo` (messages are built and thrown away) or null. */
export const mailMode = ({ smtpUrl, demo }) => (smtpUrl && 'smtp') || (demo && 'demo') || null;

export const sendMail = async (config, { fromName, ...message }) => {
  // Loaded at first use: a server that sends no mail saves its memory.
  const { default: nodemailer } = await import('nodemailer');
  return nodemailer
    .createTransport(
      mailMode(config) === 'smtp' ? { url: config.smtpUrl, ...TIMEOUTS } : { jsonTransport: true },
    )
    .sendMail({ ...message, from: { name: fromName, address: config.mailFrom ?? 'demo@example.com' } });
};

/** The mail server refused this recipient or this message for good. A wrong password or an outage can be mended. */
export const isUndeliverable = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
