import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../../config';
import { APPLE_ID_URL, createAppleIdClient } from './apple/appleIdClient';
import { createSmtpMailer } from './password/smtpMailer';
import type { AppleIdClient, IdentityPorts, Mailer } from './ports';

const mailEnvironmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected smtp://host:port or smtps://user:password@host:port',
  }),
  MAIL_FROM: z.string(
    'required with SMTP_URL, for example Giebel <no-reply@example.org>',
  ),
});

const appleVariableSchema = z.string('required with APPLE_SIGN_IN_KEY_ID');
const appleEnvironmentSchema = z.object({
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_CLIENT_ID: appleVariableSchema,
  APPLE_SIGN_IN_TEAM_ID: appleVariableSchema,
  APPLE_SIGN_IN_PRIVATE_KEY: appleVariableSchema.transform((pem, context) => {
    try {
      // Many deployment tools cannot store a line break in a variable.
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('expected the PEM text of a .p8 key file');
      return z.NEVER;
    }
  }),
});

function configureMailer(environment: Environment): Mailer {
  const config = parseEnvironment(mailEnvironmentSchema, environment);
  return createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
}

function configureAppleIdClient(environment: Environment): AppleIdClient {
  const config = parseEnvironment(appleEnvironmentSchema, environment);
  return createAppleIdClient({
    baseUrl: APPLE_ID_URL,
    clientId: config.APPLE_SIGN_IN_CLIENT_ID,
    teamId: config.APPLE_SIGN_IN_TEAM_ID,
    keyId: config.APPLE_SIGN_IN_KEY_ID,
    privateKey: config.APPLE_SIGN_IN_PRIVATE_KEY,
  });
}

export function createIdentityPorts(environment: Environment): IdentityPorts {
  return {
    mailer: environment.SMTP_URL ? configureMailer(environment) : null,
    appleIdClient: environment.APPLE_SIGN_IN_KEY_ID
      ? configureAppleIdClient(environment)
      : null,
  };
}
