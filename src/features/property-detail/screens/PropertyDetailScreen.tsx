import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  IconButton,
  NavigationBar,
  Screen,
  ScreenContent,
  SegmentedControl,
} from '../../../shared/ui';
import { LinkedContactsCard } from '../../contacts';
import { DealFiguresPanel } from '../../deal-figures';
import { HistoryTimeline } from '../../history';
import { StatusSuggestionBanner } from '../../next-step';
import { useSyncRefreshControl } from '../../sync';
import { useTemplateLookup } from '../../templates';
import { NotesPanel } from '../components/NotesPanel';
import { PropertyHeader } from '../components/PropertyHeader';
import { QuickActions } from '../components/QuickActions';
import { TasksCard } from '../components/TasksCard';
import { useHighlightScroll } from '../hooks/useHighlightScroll';
import {
  DETAIL_SEGMENTS,
  usePropertyDetailViewModel,
} from '../hooks/usePropertyDetailViewModel';

export function PropertyDetailScreen({ route }: ScreenProps<'PropertyDetail'>) {
  const { t } = useTranslation();
  const viewModel = usePropertyDetailViewModel(route.params);
  const refreshControl = useSyncRefreshControl();
  const findTemplate = useTemplateLookup();
  const { historyEntryId } = route.params;
  const { scrollRef, scrollToHighlight } = useHighlightScroll(historyEntryId);
  if (!viewModel) {
    return <Screen />;
  }
  const { property, segment } = viewModel;
  return (
    <Screen>
      <NavigationBar>
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t('common.edit')}
          onPress={viewModel.openForm}
        />
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('common.more')}
          onPress={viewModel.openActions}
        />
      </NavigationBar>
      <ScreenContent
        ref={scrollRef}
        className="gap-3"
        refreshControl={refreshControl}
      >
        <PropertyHeader {...viewModel} />
        <QuickActions {...viewModel} />
        <StatusSuggestionBanner property={property} />
        <TasksCard {...viewModel} />
        <LinkedContactsCard property={property} />
        <SegmentedControl
          options={DETAIL_SEGMENTS.map(value => ({
            value,
            label: t(`propertyDetail.segments.${value}`),
          }))}
          value={segment}
          onChange={viewModel.setSegment}
        />
        {segment === 'history' && (
          <HistoryTimeline
            propertyId={property.id}
            highlightedEntryId={historyEntryId}
            onHighlightLayout={scrollToHighlight}
            getTemplateName={id => findTemplate(id)?.name}
          />
        )}
        {segment === 'notes' && <NotesPanel {...viewModel} />}
        {segment === 'figures' && (
          <DealFiguresPanel
            property={property}
            inputs={viewModel.figureInputs}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
