import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Chip,
  SearchField,
  SegmentedControl,
  STATUS_TONES,
} from '../../../shared/ui';
import type { PipelineViewModel } from '../hooks/usePipelineViewModel';

function StatusChips(viewModel: PipelineViewModel) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1"
      contentContainerClassName="gap-2 px-5"
    >
      <Chip
        label={`${t('pipeline.all')} ${viewModel.scopeMatchCount}`}
        isSelected={viewModel.status === undefined}
        onPress={() => viewModel.selectStatus()}
      />
      {viewModel.statusChips.map(({ status, count }) => (
        <Chip
          key={status}
          label={`${t(`common.statuses.${status}`)} ${count}`}
          dotTone={STATUS_TONES[status]}
          isSelected={status === viewModel.status}
          onPress={() => viewModel.selectStatus(status)}
        />
      ))}
    </ScrollView>
  );
}

export function PipelineFilters(viewModel: PipelineViewModel) {
  const { t } = useTranslation();
  const { scope, selectScope, otherScopeMatchCount } = viewModel;
  const otherScope = scope === 'active' ? 'archive' : 'active';
  return (
    <View className="gap-2">
      <SegmentedControl
        options={[
          { value: 'active', label: t('pipeline.scopes.active') },
          { value: 'archive', label: t('pipeline.scopes.archive') },
        ]}
        value={scope}
        onChange={selectScope}
      />
      {viewModel.hasProperties && (
        <>
          <SearchField
            placeholder={t('pipeline.searchPlaceholder')}
            value={viewModel.query}
            onChangeText={viewModel.setQuery}
          />
          <StatusChips {...viewModel} />
        </>
      )}
      {otherScopeMatchCount > 0 && (
        <Banner
          tone="info"
          icon={Archive}
          title={t(`pipeline.matchesIn.${otherScope}`, {
            count: otherScopeMatchCount,
          })}
          onPress={() => selectScope(otherScope)}
        />
      )}
    </View>
  );
}
