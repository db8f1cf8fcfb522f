import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../../config';
import { createAppStoreClient } from './appStoreClient';
import { createGooglePlayClient } from './googlePlayClient';
import {
  STORE_TIMEOUT_MS,
  type BillingPorts,
  type StoreClient,
} from './storeClient';

/** The issue omits the parser's own message, which may quote a key. */
function createFileSchema<Content>(
  description: string,
  parseContent: (bytes: Buffer) => Content,
) {
  return z
    .string(`required, the path of ${description}`)
    .transform((path, context) => {
      try {
        return parseContent(readFileSync(path));
      } catch {
        context.addIssue(`must be the path of ${description}`);
        return z.NEVER;
      }
    });
}

const appStoreEnvironmentSchema = z.object({
  APP_STORE_APP_ID: z.coerce
    .number("required, the app's numeric Apple ID")
    .int(),
  APP_STORE_ISSUER_ID: z.string('required'),
  APP_STORE_KEY_ID: z.string('required'),
  APP_STORE_KEY_FILE: createFileSchema('an In-App Purchase key (.p8)', bytes =>
    createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'AppleRootCA-G3.cer',
    bytes => new X509Certificate(bytes).raw,
  ),
});

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: createFileSchema(
    "a service account's JSON key",
    bytes => serviceAccountKeySchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string('required'),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: z.email('required, an e-mail address'),
});

function configureAppStore(environment: Environment): StoreClient {
  const config = parseEnvironment(appStoreEnvironmentSchema, environment);
  return createAppStoreClient({
    appAppleId: config.APP_STORE_APP_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: config.APP_STORE_KEY_FILE,
    rootCertificate: config.APP_STORE_ROOT_CERTIFICATE_FILE,
    shouldCheckRevocation: true,
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  });
}

function configureGooglePlay(environment: Environment): StoreClient {
  const config = parseEnvironment(googlePlayEnvironmentSchema, environment);
  const transporterOptions = { timeout: STORE_TIMEOUT_MS };
  return createGooglePlayClient({
    publisher: androidpublisher({
      version: 'v3',
      timeout: STORE_TIMEOUT_MS,
      auth: new auth.JWT({
        email: config.GOOGLE_PLAY_KEY_FILE.client_email,
        key: config.GOOGLE_PLAY_KEY_FILE.private_key,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
        transporterOptions,
      }),
    }),
    idTokenClient: new OAuth2Client({ transporterOptions }),
    pushAudience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushServiceAccount: config.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT,
  });
}

/** A store with any of its variables set needs all of them. */
export function createBillingPorts(environment: Environment): BillingPorts {
  const hasVariable = (prefix: string) =>
    Object.entries(environment).some(
      ([name, value]) => name.startsWith(prefix) && value,
    );
  return {
    storeClients: {
      appStore: hasVariable('APP_STORE_')
        ? configureAppStore(environment)
        : null,
      googlePlay: hasVariable('GOOGLE_PLAY_')
        ? configureGooglePlay(environment)
        : null,
    },
  };
}
