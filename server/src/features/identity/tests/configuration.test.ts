import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { createIdentityPorts } from '../createIdentityPorts';

const MAIL = { to: 'lena@example.org', subject: 'Code', text: '01234567' };
const PRIVATE_KEY_PEM = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({ type: 'pkcs8', format: 'pem' });
const APPLE_ENVIRONMENT = {
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_CLIENT_ID: 'de.giebel.app',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM123456',
  APPLE_SIGN_IN_PRIVATE_KEY: PRIVATE_KEY_PEM,
};

/** Starts an SMTP server whose password is "p@ss", and returns a mailer that signs in with password. */
async function connectMailer(password) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      done(null, auth.password === 'p@ss' ? { user: auth.username } : {}),
    async onData(stream, { envelope }, done) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(recipient => recipient.address),
        source: await text(stream),
      });
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  const { mailer } = createIdentityPorts({
    SMTP_URL: `smtp://giebel:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Giebel <no-reply@example.org>',
  });
  return { mailer, messages };
}

describe('the SMTP mailer', () => {
  it('delivers a mail with the credentials in SMTP_URL', async () => {
    const { mailer, messages } = await connectMailer('p@ss');

    await mailer.sendMail(MAIL);

    expect(messages).toEqual([
      {
        sender: 'no-reply@example.org',
        recipients: ['lena@example.org'],
        source: expect.stringMatching(/Subject: Code\r\n.*\r\n\r\n01234567/s),
      },
    ]);
  });

  it('delivers to a domain with an umlaut', async () => {
    const { mailer, messages } = await connectMailer('p@ss');

    await mailer.sendMail({ ...MAIL, to: 'lena@müller.example' });

    expect(messages[0].recipients).toEqual(['lena@müller.example']);
  });

  it('rejects when the server refuses the credentials', async () => {
    const { mailer } = await connectMailer('wrong');

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
      code: 'EAUTH',
    });
  });
});

describe('createIdentityPorts', () => {
  it.each([
    ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example.org' }],
    ['SMTP_URL', { SMTP_URL: 'mail.example.org', MAIL_FROM: 'a@example.org' }],
    [
      'APPLE_SIGN_IN_TEAM_ID',
      { ...APPLE_ENVIRONMENT, APPLE_SIGN_IN_TEAM_ID: '' },
    ],
    [
      'APPLE_SIGN_IN_PRIVATE_KEY',
      { ...APPLE_ENVIRONMENT, APPLE_SIGN_IN_PRIVATE_KEY: 'AuthKey.p8' },
    ],
  ])('names a missing or invalid %s', (variableName, environment) => {
    expect(() => createIdentityPorts(environment)).toThrow(`${variableName}: `);
  });

  it('reads a private key whose line breaks are escaped', () => {
    const { appleIdClient } = createIdentityPorts({
      ...APPLE_ENVIRONMENT,
      APPLE_SIGN_IN_PRIVATE_KEY: PRIVATE_KEY_PEM.replaceAll('\n', '\\n'),
    });

    expect(appleIdClient).not.toBeNull();
  });
});

describe('a server without mail and Apple settings', () => {
  const testServer = setUpTestServer(() => createIdentityPorts({}));

  it.each(['/auth/password-reset', '/auth/apple/nonce'])(
    'answers %s with service_not_configured',
    async url => {
      const response = await testServer.server.inject({
        method: 'POST',
        url,
        body: { email: 'lena@example.org' },
      });

      expect(response.json().code).toBe('service_not_configured');
    },
  );
});
