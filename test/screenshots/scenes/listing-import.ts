import { getSampleUrl } from '../../../dev/server/listing-import/samplePages';
import type { Scene, SceneContext } from '../scene';

const AGENT_EMAIL = `Guten Tag Frau Sommer,

die 3-Zimmer-Wohnung in 04229 Leipzig hat ca. 84 m² Wohnfläche. Der Kaufpreis beträgt 279.000 €.

Viele Grüße
Jana Brandt`;

async function importSample(
  { t, page, pressButton }: SceneContext,
  path: string,
) {
  await page.evaluate(
    url => (location.hash = `giebel://import?url=${url}`),
    getSampleUrl(path),
  );
  await pressButton(t('listingImport.link.submit'));
}

async function captureResult(
  { t, locateRole, captureScreen }: SceneContext,
  name: string,
) {
  await locateRole('button', t('properties.save')).waitFor();
  await captureScreen(name);
}

export const scenes: Scene[] = [
  {
    account: 'empty',
    async run(context) {
      const { t, page, captureScreen, pressButton, fillField, setOffline } =
        context;
      await pressButton(t('common.import'));
      await captureScreen('link');
      await fillField(t('listingImport.link.label'), 'Altbau');
      await pressButton(t('listingImport.link.submit'));
      await captureScreen('link-invalid');
      await fillField(t('listingImport.link.label'), getSampleUrl('haus'));
      await setOffline(true);
      await captureScreen('link-offline');
      await setOffline(false);
      await page.route(
        '**/import',
        async route => {
          await captureScreen('link-loading');
          await route.continue();
        },
        { times: 1 },
      );
      await pressButton(t('listingImport.link.submit'));
      await captureResult(context, 'result');
      await pressButton(t('common.cancel'));
      await importSample(context, 'miete');
      await captureResult(context, 'result-rental');
    },
  },
  {
    account: 'empty',
    async run(context) {
      const { t, page, captureScreen, pressButton, fillField } = context;
      const openWebPage = () =>
        pressButton(new RegExp(t('listingImport.webPage.open')));
      await importSample(context, 'blocked');
      await captureResult(context, 'result-unreadable');
      await openWebPage();
      await captureScreen('web-page');
      await page.route('**/import', route =>
        route.fulfill({ json: { listing: null } }),
      );
      await pressButton(t('listingImport.webPage.submit'));
      await captureScreen('web-page-unreadable');
      await pressButton(t('common.cancel'));
      await fillField(
        t('properties.fields.sourceUrl'),
        getSampleUrl('missing'),
      );
      await openWebPage();
      await captureScreen('web-page-error');
    },
  },
  {
    account: 'empty',
    async run(context) {
      const {
        t,
        page,
        captureScreen,
        pressButton,
        fillField,
        selectOption,
        locateText,
      } = context;
      await importSample(context, 'altbau');
      await fillField(t('properties.fields.price'), '334000');
      await pressButton(t('properties.save'));
      await pressButton(new RegExp(t('properties.changeStatus')));
      await selectOption(t('common.statuses.rejected'));
      await selectOption(t('properties.rejectionReasons.price'));
      await pressButton(t('properties.archive.rejected.confirm'));
      await locateText(t('properties.archive.rejected.toast')).waitFor();
      await page.reload();
      await importSample(context, 'altbau?utm_source=app');
      await locateText(t('listingImport.duplicate.inArchive')).waitFor();
      await captureScreen('duplicate');
      await pressButton(t('common.cancel'));

      await pressButton(t('dashboard.addLead'));
      await pressButton(new RegExp(t('listingImport.text.open')));
      await captureScreen('text');
      await fillField(t('listingImport.text.label'), 'Guten Tag');
      await pressButton(t('listingImport.text.submit'));
      await captureScreen('text-unreadable');
      await fillField(t('listingImport.text.label'), AGENT_EMAIL);
      await pressButton(t('listingImport.text.submit'));
      await captureResult(context, 'result-similar');
    },
  },
];
