import {
  createHash,
  generateKeyPairSync,
  randomUUID,
  type KeyObject,
} from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { TEST_NOW } from '../../fakes/fakeClock';

const ISSUER = 'https://appleid.apple.com';
const CLIENT = {
  clientId: 'de.giebel.app',
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
};
const SIGNING_KEY_ID = 'mock-signing-key';
const TOKEN_LIFETIME_SECONDS = 3600;

type FormFields = Record<string, string>;

/** Checks the client secret as Apple documents it. */
async function isClientValid(
  fields: FormFields,
  publicKey: KeyObject,
): Promise<boolean> {
  const result = await jwtVerify(fields.client_secret ?? '', publicKey, {
    algorithms: ['ES256'],
    issuer: CLIENT.teamId,
    subject: CLIENT.clientId,
    audience: ISSUER,
    requiredClaims: ['iat', 'exp'],
    currentDate: new Date(TEST_NOW),
  }).catch(() => undefined);
  return (
    result?.protectedHeader.kid === CLIENT.keyId &&
    fields.client_id === CLIENT.clientId
  );
}

/** Serves the key, token and revocation routes of Sign in with Apple, with keys generated here. */
export async function startMockAppleId() {
  const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const revokedTokens: unknown[] = [];
  const failingPaths = new Set<string>();
  const server = Fastify();

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  server.addHook('preHandler', async ({ url, method, body }, reply) => {
    if (failingPaths.has(url)) {
      return reply.status(503).send();
    }
    if (
      method === 'POST' &&
      !(await isClientValid(body as FormFields, clientKeys.publicKey))
    ) {
      return reply.status(400).send({ error: 'invalid_client' });
    }
  });
  server.get('/auth/keys', async () => {
    const key = signingKeys.publicKey.export({ format: 'jwk' });
    return { keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256' }] };
  });
  server.post<{ Body: FormFields }>('/auth/token', async ({ body }, reply) =>
    body.grant_type === 'authorization_code'
      ? { refresh_token: `refresh-token-for-${body.code}` }
      : reply.status(400).send({ error: 'unsupported_grant_type' }),
  );
  server.post<{ Body: FormFields }>('/auth/revoke', async ({ body }, reply) => {
    revokedTokens.push(body.token);
    return reply.send();
  });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    clientConfig: { ...CLIENT, baseUrl, privateKey: clientKeys.privateKey },
    revokedTokens,
    /** These paths answer 503. */
    failingPaths,
    /** Returns a token that is valid at TEST_NOW, unless claims or signingKey differ. */
    signIdentityToken(
      nonce: string,
      claims: JWTPayload = {},
      signingKey = signingKeys.privateKey,
    ): Promise<string> {
      return new SignJWT({
        iss: ISSUER,
        aud: CLIENT.clientId,
        exp: Date.parse(TEST_NOW) / 1000 + TOKEN_LIFETIME_SECONDS,
        sub: randomUUID(),
        email: 'relay@example.org',
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
        .sign(signingKey);
    },
    close: () => server.close(),
  };
}
