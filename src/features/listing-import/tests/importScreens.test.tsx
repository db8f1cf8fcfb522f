import type { Listing } from '@giebel/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pressButton,
  runAndSettle,
} from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import { buildProperty } from '../../../../test/factories';
import { buildListing } from '../../../../test/factories/listing';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';
import { FAKE_PAGE_HTML } from '../../../../test/fakes/FakeWebPage';

const LISTING_URL = 'https://example.org/objekt/7';
const DEEP_LINK = `giebel://import?url=${encodeURIComponent(`Schau mal: ${LISTING_URL}`)}`;

async function openImport(listing: Listing | null, options: AppOptions = {}) {
  const app = await renderApp({ property: [buildProperty()], ...options });
  app.api.setHandler('POST /import', () => ({ listing }));
  await pressButton('Add a property');
  return app;
}

async function importLink(listing: Listing | null, options?: AppOptions) {
  const app = await openImport(listing, options);
  await fillField('Listing link', LISTING_URL);
  await pressButton('Import listing');
  return app;
}

async function importText(text: string) {
  await pressButton(/Paste the text/);
  await fillField('Listing or e-mail', text);
  await pressButton('Use this text');
}

describe('a link', () => {
  test('becomes a saved property in three taps from the dashboard', async () => {
    const { services, readRecords } = await openImport(buildListing());
    services.clipboard.setString(`Schau mal: ${LISTING_URL}`);
    await pressButton('Paste');
    await pressButton('Save property');
    expect(await readRecords('property')).toContainEqual(
      expect.objectContaining({
        title: 'Attic flat by the canal',
        zip: '04229',
        price: 295_000,
        rooms: 2.5,
        areaSqm: 68,
        sourceUrl: LISTING_URL,
      }),
    );
  });

  test('flags an unread field', async () => {
    await importLink(buildListing({ street: null }));
    expect(
      screen.getByText('6 of 7 fields read from the listing'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not found in the listing')).toBeOnTheScreen();
  });

  test('of a rental saves the rent and no purchase price', async () => {
    const { readRecords } = await importLink(
      buildListing({ offerType: 'rent', price: 950 }),
    );
    expect(screen.getByText('For rent: no purchase price')).toBeOnTheScreen();
    await pressButton('Save property');
    expect(await readRecords('property')).toContainEqual(
      expect.objectContaining({ price: null, monthlyRent: 950 }),
    );
  });

  test('shows the cover photo until it fails to load', async () => {
    const queryPhoto = () =>
      screen.queryByTestId('property-photo', { includeHiddenElements: true });
    await importLink(buildListing({ imageUrl: 'https://example.org/7.jpg' }));
    await pressButton('Save property');
    expect(queryPhoto()).toHaveProp('source', {
      uri: 'https://example.org/7.jpg',
    });
    await runAndSettle(() => fireEvent(queryPhoto(), 'error'));
    expect(queryPhoto()).toBeNull();
  });

  test('can be typed but not sent while offline', async () => {
    const { setOnline } = await openImport(null);
    await setOnline(false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Listing link')).toBeEnabled();
    expect(getControl('button', 'Import listing')).toBeDisabled();
  });

  test('stays in the field when the server refuses the request', async () => {
    const { api } = await openImport(null);
    api.setHandler('POST /import', () => createErrorResponse('rate_limited'));
    await fillField('Listing link', LISTING_URL);
    await pressButton('Import listing');
    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Listing link')).toHaveDisplayValue(
      LISTING_URL,
    );
  });

  test('is carried over to manual entry', async () => {
    await openImport(null);
    await fillField('Listing link', LISTING_URL);
    await pressButton(/Enter manually/);
    expect(screen.getByLabelText('Source link')).toHaveDisplayValue(
      LISTING_URL,
    );
  });
});

describe('an unreadable listing', () => {
  test('opens an empty form with the link kept', async () => {
    await importLink(null);
    expect(screen.getByText('Could not read the listing')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Source link')).toHaveDisplayValue(
      LISTING_URL,
    );
  });

  test('is read from the web view', async () => {
    const { api } = await importLink(null);
    api.setHandler('POST /import', () => ({ listing: buildListing() }));
    await pressButton(/Open the page/);
    await pressButton('Finish page load');
    await pressButton('Use this listing');
    expect(api.listRequests('POST /import').at(-1)?.body).toEqual({
      url: LISTING_URL,
      html: FAKE_PAGE_HTML,
    });
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('295,000');
  });

  test('can be reloaded after the web view has failed', async () => {
    await importLink(null);
    await pressButton(/Open the page/);
    await pressButton('Fail page load');
    await pressButton('Retry');
    expect(screen.getByText('Loading the page…')).toBeOnTheScreen();
  });

  test('is completed from pasted text, without losing typed input', async () => {
    await importLink(null);
    await fillField('Title', 'My own title');
    await importText('Altbau am Kanal\nKaufpreis: 200.000 €');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('200,000');
    await pressButton('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('pasted text is read offline', async () => {
  const { api, setOnline } = await openImport(null);
  await setOnline(false);
  await importText('Wohnfläche: 61,5 m²');
  expect(screen.getByLabelText('Living area')).toHaveDisplayValue('61.5');
  expect(api.listRequests('POST /import')).toEqual([]);
});

test('a deep link waits for sign-in and only prefills', async () => {
  const { api, services } = await renderApp({ isSignedOut: true });
  await runAndSettle(() => services.deepLinks.emitLink(DEEP_LINK));
  await fillField('E-mail', 'lena@example.org');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
  expect(screen.getByLabelText('Listing link')).toHaveDisplayValue(LISTING_URL);
  expect(api.listRequests('POST /import')).toEqual([]);
});

describe('duplicates', () => {
  const rejected = buildProperty({
    status: 'rejected',
    price: 340_000,
    sourceUrl: `${LISTING_URL}?utm_source=app`,
  });

  test('the same listing shows the archived property and the reduction', async () => {
    await importLink(buildListing(), { property: [rejected] });
    expect(screen.getByText(rejected.title)).toBeOnTheScreen();
    expect(screen.getByText('Price reduced by €45,000')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save property' })).toBeNull();
  });

  test('Update price and Reopen change the existing property', async () => {
    const { readRecords } = await importLink(buildListing(), {
      property: [rejected],
    });
    await pressButton('Update price');
    await pressButton('Reopen');
    expect(await readRecords('property')).toMatchObject([
      { id: rejected.id, price: 295_000, status: 'contacted' },
    ]);
  });

  test('the same ZIP, area and rooms give a warning that can be dismissed', async () => {
    await importLink(buildListing(), {
      property: [buildProperty({ zip: '04229', areaSqm: 68, rooms: 2.5 })],
    });
    expect(screen.getByText('Possible duplicate')).toBeOnTheScreen();
    await pressButton('Dismiss warning');
    expect(screen.queryByText('Possible duplicate')).toBeNull();
  });
});
