import { textSchema } from '@giebel/core';
import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps, HandOffResult, MessageContent } from '../../ports';

/** textSchema replaces lone surrogates, on which encodeURIComponent throws. */
function encodeText(text: string): string {
  return encodeURIComponent(textSchema.parse(text));
}

function openUrl(url: string): Promise<HandOffResult> {
  return Linking.openURL(url).then(
    () => 'opened',
    () => 'failed',
  );
}

async function dialNumber(phoneNumber: string): Promise<HandOffResult> {
  const url = `tel:${phoneNumber}`;
  const result = await openUrl(url);
  // iOS asks before it dials, and openURL also rejects when the user declines.
  const isDeclined =
    result === 'failed' &&
    Platform.OS === 'ios' &&
    (await Linking.canOpenURL(url).catch(() => false));
  return isDeclined ? 'dismissed' : result;
}

function composeMail(email: string, { subject, body }: MessageContent) {
  const recipient = email.split('@').map(encodeText).join('@');
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeText(body.replace(/\r?\n/g, '\r\n'));
  return openUrl(
    `mailto:${recipient}?subject=${encodeText(subject)}&body=${encodedBody}`,
  );
}

function composeSms(phoneNumber: string, body: string) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return openUrl(`sms:${phoneNumber}${separator}body=${encodeText(body)}`);
}

function composeWhatsApp(phoneNumber: string, body: string) {
  return openUrl(
    `https://wa.me/${phoneNumber.replace('+', '')}?text=${encodeText(body)}`,
  );
}

async function shareMessage({
  subject,
  body,
}: MessageContent): Promise<HandOffResult> {
  try {
    // Android reads the subject from title, and iOS from the options.
    const { action } = await Share.share(
      { title: subject, message: body },
      { subject },
    );
    if (action === Share.dismissedAction) {
      return 'dismissed';
    }
    // Android resolves as soon as its chooser opens.
    return Platform.OS === 'android' ? 'opened' : 'completed';
  } catch {
    return 'failed';
  }
}

export function createNativeExternalApps(): ExternalApps {
  return { dialNumber, composeMail, composeSms, composeWhatsApp, shareMessage };
}
