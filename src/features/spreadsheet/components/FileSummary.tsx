import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardList,
  Chip,
  ChipGroup,
  IconTile,
  LinkButton,
  ListRow,
  Text,
} from '../../../shared/ui';
import type { SheetMapping } from '../hooks/useSheetMapping';

interface FileSummaryProps {
  fileName: string;
  sheetMapping: SheetMapping;
  onChooseFile(): void;
  onEditColumns(): void;
}

export function FileSummary({
  fileName,
  sheetMapping,
  onChooseFile,
  onEditColumns,
}: FileSummaryProps) {
  const { t } = useTranslation();
  const { table, mapping, sheetNames, sheetIndex, selectSheet } = sheetMapping;
  const assignedTargets = mapping.targets.filter(
    target => target !== 'notes' && target !== 'ignore',
  );
  const noteHeaders = table.headers.filter(
    (header, index) => header && mapping.targets[index] === 'notes',
  );
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        title={fileName}
        subtitle={t('spreadsheet.file.rowCount', { count: table.rows.length })}
        trailing={
          <LinkButton
            label={t('spreadsheet.file.change')}
            onPress={onChooseFile}
          />
        }
      />
      {sheetNames.length > 1 && (
        <View className="px-3.5 pb-1.5 pt-2.5">
          <Text variant="secondary">{t('spreadsheet.file.sheets')}</Text>
          <ChipGroup>
            {sheetNames.map((name, index) => (
              <Chip
                key={name}
                label={name}
                isSelected={index === sheetIndex}
                onPress={() => selectSheet(index)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <ListRow
        leading={<IconTile icon={Columns3} tone="info" />}
        title={t('spreadsheet.file.assignedCount', {
          count: assignedTargets.length,
        })}
        subtitle={
          noteHeaders.length > 0
            ? t('spreadsheet.file.noteColumns', {
                headers: noteHeaders.join(', '),
              })
            : undefined
        }
        onPress={onEditColumns}
      />
    </CardList>
  );
}
