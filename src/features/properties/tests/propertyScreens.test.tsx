import { screen } from '@testing-library/react-native';
import {
  fillField,
  openProperty,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { buildProperty, buildTask } from '../../../../test/factories';

async function openEmptyForm() {
  const app = await renderApp();
  await selectTab('Pipeline');
  await pressButton('Add property');
  return app;
}

async function openDetail(property = buildProperty()) {
  const app = await renderApp({
    property: [property],
    task: [buildTask({ propertyId: property.id })],
  });
  await openProperty(property.title);
  return app;
}

describe('the form', () => {
  test('saves numbers as people type them', async () => {
    const { readRecords } = await openEmptyForm();
    await fillField('Title', 'Attic flat');
    await fillField('Price', '249.000 €');
    await fillField('Rooms', '2,5');
    await pressButton('Save property');
    expect(await readRecords('property')).toMatchObject([
      { title: 'Attic flat', price: 249_000, rooms: 2.5 },
    ]);
  });

  test('names the cause of each invalid field', async () => {
    await openEmptyForm();
    await fillField('ZIP', '4229');
    await fillField('Living area', '1.250');
    await pressButton('Save property');
    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
    expect(screen.getByText('A German ZIP has 5 digits')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Living area: Thousands or decimals/),
    ).toBeOnTheScreen();
  });

  test('keeps typed input when the user declines to discard it', async () => {
    await openEmptyForm();
    await fillField('Title', 'Attic flat');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Attic flat');
  });

  test('returns to the detail screen with the edit', async () => {
    await openDetail();
    await pressButton('Edit');
    await fillField('Price', '199000');
    await pressButton('Save property');
    expect(screen.getByText('€199,000')).toBeOnTheScreen();
  });
});

describe('the status', () => {
  test('changes at once within the pipeline', async () => {
    const { readRecords } = await openDetail();
    await pressButton(/Change status/);
    await selectOption('Negotiating');
    expect(await readRecords('property')).toMatchObject([
      { status: 'negotiating' },
    ]);
  });

  test('stays when the user cancels archiving', async () => {
    const { readRecords } = await openDetail();
    await pressButton(/Change status/);
    await selectOption('Won');
    await pressButton('Cancel');
    expect(await readRecords('property')).toMatchObject([{ status: 'new' }]);
  });

  test('becomes rejected with a reason, after a notice about the open task', async () => {
    const { readRecords } = await openDetail();
    await pressButton(/Change status/);
    await selectOption('Rejected');
    expect(screen.getByText(/Its open task is closed/)).toBeOnTheScreen();
    await selectOption('Too expensive');
    await pressButton('Mark as rejected');
    expect(await readRecords('property')).toMatchObject([
      { status: 'rejected', rejectionReason: 'price' },
    ]);
  });

  test('becomes contacted on Reopen', async () => {
    const property = buildProperty({ status: 'rejected' });
    const { readRecords } = await renderApp({ property: [property] });
    await selectTab('Pipeline');
    await selectTab('Archive');
    await pressButton(property.title);
    await pressButton('Reopen');
    expect(await readRecords('property')).toMatchObject([
      { status: 'contacted' },
    ]);
  });
});
