import type {
  ExternalApps,
  HandOffResult,
  MessageContent,
} from '../../src/shared/ports';

interface RecordedHandOff extends Partial<MessageContent> {
  app: 'phone' | 'mail' | 'sms' | 'whatsApp' | 'share';
  recipient?: string;
}

/** Records each hand-off. Its result is "opened" until a test calls setResult. */
export function createFakeExternalApps() {
  const handOffs: RecordedHandOff[] = [];
  let result: HandOffResult = 'opened';

  async function recordHandOff(handOff: RecordedHandOff) {
    handOffs.push(handOff);
    return result;
  }

  const externalApps: ExternalApps = {
    dialNumber: recipient => recordHandOff({ app: 'phone', recipient }),
    composeMail: (recipient, content) =>
      recordHandOff({ app: 'mail', recipient, ...content }),
    composeSms: (recipient, body) =>
      recordHandOff({ app: 'sms', recipient, body }),
    composeWhatsApp: (recipient, body) =>
      recordHandOff({ app: 'whatsApp', recipient, body }),
    shareMessage: content => recordHandOff({ app: 'share', ...content }),
  };

  return {
    ...externalApps,
    handOffs,
    setResult(nextResult: HandOffResult) {
      result = nextResult;
    },
  };
}
