import { useTranslation } from 'react-i18next';
import { useNow } from '../../../shared/context';
import { getDayOffset, useFormatters } from '../../../shared/i18n';
import { SectionHeader } from '../../../shared/ui';
import type { AgendaSection } from '../hooks/useAgendaViewModel';

export function AgendaSectionHeader({ section }: { section: AgendaSection }) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatRelativeDay, formatLongDate } = useFormatters();
  switch (section.kind) {
    case 'overdue':
      return <SectionHeader title={t('agenda.overdue')} color="danger" />;
    case 'day': {
      const formatDay =
        getDayOffset(section.key, now) > 1 ? formatLongDate : formatRelativeDay;
      return <SectionHeader title={formatDay(section.key, now)} />;
    }
    case 'unplanned':
      return (
        <SectionHeader
          title={`${t('tasks.noNextStep')} · ${section.data.length}`}
          color="warning"
        />
      );
  }
}
