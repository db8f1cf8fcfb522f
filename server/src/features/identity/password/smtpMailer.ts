import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports';

/** The library's defaults are minutes long, and a shutdown waits for pending mail. */
const TIMEOUT_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // As an object, the recipient is not parsed as an address list.
      const recipient = { name: '', address: to };
      await transport.sendMail({ from, to: recipient, subject, text });
    },
  };
}
