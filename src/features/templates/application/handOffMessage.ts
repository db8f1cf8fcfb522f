import type {
  HandOffResult,
  MessageContent,
  Services,
} from '../../../shared/ports';
import type { SendChannel } from '../domain/sendChannels';

export async function handOffMessage(
  { externalApps, clipboard }: Services,
  channel: SendChannel,
  recipientAddress: string,
  content: MessageContent,
): Promise<HandOffResult> {
  switch (channel) {
    case 'mail':
      return externalApps.composeMail(recipientAddress, content);
    case 'sms':
      return externalApps.composeSms(recipientAddress, content.body);
    case 'whatsApp':
      return externalApps.composeWhatsApp(recipientAddress, content.body);
    case 'share':
      return externalApps.shareMessage(content);
    case 'copy':
      clipboard.setString(content.body);
      return 'completed';
  }
}
