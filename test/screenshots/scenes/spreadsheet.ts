import writeExcelFile from 'write-excel-file/node';
import type { Scene, SceneContext } from '../scene';

const HEADER = 'Objekt;Adresse;KP;Wfl.;Baujahr;Status;Makler;Telefon;WV';
const LINES = [
  'Altbau mit Balkon;Möwenstraße 4, 04229 Leipzig;245 T€;61,5;1908;angefragt;Jana Brandt;0171 3920012;12.03.2027',
  'Mehrfamilienhaus mit Ausbaureserve, Remise und sechs Stellplätzen im Hof;Am Markt 3, 06108 Halle;auf Anfrage;640;1896;heiß;Uwe Lenz;030 23125002;15.03.',
  'Dachgeschoss am Kanal;Uferweg 9, 04177 Leipzig;189.000 VB;54;1995;verkauft;Frau Brandt;0171 3920012;',
  'Dachgeschoss am Kanal;Uferweg 9, 04177 Leipzig;189.000 VB;54;1995;verkauft;Frau Brandt;0171 3920012;',
  'Summe;;623.000;;;;;;',
];

function createLongCsv(rowCount: number): Buffer {
  const lines = Array.from(
    { length: rowCount },
    (_, index) =>
      `Wohnung ${index + 1};Uferweg 9, 04177 Leipzig;189.000;54;1995;neu;;;`,
  );
  return Buffer.from([HEADER, ...lines].join('\n'));
}

async function chooseFile(
  { page, t, pressButton }: SceneContext,
  name: string,
  buffer: Buffer,
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(t('spreadsheet.start.chooseFile')),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

async function scrollToEnd({ page }: SceneContext) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
}

export const scenes: Scene[] = [
  {
    account: 'empty',
    async run(context) {
      const {
        t,
        page,
        captureScreen,
        pressButton,
        selectOption,
        locateText,
        setOffline,
      } = context;
      await pressButton(t('dashboard.empty.importSpreadsheet'));
      await captureScreen('start');
      await setOffline(true);
      await captureScreen('offline');
      await setOffline(false);

      await page.route(
        '**/import/spreadsheet',
        route => captureScreen('reading').then(() => route.continue()),
        { times: 1 },
      );
      await chooseFile(
        context,
        'Ankauf 2019.xls',
        Buffer.from('d0cf11e0', 'hex'),
      );
      await locateText(t('spreadsheet.start.failed')).waitFor();
      await captureScreen('error');

      const data = [HEADER, ...LINES].map(line => line.split(';'));
      const sheets = ['Leipzig', 'Archiv'].map(sheet => ({ sheet, data }));
      await chooseFile(
        context,
        'Ankauf 2027.xlsx',
        await writeExcelFile(sheets).toBuffer(),
      );
      await locateText(t('spreadsheet.preview.title')).waitFor();
      await captureScreen('preview');
      for (const filter of ['new', 'duplicates', 'problems'] as const) {
        await selectOption(
          new RegExp(t(`spreadsheet.preview.filters.${filter}`)),
        );
        await scrollToEnd(context);
        await captureScreen(`preview-${filter}`);
      }

      await pressButton(/Baujahr/);
      await captureScreen('columns');
      await scrollToEnd(context);
      await captureScreen('columns-statuses');
      await pressButton(t('spreadsheet.columns.showPreview'));
      await pressButton(t('spreadsheet.preview.import', { count: 3 }));
      await captureScreen('imported');
    },
  },
  {
    account: 'empty',
    async run(context) {
      const { t, captureScreen, pressButton, locateText } = context;
      await pressButton(t('dashboard.empty.importSpreadsheet'));
      await chooseFile(context, 'Liste.csv', Buffer.from(LINES.join('\n')));
      await locateText(t('spreadsheet.columns.unrecognizedTitle')).waitFor();
      await captureScreen('no-headers');
      await pressButton(t('common.cancel'));
      await pressButton(t('dashboard.empty.importSpreadsheet'));
      await chooseFile(context, 'Ankauf.csv', createLongCsv(240));
      await locateText(t('spreadsheet.limit.upgrade')).waitFor();
      await captureScreen('limit');
    },
  },
  {
    account: 'premium',
    async run(context) {
      const { t, page, captureScreen, pressButton, locateText } = context;
      await pressButton(t('settings.title'));
      await pressButton(t('settings.importExport'));
      await captureScreen('menu');
      await pressButton(new RegExp(t('spreadsheet.menu.importTitle')));
      // Unthrottled, planning and importing end before the screenshots are taken.
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
      await chooseFile(context, 'Ankauf.csv', createLongCsv(10_000));
      await locateText(t('spreadsheet.preview.planning')).waitFor();
      await captureScreen('planning');
      await locateText(t('spreadsheet.preview.title')).waitFor();
      await pressButton(t('spreadsheet.preview.import', { count: 10_000 }));
      await captureScreen('progress');
    },
  },
];
