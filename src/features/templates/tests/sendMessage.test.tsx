import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  openProperty,
  pressButton,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import {
  buildContact,
  buildProperty,
  buildTemplate,
} from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';

const agent = buildContact({
  email: 'jana@example.org',
  phone: '+49 (0)171 3920012',
});
const owner = buildContact({ type: 'owner', name: 'Helga Voigt' });
const property = buildProperty({ contactIds: [agent.id] });

async function openMessage(body = 'Hello {contact_name}') {
  const app = await renderApp({
    contact: [agent, owner],
    property: [property],
    template: [buildTemplate({ body })],
  });
  await openProperty(property.title);
  await pressButton('Template');
  await pressButton(/Short enquiry/);
  return app;
}

async function editText(text: string) {
  await pressButton('Edit text');
  await fillField('Text', text);
  await pressButton('Done');
}

it('highlights an empty placeholder and blocks sending until it is filled', async () => {
  const { services } = await openMessage('I offer {offer_price}.');
  await selectTab('WhatsApp');
  expect(screen.getByText('{offer_price}')).toHaveStyle({ color: '#AA4B08' });
  expect(getControl('button', 'Open in WhatsApp')).toBeDisabled();

  await fillField('Your offer', '270.000');
  await pressButton('Open in WhatsApp');

  expect(services.externalApps.handOffs).toEqual([
    { app: 'whatsApp', recipient: '+491713920012', body: 'I offer €270,000.' },
  ]);
});

it('logs a message once, when the user returns', async () => {
  const { readRecords, enterForeground, restartApp } = await openMessage();
  await pressButton('Open in Mail');
  expect(await readRecords('historyEntry')).toEqual([]);

  await enterForeground();
  await enterForeground();
  await restartApp();

  expect(await readRecords('historyEntry')).toMatchObject([
    { channel: 'email', text: 'Hello Jana Brandt' },
  ]);
});

it('logs at the next launch when the system ended the app during the hand-off', async () => {
  const { readRecords, restartApp } = await openMessage();
  await pressButton('Open in Mail');

  await restartApp();

  expect(await readRecords('historyEntry')).toHaveLength(1);
  expect(getControl('button', 'Not sent')).toBeEnabled();
});

it('removes the entry and reopens the text after "Not sent"', async () => {
  const { readRecords, enterForeground } = await openMessage();
  await editText('My own words');
  await pressButton('Open in Mail');
  await enterForeground();

  await pressButton('Not sent');

  expect(await readRecords('historyEntry')).toEqual([]);
  expect(screen.getByText('My own words')).toBeOnTheScreen();
});

it('shows a message, keeps the text and logs nothing when the hand-off fails', async () => {
  const { services, readRecords, enterForeground, restartApp } =
    await openMessage();
  services.externalApps.setResult('failed');
  await editText('My own words');

  await pressButton('Open in Mail');
  await enterForeground();

  expect(screen.getByText(/^Could not open the app/)).toBeOnTheScreen();
  expect(screen.getByText('My own words')).toBeOnTheScreen();
  await restartApp();
  expect(await readRecords('historyEntry')).toEqual([]);
});

it('logs nothing when the share sheet is dismissed', async () => {
  const { services, readRecords, enterForeground } = await openMessage();
  services.externalApps.setResult('dismissed');

  await pressButton('Share with another app');
  await enterForeground();

  expect(await readRecords('historyEntry')).toEqual([]);
});

it('copies the text for a contact form and logs it at once', async () => {
  const { services, readRecords } = await openMessage();

  await selectTab('Copy');
  await pressButton('Copy text');

  expect(await services.clipboard.getString()).toBe('Hello Jana Brandt');
  expect(await readRecords('historyEntry')).toMatchObject([
    { direction: 'out', channel: 'other' },
  ]);
});

it('greets the new recipient in an edited text', async () => {
  await openMessage();
  await editText('Hello Jana Brandt, is Monday fine?');

  await pressButton(/To Jana Brandt/);
  await pressButton(/Helga Voigt/);

  expect(
    screen.getByText('Hello Helga Voigt, is Monday fine?'),
  ).toBeOnTheScreen();
});

it('fills and logs an assistant draft once the user has chosen its property', async () => {
  const { api, readRecords, enterForeground } = await renderApp({
    account: { aiConsentAt: TEST_NOW },
    contact: [agent],
    property: [property],
  });
  api.setHandler('POST /assistant', () => ({
    answer: '',
    sources: [],
    draft: 'Dear {contact_name}',
    proposedAction: null,
  }));
  await selectTab('Assistant');
  await fillField('Your question', 'Draft a greeting');
  await pressButton('Send question');
  await pressButton('Send');

  await pressButton(/Choose a property/);
  await pressButton(new RegExp(property.title));
  await pressButton('Open in Mail');
  await enterForeground();

  expect(await readRecords('historyEntry')).toMatchObject([
    { propertyId: property.id, text: 'Dear Jana Brandt' },
  ]);
});

it('lets the user confirm the send when the app never left the foreground', async () => {
  const { readRecords } = await openMessage();
  await pressButton('Open in Mail');

  await pressButton('I have sent it');

  expect(await readRecords('historyEntry')).toHaveLength(1);
});
