import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import {
  buildCreateMutation,
  buildHistoryEntry,
  buildProperty,
  buildUpdateMutation,
} from '../../../../test/factories';
import * as footerModule from '../components/NextStepFooter';

const atticFlat = buildProperty({ title: 'Attic flat', price: 300_000 });
const gardenFlat = buildProperty({ title: 'Garden flat', price: 200_000 });
const periodFlat = buildProperty({ title: 'Period flat', status: 'viewing' });
const canalFlat = buildProperty({ title: 'Canal flat', status: 'rejected' });

async function openPipeline(options: AppOptions = {}) {
  const app = await renderApp({
    property: [atticFlat, gardenFlat, periodFlat, canalFlat],
    ...options,
  });
  await selectTab('Pipeline');
  return app;
}

function enterQuery(query: string) {
  return fillField('Search title, address, notes, messages', query);
}

function listCardTitles(): string[] {
  return screen.queryAllByText(/ flat$/).map(title => title.props.children);
}

describe('Pipeline screen', () => {
  it('filters by a status chip', async () => {
    await openPipeline();

    await selectOption('New 2');

    expect(listCardTitles()).toEqual(['Attic flat', 'Garden flat']);
  });

  it('sorts within each status by the chosen key', async () => {
    await openPipeline();

    await pressButton('Sort');
    await selectOption('Lowest price');

    expect(listCardTitles()).toEqual([
      'Period flat',
      'Garden flat',
      'Attic flat',
    ]);
  });

  it('leads from the count of archived matches to the archive', async () => {
    await openPipeline();
    await enterQuery('canal');

    await pressButton('1 match in the archive');

    expect(listCardTitles()).toEqual(['Canal flat']);
  });

  it('shows a snippet of a matching message that arrives during a search', async () => {
    const { api, enterForeground } = await openPipeline();
    const entry = buildHistoryEntry({
      propertyId: atticFlat.id,
      text: 'Der Grundbuchauszug liegt vor',
    });
    await enterQuery('auszug');

    api.applyMutations([buildCreateMutation('historyEntry', entry)]);
    await enterForeground();

    expect(getControl('button', 'Attic flat')).toHaveTextContent(
      /Der Grundbuchauszug liegt vor/,
    );
  });

  it('shows a free user only the matching word of a hidden message', async () => {
    const historyEntry = [
      'Der Grundbuchauszug liegt vor',
      'Zwei',
      'Drei',
      'Vier',
    ].map((text, index) =>
      buildHistoryEntry({
        propertyId: atticFlat.id,
        text,
        at: `2027-01-0${index + 1}`,
      }),
    );
    await openPipeline({ historyEntry, account: { plan: 'free' } });

    await enterQuery('auszug');

    expect(
      screen.getByText('In an older message: Grundbuchauszug'),
    ).toBeOnTheScreen();
  });

  it('hides the floating button while the empty state has its own button', async () => {
    await openPipeline();

    await enterQuery('castle');

    expect(getControl('button', 'Show all')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add property' })).toBeNull();
  });
});

describe.each([20, 500])(
  'Pipeline screen with %d properties',
  propertyCount => {
    const property = Array.from({ length: propertyCount }, (_, index) =>
      buildProperty({ title: `No. ${index} flat` }),
    );

    it('mounts 9 cards', async () => {
      await openPipeline({ property });

      expect(listCardTitles()).toHaveLength(9);
    });

    it('re-renders only the edited card', async () => {
      // NextStepFooter is not memoized, so it renders whenever its card does.
      const renderFooter = jest.spyOn(footerModule, 'NextStepFooter');
      const { api, setOnline } = await openPipeline({ property });
      await setOnline(false);
      renderFooter.mockClear();

      api.applyMutations([
        buildUpdateMutation('property', property[3].id, { price: 199_000 }),
      ]);
      await setOnline(true);

      expect(
        renderFooter.mock.calls.map(([props]) => props.property.title),
      ).toEqual(['No. 3 flat']);
    });
  },
);
