import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { Card, IconTile, ListRow } from '../../../shared/ui';
import { useAssistantQuota } from '../hooks/useAssistantQuota';

export function AssistantQuotaCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { remainingText } = useAssistantQuota();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Sparkles} tone="info" />}
        title={t('assistant.quota.cardTitle')}
        subtitle={remainingText}
        onPress={() => navigation.navigate('Tabs', { screen: 'Assistant' })}
      />
    </Card>
  );
}
