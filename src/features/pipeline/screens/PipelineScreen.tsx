import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import {
  IconButton,
  Screen,
  SectionHeader,
  STATUS_TONES,
  TAB_LIST_PROPS,
  TabHeader,
  Text,
} from '../../../shared/ui';
import { SyncBanner, useSyncRefreshControl } from '../../sync';
import { PipelineEmptyState } from '../components/PipelineEmptyState';
import { PipelineFilters } from '../components/PipelineFilters';
import { PropertyCard } from '../components/PropertyCard';
import { usePipelineViewModel } from '../hooks/usePipelineViewModel';

export function PipelineScreen() {
  const { t } = useTranslation();
  const { formatCompactPrice } = useFormatters();
  const viewModel = usePipelineViewModel();
  const priceSuffix =
    viewModel.activeTotalPrice > 0
      ? ` · ${formatCompactPrice(viewModel.activeTotalPrice)}`
      : '';
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.pipeline')}
        subtitle={
          t('pipeline.activeCount', { count: viewModel.activeCount }) +
          priceSuffix
        }
      >
        <IconButton
          icon={ArrowUpDown}
          label={t('pipeline.sort')}
          onPress={viewModel.openSortSheet}
        />
        <IconButton
          icon={Link}
          label={t('pipeline.importListing')}
          onPress={viewModel.openImport}
        />
      </TabHeader>
      <SyncBanner />
      <SectionList
        {...TAB_LIST_PROPS}
        sections={viewModel.sections}
        refreshControl={useSyncRefreshControl()}
        ListHeaderComponent={<PipelineFilters {...viewModel} />}
        ListEmptyComponent={<PipelineEmptyState {...viewModel} />}
        renderSectionHeader={({
          section: { key: status, data, totalPrice },
        }) => (
          <SectionHeader
            title={`${t(`common.statuses.${status}`)} · ${data.length}`}
            color={STATUS_TONES[status]}
            trailing={
              totalPrice > 0 && (
                <Text variant="badge" color="secondary">
                  {formatCompactPrice(totalPrice)}
                </Text>
              )
            }
          />
        )}
        renderItem={({ item }) => (
          <PropertyCard property={item} searchTerms={viewModel.terms} />
        )}
      />
      {viewModel.hasFloatingButton && (
        <IconButton
          icon={Plus}
          variant="floating"
          label={t('pipeline.addProperty')}
          onPress={viewModel.openPropertyForm}
        />
      )}
    </Screen>
  );
}
