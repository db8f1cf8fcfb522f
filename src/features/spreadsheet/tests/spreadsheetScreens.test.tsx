import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  getControl,
  pressButton,
  runAndSettle,
  selectOption,
} from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import { buildHistoryEntry, buildProperty } from '../../../../test/factories';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';
import { buildSheet } from './readSheet';

const ROUTE = 'POST /import/spreadsheet';
const PLANNING_TIMEOUT_MS = 10_000;

async function openImport(options?: AppOptions) {
  const app = await renderApp(options);
  await pressButton('Bring in your spreadsheet');
  return app;
}

function waitForPreview() {
  return waitFor(
    () => expect(screen.queryAllByText(/^Checking for/).length).toBe(0),
    { timeout: PLANNING_TIMEOUT_MS },
  );
}

async function uploadFile(response: object, options?: AppOptions) {
  const app = await openImport(options);
  app.api.setHandler(ROUTE, () => response);
  app.services.fileService.setPickedFile();
  await pressButton('Choose a file');
  await runAndSettle();
  await waitForPreview();
  return app;
}

async function selectPickerValue(label: string, value: string) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label},`));
  }
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
}

function buildNumberedSheet(rowCount: number) {
  return buildSheet(
    'Objekt;Ort',
    ...Array.from({ length: rowCount }, (_, index) => `Loft ${index};Halle`),
  );
}

describe('spreadsheet import', () => {
  it('leads from the empty Dashboard to a filled Pipeline in three taps', async () => {
    const app = await uploadFile(buildNumberedSheet(500));

    await pressButton('Import 500 properties');

    expect(
      await screen.findByText('500 properties imported'),
    ).toBeOnTheScreen();
    expect(getControl('tab', 'Pipeline')).toBeSelected();
    expect(await app.readRecords('property')).toHaveLength(500);
  });

  it('names the row, the column and the cause of a problem', async () => {
    await uploadFile(buildSheet('Objekt;Preis', 'Loft;auf Anfrage'));

    await selectOption('Problems 1');

    expect(screen.getByText(/^Row 2 /)).toBeOnTheScreen();
    expect(
      screen.getByText('Preis “auf Anfrage”: Not a number.'),
    ).toBeOnTheScreen();
  });

  it('applies a corrected column and status', async () => {
    const app = await uploadFile(
      buildSheet('Objekt;Summe;Status', 'Loft;189.000;heiß'),
    );
    await pressButton(/2 columns assigned/);

    await selectPickerValue('Summe', 'price');
    await selectPickerValue('heiß', 'negotiating');
    await pressButton('Show preview');
    await waitForPreview();
    await pressButton('Import 1 property');

    expect(await app.readRecords('property')).toMatchObject([
      { price: 189000, status: 'negotiating' },
    ]);
  });

  it('opens the sheet with the list rather than the cover sheet', async () => {
    await uploadFile({
      name: 'Deckblatt',
      ...buildSheet('Ankauf 2027', 'Lena Sommer'),
      otherSheets: [{ name: 'Leads', ...buildNumberedSheet(2) }],
    });

    expect(getControl('radio', 'Leads')).toBeChecked();
  });

  it('tells a free user of the limit before anything is written', async () => {
    const app = await uploadFile(buildNumberedSheet(20), {
      account: { plan: 'free' },
    });

    expect(
      screen.getByText('There is room for 15 of the 20 new ones.'),
    ).toBeOnTheScreen();
    expect(await app.readRecords('property')).toEqual([]);

    await pressButton('Import only the first 15');

    expect(await app.readRecords('property')).toHaveLength(15);
  });

  it('explains why the server refused a file', async () => {
    await uploadFile(createErrorResponse('too_many_rows'));

    expect(screen.getByText(/more than 10,000 rows/)).toBeOnTheScreen();
  });

  it('refuses a file above 10 MB without uploading it', async () => {
    const app = await openImport();
    app.services.fileService.setPickedFile({ byteCount: 11_000_000 });

    await pressButton('Choose a file');

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(app.api.listRequests(ROUTE)).toEqual([]);
  });

  it('disables the file picker offline', async () => {
    const app = await openImport();

    await app.setOnline(false);

    expect(getControl('button', 'Choose a file')).toBeDisabled();
  });
});

describe('export', () => {
  async function shareExport(rowName: RegExp, options: AppOptions) {
    const app = await renderApp({ account: { plan: 'free' }, ...options });
    await app.setOnline(false);
    await pressButton('Settings');
    await pressButton('Import and export');
    await pressButton(rowName);
    return app.services.fileService.sharedFiles[0];
  }

  it('shares the properties as CSV, offline and on the free plan', async () => {
    const file = await shareExport(/Properties for Excel/, {
      property: [buildProperty({ title: 'Loft' })],
    });

    expect(file).toMatchObject({
      name: 'Giebel-2027-01-08.csv',
      text: expect.stringContaining('\r\nLoft;'),
    });
  });

  it('includes the history that the free plan hides in the JSON', async () => {
    const property = buildProperty();
    const historyEntry = Array.from({ length: 5 }, () =>
      buildHistoryEntry({ propertyId: property.id }),
    );

    const file = await shareExport(/All your data/, {
      property: [property],
      historyEntry,
    });

    expect(JSON.parse(file?.text ?? '').historyEntries).toHaveLength(5);
  });
});
