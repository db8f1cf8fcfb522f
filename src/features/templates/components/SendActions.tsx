import { MAX_MESSAGE_LENGTH } from '@giebel/core';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import { Button, FieldMessage, IconButton, Text } from '../../../shared/ui';
import type { SendMessageViewModel } from '../hooks/useSendMessageViewModel';

const CHANNEL_ICONS = {
  mail: Mail,
  sms: MessageSquare,
  whatsApp: MessageCircle,
  copy: Copy,
};

function SendStatus({ draft, textProblem, hasFailed }: SendMessageViewModel) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (textProblem) {
    return (
      <FieldMessage
        warning={t(`templates.send.problems.${textProblem}`, {
          limit: formatNumber(MAX_MESSAGE_LENGTH),
          token: draft.text.segments.find(({ kind }) => kind === 'unresolved')
            ?.text,
        })}
      />
    );
  }
  if (hasFailed) {
    return <FieldMessage error={t('templates.send.failed')} />;
  }
  return (
    <Text variant="secondary" className="text-center">
      {t(
        draft.property
          ? 'templates.send.loggingHint'
          : 'templates.send.noLoggingHint',
      )}
    </Text>
  );
}

export function SendActions(viewModel: SendMessageViewModel) {
  const { t } = useTranslation();
  const { draft, textProblem, isAddressMissing, sendMessage } = viewModel;
  const { channel, property } = draft;
  if (viewModel.isAwaitingReturn) {
    return (
      <>
        <Button
          label={t('templates.send.confirmSent')}
          onPress={viewModel.confirmSent}
        />
        <Button
          label={t('history.notSent')}
          variant="plain"
          isCompact
          onPress={viewModel.discardPendingMessage}
        />
      </>
    );
  }
  const action =
    channel === 'copy' && property?.sourceUrl ? 'copyAndOpen' : channel;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Button
          label={t(`templates.send.actions.${action}`)}
          icon={CHANNEL_ICONS[channel]}
          isDisabled={textProblem !== undefined || isAddressMissing}
          onPress={() => sendMessage(channel)}
          className="flex-1"
        />
        <IconButton
          icon={Share}
          label={t('templates.send.actions.share')}
          isDisabled={textProblem !== undefined}
          onPress={() => sendMessage('share')}
        />
      </View>
      <SendStatus {...viewModel} />
    </>
  );
}
