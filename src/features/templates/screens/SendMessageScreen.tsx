import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Banner,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  SegmentedControl,
} from '../../../shared/ui';
import { MessageCard } from '../components/MessageCard';
import { PlaceholderInputs } from '../components/PlaceholderInputs';
import { RecipientCard } from '../components/RecipientCard';
import { SendActions } from '../components/SendActions';
import { SELECTABLE_CHANNELS } from '../domain/sendChannels';
import { useSendMessageViewModel } from '../hooks/useSendMessageViewModel';

export function SendMessageScreen({ route }: ScreenProps<'SendMessage'>) {
  const { t } = useTranslation();
  const viewModel = useSendMessageViewModel(route.params);
  const { draft } = viewModel;
  const addressKind = draft.channel === 'mail' ? 'email' : 'phone';
  return (
    <Screen>
      <NavigationBar
        isModal
        title={draft.template?.name ?? t('templates.send.draftTitle')}
      />
      <ScreenContent className="gap-3">
        <RecipientCard {...viewModel} />
        <SegmentedControl
          options={SELECTABLE_CHANNELS.map(value => ({
            value,
            label: t(`templates.send.channels.${value}`),
          }))}
          value={draft.channel}
          onChange={draft.setChannel}
        />
        {viewModel.isAddressMissing && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t(
              `templates.send.missing.${draft.contact ? addressKind : 'recipient'}`,
            )}
            onPress={viewModel.addAddress}
          />
        )}
        <PlaceholderInputs {...draft.text} />
        <MessageCard {...draft} />
      </ScreenContent>
      <ScreenFooter>
        <SendActions {...viewModel} />
      </ScreenFooter>
    </Screen>
  );
}
