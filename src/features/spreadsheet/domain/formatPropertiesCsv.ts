import {
  formatCellNumber,
  groupBy,
  isPropertyArchived,
  selectOpenTasks,
  type Contact,
  type Property,
  type SpreadsheetField,
  type Task,
} from '@giebel/core';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { escapeCellText } from './cells/cellText';
import { formatStatusHistory } from './cells/statusCell';

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const CONTACT_FIELDS = [
  'contactName',
  'contactType',
  'company',
  'phone',
  'email',
] as const;

interface ExportRow {
  property: Property;
  followUp?: Task;
  viewing?: Task;
  contacts: Contact[];
}

type CellValue = string | number | null | undefined;
type ExportColumns = Partial<
  Record<SpreadsheetField, (row: ExportRow) => CellValue>
>;

function formatPercent(percent: number | null): string | null {
  return percent === null ? null : `${formatCellNumber(percent, ',')}%`;
}

function formatDueAt(task: Task | undefined): string | undefined {
  return task && moment(new Date(task.dueAt)).format('DD.MM.YYYY HH:mm');
}

function createPropertyColumns(t: TFunction): ExportColumns {
  const statusLabels = t('common.statuses', { returnObjects: true });
  const reasonLabels = t('properties.rejectionReasons', {
    returnObjects: true,
  });
  return {
    title: ({ property }) => property.title,
    street: ({ property }) => property.street,
    zip: ({ property }) => property.zip,
    city: ({ property }) => property.city,
    country: ({ property }) => property.country,
    price: ({ property }) => property.price,
    areaSqm: ({ property }) => property.areaSqm,
    rooms: ({ property }) => property.rooms,
    status: ({ property }) => statusLabels[property.status],
    rejectionReason: ({ property }) =>
      property.rejectionReason && reasonLabels[property.rejectionReason],
    followUpAt: ({ followUp }) => formatDueAt(followUp),
    taskNote: ({ followUp }) => followUp?.note,
    viewingAt: ({ viewing }) => formatDueAt(viewing),
    sourceUrl: ({ property }) => property.sourceUrl,
    notes: ({ property }) => property.notes,
    monthlyRent: ({ property }) => property.monthlyRent,
    monthlyCosts: ({ property }) => property.monthlyCosts,
    offerPrice: ({ property }) => property.offerPrice,
    targetYieldPercent: ({ property }) =>
      formatPercent(property.targetYieldPercent),
    federalState: ({ property }) => property.federalState,
    transferTaxPercent: ({ property }) =>
      formatPercent(property.transferTaxPercent),
    notaryPercent: ({ property }) => formatPercent(property.notaryPercent),
    brokerPercent: ({ property }) => formatPercent(property.brokerPercent),
    imageUrl: ({ property }) => property.imageUrl,
    createdAt: ({ property }) => property.createdAt,
    statusChangedAt: ({ property }) => property.statusChangedAt,
    statusHistory: ({ property }) =>
      formatStatusHistory(property.statusHistory),
    id: ({ property }) => property.id,
  };
}

function formatCsvCell(value: CellValue): string {
  if (typeof value === 'number') {
    return formatCellNumber(value, ',');
  }
  const text = value ? escapeCellText(value) : '';
  // Commas and tabs are quoted too, for programs that also split at them.
  return /[";,\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

interface ExportedRecords {
  properties: readonly Property[];
  contacts: readonly Contact[];
  tasks: readonly Task[];
}

function listExportRows({
  properties,
  contacts,
  tasks,
}: ExportedRecords): ExportRow[] {
  const contactById = new Map(contacts.map(contact => [contact.id, contact]));
  const activeProperties = properties.filter(
    property => !isPropertyArchived(property),
  );
  const openTasksByPropertyId = groupBy(
    selectOpenTasks(tasks, activeProperties).map(({ task }) => task),
    task => task.propertyId,
  );
  return properties.map(property => {
    const openTasks = openTasksByPropertyId.get(property.id);
    return {
      property,
      followUp: openTasks?.find(task => task.kind === 'followup'),
      viewing: openTasks?.find(task => task.kind === 'viewing'),
      contacts: property.contactIds.flatMap(id => contactById.get(id) ?? []),
    };
  });
}

/** Returns one row per property for German Excel: semicolons, decimal commas and CRLF. */
export function formatPropertiesCsv(
  t: TFunction,
  records: ExportedRecords,
): string {
  const rows = listExportRows(records);
  const columns = createPropertyColumns(t);
  const valueGetters = Object.values(columns);
  const fieldLabels = t('spreadsheet.fields', { returnObjects: true });
  const typeLabels = t('contacts.types', { returnObjects: true });
  const maxContactCount = rows.reduce(
    (max, row) => Math.max(max, row.contacts.length),
    0,
  );
  const contactIndexes = Array.from(
    { length: maxContactCount },
    (_, index) => index,
  );

  const header = [
    ...(Object.keys(columns) as SpreadsheetField[]).map(
      field => fieldLabels[field],
    ),
    ...contactIndexes.flatMap(index =>
      CONTACT_FIELDS.map(field => `${fieldLabels[field]} ${index + 1}`),
    ),
  ];
  const body = rows.map(row => [
    ...valueGetters.map(getValue => getValue(row)),
    ...contactIndexes.flatMap(index => {
      const { name, type, company, phone, email } = row.contacts[index] ?? {};
      return [name, type && typeLabels[type], company, phone, email];
    }),
  ]);
  const lines = [header, ...body].map(
    cells => `${cells.map(formatCsvCell).join(';')}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
