import { screen, within } from '@testing-library/react-native';
import { getControl, pressButton } from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import { buildProperty, buildTask } from '../../../../test/factories';

const property = buildProperty({ street: 'Lindenstraße 14' });

function renderTasks(dueTimes: string[], options: AppOptions = {}) {
  return renderApp({
    property: [property],
    task: dueTimes.map((dueAt, index) =>
      buildTask({ propertyId: property.id, note: `Task ${index + 1}`, dueAt }),
    ),
    ...options,
  });
}

it('counts a task from earlier today in both totals and lists it once', async () => {
  await renderTasks(['2027-01-08T08:00', '2027-01-08T18:00']);

  expect(getControl('button', 'Overdue: 1')).toBeOnTheScreen();
  expect(
    getControl('button', 'Due today: 2, includes 1 overdue'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Task 1')).toHaveLength(1);
});

it('lists five overdue tasks and leaves the rest to the Agenda', async () => {
  await renderTasks([1, 2, 3, 4, 5, 6].map(day => `2027-01-0${day}T09:00`));
  expect(screen.getAllByText(/^Task \d/)).toHaveLength(5);

  await pressButton('Show all 6');

  expect(screen.getByText('Task 6')).toBeOnTheScreen();
});

it("opens a task's property", async () => {
  await renderTasks(['2027-01-08T18:00']);

  await pressButton('Task 1');

  expect(screen.getByText('Lindenstraße 14')).toBeOnTheScreen();
});

it('omits an open task of a rejected property', async () => {
  await renderTasks(['2027-01-08T18:00'], {
    property: [buildProperty({ id: property.id, status: 'rejected' })],
  });

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

it('counts the properties of each status', async () => {
  const statuses = ['viewing', 'viewing', 'won'] as const;

  await renderApp({
    property: statuses.map(status => buildProperty({ status })),
  });

  expect(getControl('button', 'Viewing: 2')).toBeOnTheScreen();
  expect(screen.getByText('Archive: 1 won · 0 rejected')).toBeOnTheScreen();
});

it('updates both totals when midnight passes', async () => {
  const { services } = await renderTasks(
    ['2027-01-08T18:00', '2027-01-09T09:00', '2027-01-09T10:00'],
    {
      beforeLaunch: fakes =>
        fakes.services.clock.setTime('2027-01-08T23:59:59.700'),
    },
  );
  expect(
    getControl('button', 'Due today: 1, includes 1 overdue'),
  ).toBeOnTheScreen();

  services.clock.setTime('2027-01-09T00:00');

  expect(
    await screen.findByLabelText('Due today: 2', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

it('updates the overdue badge of the Agenda tab on return to the foreground', async () => {
  const { services, enterForeground } = await renderTasks([
    '2027-01-08T18:00',
    '2027-01-09T09:00',
  ]);
  services.clock.setTime('2027-01-10T08:00');

  await enterForeground();

  expect(within(getControl('tab', 'Agenda')).getByText('2')).toBeOnTheScreen();
});
