import {
  ACTIVE_STATUSES,
  ARCHIVED_STATUSES,
  isPropertyArchived,
  splitSearchTerms,
  type PropertyStatus,
} from '@giebel/core';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import {
  useNow,
  useOpenTasks,
  usePreferences,
  useRecords,
  useUserSession,
} from '../../../shared/context';
import {
  useAppNavigation,
  type TabParamList,
} from '../../../shared/navigation';
import { countByStatus } from '../../properties';
import { useHasSynced } from '../../sync';
import { createPropertySearch } from '../domain/search';
import { selectPipelineSections, sumPrices } from '../domain/sections';

type PipelineScope = 'active' | 'archive';
type EmptyReason = 'firstSync' | 'noResults' | 'emptyArchive' | 'empty';

const CHIP_STATUSES = { active: ACTIVE_STATUSES, archive: ARCHIVED_STATUSES };
/** The properties closest to a deal come first. */
const SECTION_STATUSES = {
  active: [...ACTIVE_STATUSES].reverse(),
  archive: ARCHIVED_STATUSES,
};

function useSearchMatches(terms: string[]) {
  const { store } = useUserSession();
  const properties = useRecords('property');
  const contacts = useRecords('contact');
  const historyEntries = useRecords('historyEntry');
  // createPropertySearch reads these three lists through the store's indexes.
  const source = useMemo(
    () => ({ store, properties, contacts, historyEntries }),
    [store, properties, contacts, historyEntries],
  );
  const searchProperties = useMemo(
    () => createPropertySearch(source.store),
    [source],
  );
  return useMemo(() => searchProperties(terms), [searchProperties, terms]);
}

export function usePipelineViewModel() {
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Pipeline'>>();
  const now = useNow();
  const hasSynced = useHasSynced();
  const openTasks = useOpenTasks();
  const properties = useRecords('property');
  const sortKey = usePreferences().pipelineSortKey;
  const [query, setQuery] = useState('');
  const [{ scope, status }, setFilter] = useState<{
    scope: PipelineScope;
    status?: PropertyStatus;
  }>({ scope: 'active' });

  useEffect(() => {
    if (params) {
      setQuery('');
      setFilter({
        scope: isPropertyArchived(params) ? 'archive' : 'active',
        status: params.status,
      });
    }
  }, [params]);

  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => splitSearchTerms(deferredQuery), [deferredQuery]);
  const matches = useSearchMatches(terms);
  const activeProperties = useMemo(
    () => properties.filter(property => !isPropertyArchived(property)),
    [properties],
  );
  const counts = useMemo(() => countByStatus(matches), [matches]);
  const statusChips = CHIP_STATUSES[scope].map(value => ({
    status: value,
    count: counts[value],
  }));
  const scopeMatchCount = statusChips.reduce(
    (sum, chip) => sum + chip.count,
    0,
  );
  const sections = useMemo(
    () =>
      selectPipelineSections(matches, {
        statuses: status ? [status] : SECTION_STATUSES[scope],
        sortKey,
        openTasks,
        now,
      }),
    [matches, scope, status, sortKey, openTasks, now],
  );

  function getEmptyReason(): EmptyReason {
    if (!hasSynced) {
      return 'firstSync';
    }
    if (terms.length > 0 || status) {
      return 'noResults';
    }
    return scope === 'archive' ? 'emptyArchive' : 'empty';
  }
  const emptyReason = sections.length === 0 ? getEmptyReason() : undefined;

  return {
    activeCount: activeProperties.length,
    activeTotalPrice: useMemo(
      () => sumPrices(activeProperties),
      [activeProperties],
    ),
    sections,
    emptyReason,
    hasProperties: properties.length > 0,
    // These two empty states have buttons of their own, which the floating button would cover.
    hasFloatingButton: emptyReason !== 'noResults' && emptyReason !== 'empty',
    query,
    terms,
    scope,
    status,
    statusChips,
    scopeMatchCount,
    otherScopeMatchCount:
      terms.length > 0 ? matches.length - scopeMatchCount : 0,
    setQuery,
    selectScope: (value: PipelineScope) => setFilter({ scope: value }),
    selectStatus: (value?: PropertyStatus) =>
      setFilter({ scope, status: value }),
    clearFilters() {
      setQuery('');
      setFilter({ scope });
    },
    openImport: () => navigation.navigate('Import', {}),
    openPropertyForm: () => navigation.navigate('PropertyForm', {}),
    openSortSheet: () => navigation.navigate('SortSheet'),
  };
}

export type PipelineViewModel = ReturnType<typeof usePipelineViewModel>;
