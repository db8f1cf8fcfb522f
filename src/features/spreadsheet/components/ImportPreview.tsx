import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  CardFlatList,
  ScreenFooter,
  Spinner,
  Text,
} from '../../../shared/ui';
import type { NewRow } from '../domain/planImport';
import { useImportPreview } from '../hooks/useImportPreview';
import type { SheetMapping } from '../hooks/useSheetMapping';
import { PlanSummary, PropertyLimitBanner } from './PlanSummary';
import { PreviewRowItem } from './PreviewRowItem';

interface ImportPreviewProps {
  sheetMapping: SheetMapping;
  onImport(rows: NewRow[]): void;
}

/** children describe the file, above the summary. */
export function ImportPreview({
  sheetMapping,
  onImport,
  children,
}: PropsWithChildren<ImportPreviewProps>) {
  const { t } = useTranslation();
  const preview = useImportPreview(sheetMapping);
  const { filter, isPlanning, plan, rows } = preview;
  const count = plan.newRows.length;
  const startImport = () => onImport(plan.newRows);
  return (
    <>
      <CardFlatList
        items={rows}
        header={
          <View className="gap-3 pb-2">
            {plan.excessRowCount > 0 && <PropertyLimitBanner {...preview} />}
            {children}
            {!isPlanning && <PlanSummary {...preview} />}
          </View>
        }
        emptyState={
          <Card className="gap-3 p-5">
            {isPlanning && <Spinner />}
            <Text color="secondary" className="text-center">
              {isPlanning
                ? t('spreadsheet.preview.planning')
                : t(`spreadsheet.preview.empty.${filter}`)}
            </Text>
          </Card>
        }
        renderRow={row => <PreviewRowItem row={row} filter={filter} />}
      />
      <ScreenFooter>
        {plan.excessRowCount > 0 ? (
          <>
            <Button
              label={t('spreadsheet.limit.upgrade')}
              onPress={preview.openPaywall}
            />
            {count > 0 && (
              <Button
                label={t('spreadsheet.limit.importPart', { count })}
                variant="plain"
                isCompact
                onPress={startImport}
              />
            )}
          </>
        ) : (
          <Button
            label={
              isPlanning
                ? t('spreadsheet.preview.importPending')
                : t('spreadsheet.preview.import', { count })
            }
            isDisabled={count === 0}
            onPress={startImport}
          />
        )}
      </ScreenFooter>
    </>
  );
}
