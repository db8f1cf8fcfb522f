import { createFakeListingImportPorts } from '../server/fakes/listingImportPorts';
import type { PreviewDevice } from './support/createPreviewDevice';
import { registerAccount } from './support/registerAccount';
import { restartNextDay } from './support/restartNextDay';
import {
  startPreviewEnvironment,
  type PreviewEnvironment,
} from './support/startPreviewEnvironment';

const EMAIL = 'lena@example.org';
const FOLLOW_UP_NOTE = 'Ask for the rent roll';
const LISTING = {
  url: 'https://listings.example/objekt/7',
  title: 'Altbau mit Südbalkon',
  price: '€289,000',
  html: `<h1>Altbau mit Südbalkon</h1>
    <p>Möwenstraße 4, 04229 Leipzig</p>
    <ul><li>Kaufpreis: 289.000 €</li><li>3 Zimmer</li><li>84 m² Wohnfläche</li></ul>`,
};

const ports = createFakeListingImportPorts();
let environment: PreviewEnvironment;

beforeAll(async () => {
  environment = await startPreviewEnvironment(ports);
});
afterAll(() => environment.close());

async function importCopiedLink(
  { page, pressButton }: PreviewDevice,
  url: string,
) {
  await page.evaluate(text => navigator.clipboard.writeText(text), url);
  await pressButton('Import');
  await pressButton('Paste');
  await pressButton('Save property');
}

async function planFollowUpForTomorrow({
  fillField,
  selectOption,
  pressButton,
  locateText,
}: PreviewDevice) {
  await pressButton('Plan');
  await fillField('Note', FOLLOW_UP_NOTE);
  await selectOption('Tomorrow');
  await pressButton('Save');
  await locateText(FOLLOW_UP_NOTE).waitFor();
}

async function closeDeal({ page, pressButton, selectOption }: PreviewDevice) {
  for (const status of ['Contacted', 'Viewing', 'Negotiating', 'Won']) {
    await pressButton(/Change status/);
    await selectOption(status);
  }
  await Promise.all([
    page.waitForResponse(
      response => response.request().postData()?.includes('"won"') ?? false,
    ),
    pressButton('Mark as won'),
  ]);
}

test('a listing becomes a closed deal that a second device finds in the archive', async () => {
  ports.pageFetcher.setPage(LISTING.url, LISTING.html);
  const firstDevice = await environment.openDevice();
  await registerAccount(firstDevice, EMAIL);
  await importCopiedLink(firstDevice, LISTING.url);
  await planFollowUpForTomorrow(firstDevice);

  await restartNextDay(firstDevice);
  await firstDevice.locateText(FOLLOW_UP_NOTE).click();
  await closeDeal(firstDevice);

  const secondDevice = await environment.openDevice();
  const readText = (text: string | RegExp) =>
    secondDevice.locateText(text).textContent();
  await secondDevice.signIn(EMAIL);
  expect(await readText(/^Archive: /)).toBe('Archive: 1 won · 0 rejected');
  await secondDevice.selectTab('Pipeline');
  await secondDevice.selectTab('Archive');
  await secondDevice.locateText(LISTING.title).click();
  expect(await readText(FOLLOW_UP_NOTE)).toContain(FOLLOW_UP_NOTE);
  expect(await readText(LISTING.price)).toBe(LISTING.price);
  expect([
    ...firstDevice.consoleProblems,
    ...secondDevice.consoleProblems,
  ]).toEqual([]);
});
