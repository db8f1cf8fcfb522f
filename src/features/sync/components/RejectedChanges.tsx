import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CardList,
  LinkButton,
  ListRow,
  SectionHeader,
} from '../../../shared/ui';
import type { useSyncViewModel } from '../hooks/useSyncViewModel';

export function RejectedChanges({
  rejections,
  rejectedCount,
  canUpgrade,
  openPaywall,
  retryAll,
}: ReturnType<typeof useSyncViewModel>) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 pb-3">
      {canUpgrade && (
        <Button label={t('billing.upgrade')} onPress={openPaywall} />
      )}
      <SectionHeader
        title={`${t('sync.notSynced')} · ${rejectedCount}`}
        color="warning"
        trailing={
          rejectedCount > 1 && (
            <LinkButton label={t('sync.retryAll')} onPress={retryAll} />
          )
        }
      />
      <CardList>
        {rejections.map(({ id, title, reason, retryChange, discardChange }) => (
          <View key={id}>
            <ListRow title={title} subtitle={reason} />
            <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
              <Button
                label={t('common.discard')}
                variant="secondary"
                isCompact
                className="grow"
                onPress={discardChange}
              />
              <Button
                label={t('common.retry')}
                variant={canUpgrade ? 'secondary' : 'primary'}
                isCompact
                className="grow"
                onPress={retryChange}
              />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}
