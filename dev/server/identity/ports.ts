import { decodeJwt } from 'jose';
import {
  appleClaimsSchema,
  type AppleIdClient,
  type IdentityPorts,
  type Mailer,
} from '../../../server/src/features/identity';

const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

/** Checks no signature, so it accepts the preview's tokens as well as those of an iPhone. */
const unverifiedAppleIdClient: AppleIdClient = {
  verifyIdentityToken: async identityToken =>
    appleClaimsSchema.parse(decodeJwt(identityToken)),
  exchangeAuthorizationCode: async code => `refresh-token-for-${code}`,
  async revokeRefreshToken() {
    console.log('A release server would now revoke the Apple token.');
  },
};

export function createDevIdentityPorts(): IdentityPorts {
  return { mailer: printingMailer, appleIdClient: unverifiedAppleIdClient };
}
