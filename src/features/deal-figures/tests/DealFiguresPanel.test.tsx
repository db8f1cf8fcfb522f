import type { Property } from '@giebel/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  fillField,
  openProperty,
  pressButton,
  runAndSettle,
  selectOption,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { buildProperty, buildUpdateMutation } from '../../../../test/factories';

const RENT_LABEL = 'Monthly cold rent';

async function openFigures(overrides: Partial<Property> = {}) {
  const property = buildProperty({ price: 240_000, areaSqm: 68, ...overrides });
  const app = await renderApp({ property: [property] });
  await openProperty(property.title);
  await selectTab('Figures');
  return { ...app, property };
}

function blurField(label: string) {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'blur'));
}

describe('Figures segment', () => {
  it('updates the results while the user types', async () => {
    await openFigures();

    await fillField(RENT_LABEL, '950');

    expect(screen.getByText('4.75%')).toBeOnTheScreen();
  });

  it('shows the formula with the values of the property on a press', async () => {
    await openFigures({ monthlyRent: 950 });

    await pressButton(/Gross yield/);

    expect(screen.getByText('Annual rent ÷ Price')).toBeOnTheScreen();
    expect(screen.getByText('€11,400 ÷ €240,000 = 4.75%')).toBeOnTheScreen();
  });

  it('leads from a missing federal state to the closing costs', async () => {
    await openFigures();

    await pressButton(/Add federal state/);
    await selectOption('Saxony · 5.5%');

    expect(screen.getByText('€26,568')).toBeOnTheScreen();
  });

  it('writes one mutation for several keystrokes after a pause', async () => {
    const { api } = await openFigures();

    for (const text of ['9', '95', '950']) {
      await fillField(RENT_LABEL, text);
    }

    await waitFor(
      () =>
        expect(api.listRequests('POST /sync')).toMatchObject([
          { body: { mutations: [{ fields: { monthlyRent: 950 } }] } },
        ]),
      { timeout: 10_000 },
    );
  });

  it('saves the focused field when the screen closes', async () => {
    const { readRecords } = await openFigures();
    await fillField('Your offer', '225.000');

    await pressButton('Back');

    expect(await readRecords('property')).toMatchObject([
      { offerPrice: 225_000 },
    ]);
  });

  it('saves the focused field when the app leaves the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { readRecords } = await openFigures();
    await fillField(RENT_LABEL, '950');

    await runAndSettle(() =>
      addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );

    expect(await readRecords('property')).toMatchObject([{ monthlyRent: 950 }]);
  });

  it('shows a later edit from another device in a saved field', async () => {
    const { api, property, enterForeground } = await openFigures();
    await fillField(RENT_LABEL, '950');
    await blurField(RENT_LABEL);
    await waitFor(() => expect(api.listRequests('POST /sync')).toHaveLength(1));

    api.applyMutations([
      buildUpdateMutation('property', property.id, { monthlyRent: 1100 }),
    ]);
    await enterForeground();

    expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('1,100');
  });

  it('keeps invalid text and its error across a segment change', async () => {
    await openFigures();
    await fillField(RENT_LABEL, '9,5,0');

    await selectTab('Notes');
    await selectTab('Figures');

    expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('9,5,0');
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
  });

  it('asks before it discards invalid text', async () => {
    await openFigures();
    await fillField(RENT_LABEL, '9,5,0');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays open and asks when the save on closing fails', async () => {
    const { storage } = await openFigures();
    await fillField(RENT_LABEL, '950');
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValue(new Error('Storage is full'));

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input of a failed save for a retry', async () => {
    const { storage, readRecords } = await openFigures();
    await fillField(RENT_LABEL, '950');
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('Storage is full'));
    await blurField(RENT_LABEL);

    await pressButton(/Save again/);

    expect(await readRecords('property')).toMatchObject([{ monthlyRent: 950 }]);
  });
});
