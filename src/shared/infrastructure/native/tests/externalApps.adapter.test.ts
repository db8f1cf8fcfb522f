import fc from 'fast-check';
import { Linking, Platform, Share } from 'react-native';
import { createNativeExternalApps } from '../externalApps';

const PHONE_NUMBER = '+491713920012';
const CONTENT = { subject: 'Offer', body: 'Hello' };
const DIFFICULT_BODY =
  'Kranich & Partner\nhttps://portal.example/expose?id=7&ref=a+b#fotos';

const externalApps = createNativeExternalApps();
const openUrl = jest.mocked(Linking.openURL);
const canOpenUrl = jest.mocked(Linking.canOpenURL);
const share = jest.spyOn(Share, 'share');

function readUrlParameters(): Record<string, string> {
  const url = String(openUrl.mock.lastCall?.[0]);
  return Object.fromEntries(new URL(url.replace(/[?&]/, '?')).searchParams);
}

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(true);
  canOpenUrl.mockReset().mockResolvedValue(false);
  share.mockReset().mockResolvedValue({ action: 'sharedAction' });
});

describe('dialNumber', () => {
  it('opens a tel URL', async () => {
    expect(await externalApps.dialNumber(PHONE_NUMBER)).toBe('opened');
    expect(openUrl).toHaveBeenCalledWith('tel:+491713920012');
  });

  it('fails on a device that cannot dial', async () => {
    openUrl.mockRejectedValue(new Error('Unable to open URL'));

    expect(await externalApps.dialNumber(PHONE_NUMBER)).toBe('failed');
  });

  it('takes a rejection for a declined call prompt on iOS only', async () => {
    openUrl.mockRejectedValue(new Error('Unable to open URL'));
    canOpenUrl.mockResolvedValue(true);

    expect(await externalApps.dialNumber(PHONE_NUMBER)).toBe(
      Platform.select({ ios: 'dismissed', android: 'failed' }),
    );
  });
});

describe('composeMail', () => {
  it('opens a mailto URL with encoded spaces and CRLF', async () => {
    await externalApps.composeMail('jana+ankauf@example.org', {
      subject: 'My offer',
      body: 'Grüße\nLena',
    });

    expect(openUrl).toHaveBeenCalledWith(
      'mailto:jana%2Bankauf@example.org?subject=My%20offer&body=Gr%C3%BC%C3%9Fe%0D%0ALena',
    );
  });

  it('keeps an ampersand, a line break and a URL inside their parameter', async () => {
    await externalApps.composeMail('jana@example.org', {
      subject: 'Flat&bcc=other@example.org',
      body: DIFFICULT_BODY,
    });

    expect(readUrlParameters()).toEqual({
      subject: 'Flat&bcc=other@example.org',
      body: 'Kranich & Partner\r\nhttps://portal.example/expose?id=7&ref=a+b#fotos',
    });
  });

  it('fails without a mail app', async () => {
    openUrl.mockRejectedValue(new Error('Unable to open URL'));

    expect(await externalApps.composeMail('jana@example.org', CONTENT)).toBe(
      'failed',
    );
  });
});

describe('composeSms', () => {
  it('uses the separator of the platform', async () => {
    await externalApps.composeSms(PHONE_NUMBER, 'Guten Tag');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'sms:+491713920012&body=Guten%20Tag',
        android: 'sms:+491713920012?body=Guten%20Tag',
      }),
    );
  });

  it('encodes any text so that it decodes to the whole text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async body => {
        await externalApps.composeSms(PHONE_NUMBER, body);

        expect(readUrlParameters()).toEqual({ body });
      }),
      { seed: 3, examples: [[DIFFICULT_BODY]] },
    ));

  it('replaces half an emoji instead of throwing', async () => {
    await externalApps.composeSms(PHONE_NUMBER, 'Hi \ud83c');

    expect(readUrlParameters()).toEqual({ body: 'Hi \ufffd' });
  });
});

describe('composeWhatsApp', () => {
  it('addresses the number without its plus sign', async () => {
    await externalApps.composeWhatsApp(PHONE_NUMBER, 'Guten Tag');

    expect(openUrl).toHaveBeenCalledWith(
      'https://wa.me/491713920012?text=Guten%20Tag',
    );
  });

  it('passes the whole text', async () => {
    await externalApps.composeWhatsApp(PHONE_NUMBER, DIFFICULT_BODY);

    expect(readUrlParameters()).toEqual({ text: DIFFICULT_BODY });
  });
});

describe('shareMessage', () => {
  it('passes the text and the subject', async () => {
    await externalApps.shareMessage(CONTENT);

    expect(share).toHaveBeenCalledWith(
      { title: 'Offer', message: 'Hello' },
      { subject: 'Offer' },
    );
  });

  it('takes sharedAction for completion on iOS only', async () => {
    expect(await externalApps.shareMessage(CONTENT)).toBe(
      Platform.select({ ios: 'completed', android: 'opened' }),
    );
  });

  it('reports a dismissal', async () => {
    share.mockResolvedValue({ action: 'dismissedAction' });

    expect(await externalApps.shareMessage(CONTENT)).toBe('dismissed');
  });

  it('fails when the sheet cannot open', async () => {
    share.mockRejectedValue(new Error('Failed to open share dialog'));

    expect(await externalApps.shareMessage(CONTENT)).toBe('failed');
  });
});
