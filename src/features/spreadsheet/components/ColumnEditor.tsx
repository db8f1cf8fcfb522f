import { PROPERTY_STATUSES, SPREADSHEET_FIELDS } from '@giebel/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  CardList,
  ScreenContent,
  ScreenFooter,
  SectionHeader,
  SelectField,
  STATUS_TONES,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import {
  listColumnValues,
  listStatusAssignments,
  type ColumnTarget,
} from '../domain/mapping';
import { getColumnLetters, type Table } from '../domain/table';
import type { SheetMapping } from '../hooks/useSheetMapping';

const EXAMPLE_COUNT = 3;
const TARGETS: ColumnTarget[] = [
  'notes',
  'ignore',
  ...SPREADSHEET_FIELDS.filter(field => field !== 'notes'),
];
const EXPORT_ONLY_TARGETS: ColumnTarget[] = ['id', 'statusHistory'];

function listFilledColumns(table: Table) {
  return table.headers
    .map((header, index) => ({
      header,
      index,
      examples: listColumnValues(table, index, EXAMPLE_COUNT).join(' · '),
    }))
    .filter(column => column.examples !== '');
}

interface ColumnEditorProps {
  sheetMapping: SheetMapping;
  onDone(): void;
}

export function ColumnEditor({ sheetMapping, onDone }: ColumnEditorProps) {
  const { t } = useTranslation();
  const { table, mapping } = sheetMapping;
  const columns = useMemo(() => listFilledColumns(table), [table]);
  const statusAssignments = listStatusAssignments(table, mapping);
  const targetOptions = TARGETS.filter(
    target =>
      !EXPORT_ONLY_TARGETS.includes(target) || mapping.targets.includes(target),
  ).map(value => ({ value, label: t(`spreadsheet.fields.${value}`) }));
  const statusOptions = PROPERTY_STATUSES.map(value => ({
    value,
    label: t(`common.statuses.${value}`),
  }));
  return (
    <>
      <ScreenContent>
        <View className="gap-3">
          {table.isHeaderRecognized ? (
            <Text color="secondary">{t('spreadsheet.columns.message')}</Text>
          ) : (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              title={t('spreadsheet.columns.unrecognizedTitle')}
              message={t('spreadsheet.columns.unrecognizedMessage')}
            />
          )}
          <Card>
            <SwitchRow
              title={t('spreadsheet.columns.hasHeader')}
              isOn={table.hasHeader}
              onChange={sheetMapping.setHasHeader}
            />
          </Card>
        </View>
        <SectionHeader title={t('spreadsheet.columns.title')} />
        <CardList>
          {columns.map(({ header, index, examples }) => {
            const label =
              header ||
              t('spreadsheet.columns.unnamed', {
                letters: getColumnLetters(index),
              });
            return (
              <View key={index} className="p-3.5">
                <Text variant="rowTitle" numberOfLines={2}>
                  {label}
                </Text>
                <Text variant="secondary" numberOfLines={1}>
                  {examples}
                </Text>
                <SelectField
                  label={label}
                  isLabelHidden
                  className="mt-2"
                  options={targetOptions}
                  value={mapping.targets[index] ?? 'notes'}
                  onChange={target =>
                    sheetMapping.setColumnTarget(index, target)
                  }
                />
              </View>
            );
          })}
        </CardList>
        {statusAssignments.length > 0 && (
          <>
            <SectionHeader title={t('spreadsheet.columns.statuses')} />
            <Card className="gap-3 p-3.5">
              {statusAssignments.map(({ text, status }) => (
                <SelectField
                  key={text}
                  label={text}
                  options={statusOptions}
                  value={status ?? 'new'}
                  dotTone={STATUS_TONES[status ?? 'new']}
                  warning={
                    status ? undefined : t('spreadsheet.columns.unknownStatus')
                  }
                  onChange={newStatus =>
                    sheetMapping.setStatus(text, newStatus)
                  }
                />
              ))}
            </Card>
          </>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('spreadsheet.columns.showPreview')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
