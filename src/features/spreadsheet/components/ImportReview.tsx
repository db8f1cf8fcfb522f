import type { Spreadsheet } from '../application/loadSpreadsheet';
import { useImportReview } from '../hooks/useImportReview';
import { ColumnEditor } from './ColumnEditor';
import { FileSummary } from './FileSummary';
import { ImportPreview } from './ImportPreview';
import { ImportProgressState } from './ImportProgressState';

interface ImportReviewProps {
  spreadsheet: Spreadsheet;
  onChooseFile(): void;
}

export function ImportReview({ spreadsheet, onChooseFile }: ImportReviewProps) {
  const review = useImportReview(spreadsheet);
  const { sheetMapping, progress } = review;
  if (progress) {
    return <ImportProgressState {...progress} />;
  }
  if (review.isEditingColumns) {
    return (
      <ColumnEditor sheetMapping={sheetMapping} onDone={review.openPreview} />
    );
  }
  return (
    <ImportPreview sheetMapping={sheetMapping} onImport={review.startImport}>
      <FileSummary
        fileName={spreadsheet.fileName}
        sheetMapping={sheetMapping}
        onChooseFile={onChooseFile}
        onEditColumns={review.openColumns}
      />
    </ImportPreview>
  );
}
