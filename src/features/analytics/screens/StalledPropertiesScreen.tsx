import { STALLED_AFTER_DAYS } from '@giebel/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import {
  EmptyState,
  NavigationBar,
  Screen,
  SectionHeader,
  STATUS_TONES,
  TAB_LIST_PROPS,
} from '../../../shared/ui';
import { PropertyCard } from '../../pipeline';
import { useStalledPropertiesViewModel } from '../hooks/useStalledPropertiesViewModel';

export function StalledPropertiesScreen() {
  const { t } = useTranslation();
  const { sections } = useStalledPropertiesViewModel();
  return (
    <Screen>
      <NavigationBar title={t('analytics.stalled.title')} />
      <SectionList
        {...TAB_LIST_PROPS}
        sections={sections}
        renderSectionHeader={({ section: { key: stage, data } }) => (
          <SectionHeader
            title={`${t(`common.statuses.${stage}`)} · ${data.length}`}
            color={STATUS_TONES[stage]}
          />
        )}
        renderItem={({ item }) => <PropertyCard property={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('analytics.stalled.none.title')}
            message={t('analytics.stalled.none.message', {
              days: STALLED_AFTER_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}
