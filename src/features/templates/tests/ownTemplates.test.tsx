import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openProperty,
  pressButton,
} from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import { buildProperty, buildTemplate } from '../../../../test/factories';

const PAYWALL_MESSAGE = 'Your own templates are part of Premium.';

async function openTemplates(options?: AppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Templates/);
  return app;
}

it('creates a template with a placeholder inserted at the cursor', async () => {
  const { readRecords } = await openTemplates();
  await pressButton('New template');
  await fillField('Name', 'Thanks');
  await fillField('Text', 'Hello , thank you.');
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });

  await pressButton('Insert placeholder: Contact name');
  expect(
    screen.getByText('Hello Erika Mustermann, thank you.'),
  ).toBeOnTheScreen();
  await pressButton('Save template');

  expect(await readRecords('template')).toMatchObject([
    { name: 'Thanks', body: 'Hello {contact_name}, thank you.' },
  ]);
});

it('opens the paywall when a free user starts a template', async () => {
  await openTemplates({ account: { plan: 'free' } });

  await pressButton('New template');

  expect(screen.getByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
});

describe('after a downgrade', () => {
  const options: AppOptions = {
    account: { plan: 'free' },
    template: [buildTemplate()],
    property: [buildProperty({ title: 'Loft' })],
  };

  it('still deletes an own template', async () => {
    const { readRecords } = await openTemplates(options);

    await pressButton(/Short enquiry/);
    await pressButton('Delete template');
    await pressButton('Delete');

    expect(await readRecords('template')).toEqual([]);
  });

  it('opens the paywall instead of sending an own template', async () => {
    await renderApp(options);
    await openProperty('Loft');

    await pressButton('Template');
    await pressButton(/Short enquiry/);

    expect(screen.getByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
  });
});
