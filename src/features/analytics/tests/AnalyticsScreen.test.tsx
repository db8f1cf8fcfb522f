import type { Plan } from '@giebel/core';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { EXAMPLE_PIPELINE } from './examplePipeline';

async function openAnalytics(plan: Plan) {
  await renderApp({ property: EXAMPLE_PIPELINE, account: { plan } });
  await pressButton('Analytics');
}

function listChartDescriptions(): string[] {
  return screen.getAllByRole('img').map(row => row.props['aria-label']);
}

describe('Analytics screen', () => {
  it('describes every chart row to screen readers', async () => {
    await openAnalytics('premium');

    expect(listChartDescriptions()).toEqual(
      expect.arrayContaining([
        '6 properties reached New',
        'From New to Contacted: 50%',
        'From Contacted to Viewing: 167%, 3 skipped',
        'From Negotiating to Won: no data yet, 1 skipped',
        'Viewing: 5.5 days',
        'Negotiating: no data yet',
        'Too expensive: 1 property',
      ]),
    );
  });

  it('lists the stalled properties on a press', async () => {
    await openAnalytics('premium');

    await pressButton(/Most leads stall in Viewing/);

    expect(
      screen.getAllByText(/^[A-H]$/).map(title => title.props.children),
    ).toEqual(['F', 'B', 'E']);
  });

  it('shows a free user only the current count of each status', async () => {
    await openAnalytics('free');

    expect(listChartDescriptions()).toEqual([
      'New: 1 property',
      'Contacted: 1 property',
      'Viewing: 3 properties',
      'Negotiating: 0 properties',
      'Won: 1 property',
      'Rejected: 2 properties',
    ]);
  });

  it('opens the paywall for a free user', async () => {
    await openAnalytics('free');

    await pressButton('Unlock full analytics');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });
});
