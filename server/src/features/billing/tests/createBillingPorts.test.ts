import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAppleSigner } from '../../../../../test/server/stores/createAppleSigner';
import { createBillingPorts } from '../createBillingPorts';

const directory = mkdtempSync(path.join(tmpdir(), 'giebel-billing-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name: string, content: string | Buffer): string {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

it('configures no store without variables', () => {
  expect(createBillingPorts({ APP_STORE_KEY_ID: '' }).storeClients).toEqual({
    appStore: null,
    googlePlay: null,
  });
});

it('configures the App Store from its key and root certificate', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { rootCertificate } = await createAppleSigner();

  const { storeClients } = createBillingPorts({
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: writeTemporaryFile(
      'key.p8',
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ),
    APP_STORE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(
      'root.cer',
      rootCertificate,
    ),
  });

  expect(storeClients.appStore).not.toBeNull();
});

it('configures Google Play from a service account key', () => {
  const { storeClients } = createBillingPorts({
    GOOGLE_PLAY_KEY_FILE: writeTemporaryFile(
      'key.json',
      JSON.stringify({ client_email: 'api@example.org', private_key: 'key' }),
    ),
    GOOGLE_PLAY_PUSH_AUDIENCE: 'giebel-api',
    GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: 'push@example.org',
  });

  expect(storeClients.googlePlay).not.toBeNull();
});

it('names a missing variable of a partly configured store', () => {
  expect(() => createBillingPorts({ APP_STORE_KEY_ID: 'key' })).toThrow(
    'APP_STORE_ISSUER_ID: required',
  );
});

it('names a variable whose file has the wrong content', () => {
  const keyPath = writeTemporaryFile('invalid.json', 'not a key');

  expect(() => createBillingPorts({ GOOGLE_PLAY_KEY_FILE: keyPath })).toThrow(
    "GOOGLE_PLAY_KEY_FILE: must be the path of a service account's JSON key",
  );
});
