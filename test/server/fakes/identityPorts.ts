import { EventEmitter, once } from 'node:events';
import type {
  IdentityPorts,
  Mail,
} from '../../../server/src/features/identity';

function createFakeMailer() {
  const sentMails: Mail[] = [];
  const events = new EventEmitter();
  return {
    sentMails,
    async sendMail(mail: Mail) {
      sentMails.push(mail);
      events.emit(mail.to, mail);
    },
    /** Mail is sent after the response, so call this before the request. */
    async waitForMail(recipient: string): Promise<Mail> {
      const [mail] = await once(events, recipient);
      return mail;
    },
  };
}

/** Apple is not configured. Its tests hand in the real client, pointed at startMockAppleId. */
export function createFakeIdentityPorts() {
  return {
    mailer: createFakeMailer(),
    appleIdClient: null,
  } satisfies IdentityPorts;
}
