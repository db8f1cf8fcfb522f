import { formatAddress } from '@giebel/core';
import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  Badge,
  IconTile,
  PropertyImage,
  STATUS_TONES,
  Text,
} from '../../../shared/ui';
import { truncateText } from '../domain/cells/cellText';
import type { RowRecords } from '../domain/rows/readRows';
import type { RowProblem } from '../domain/rows/RowReader';
import type { PreviewRow, RowFilter } from '../hooks/useImportPreview';

const MAX_QUOTE_LENGTH = 40;

function describeProblem(t: TFunction, problem: RowProblem): string {
  const cause = t(`spreadsheet.problems.${problem.code}`);
  return 'text' in problem
    ? t('spreadsheet.row.cellProblem', {
        column: problem.columnName,
        text: truncateText(problem.text, MAX_QUOTE_LENGTH),
        cause,
      })
    : cause;
}

function describeOutcome(
  t: TFunction,
  { duplicate, records, problems }: PreviewRow,
): string {
  if (duplicate) {
    return 'rowNumber' in duplicate
      ? t('spreadsheet.row.repeatsRow', duplicate)
      : t('spreadsheet.row.repeatsProperty', duplicate);
  }
  if (!records) {
    return t('spreadsheet.row.skipped');
  }
  const hasCellProblem = problems.some(problem => 'text' in problem);
  return t(
    hasCellProblem
      ? 'spreadsheet.row.importedWithNotes'
      : 'spreadsheet.row.imported',
  );
}

function RowLayout({
  row,
  leading,
  children,
}: PropsWithChildren<{ row: PreviewRow; leading: ReactNode }>) {
  const { t } = useTranslation();
  const problems = row.duplicate ? [] : row.problems;
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      {leading}
      <View className="flex-1 gap-1">
        <View>
          <Text variant="rowTitle" numberOfLines={2}>
            {row.label}
          </Text>
          {children}
        </View>
        {problems.map((problem, index) => (
          <Text key={index} variant="secondary" color="warning">
            {describeProblem(t, problem)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function RecordsSummary({ property, contacts, tasks }: RowRecords) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatPrice, formatArea, formatDayMonth } = useFormatters();
  const { price, areaSqm, status } = property;
  const lines = [
    [formatAddress(property)],
    [
      price !== null && formatPrice(price),
      areaSqm !== null && formatArea(areaSqm),
    ],
    contacts.map(contact => contact.name),
  ].map(parts => parts.filter(Boolean).join(' · '));
  return (
    <>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="secondary" numberOfLines={2}>
          {line}
        </Text>
      ))}
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`common.statuses.${status}`)}
        />
        {tasks.map(({ kind, dueAt }) => (
          <Badge
            key={kind}
            tone="neutral"
            label={t(`spreadsheet.row.${kind}`, {
              date: formatDayMonth(dueAt, now),
            })}
          />
        ))}
      </View>
    </>
  );
}

export function PreviewRowItem({
  row,
  filter,
}: {
  row: PreviewRow;
  filter: RowFilter;
}) {
  const { t } = useTranslation();
  const { rowNumber, records } = row;
  if (filter === 'new' && records) {
    const property = { ...records.property, id: String(rowNumber) };
    return (
      <RowLayout
        row={row}
        leading={<PropertyImage property={property} size={44} />}
      >
        <RecordsSummary {...records} />
      </RowLayout>
    );
  }
  const leading = row.duplicate ? (
    <IconTile icon={Copy} />
  ) : (
    <IconTile icon={records ? TriangleAlert : Ban} tone="warning" />
  );
  return (
    <RowLayout row={row} leading={leading}>
      <Text variant="secondary">
        {`${t('spreadsheet.row.number', { rowNumber })} · ${describeOutcome(t, row)}`}
      </Text>
    </RowLayout>
  );
}
