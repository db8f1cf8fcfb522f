import { screen, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import {
  fillField,
  getControl,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '../app/interactions';
import { buildProperty, buildTask } from '../factories';
import type { FakeServices } from '../fakes/createFakeServices';
import { createAccount, signInOnNewDevice } from './support/scenario';

const flat = buildProperty({ title: 'Attic flat' });
const townhouse = buildProperty({ title: 'Townhouse' });

async function signInWithProperty(): Promise<FakeServices> {
  return signInOnNewDevice(await createAccount('free', { property: [flat] }));
}

async function saveTask(kindLabel: string, localTimestamp: string) {
  await selectTab('Agenda');
  await pressButton('Plan: Attic flat');
  await selectTab(kindLabel);
  await selectOption('Pick a date');
  await fillField('Time', localTimestamp);
  await pressButton('Save');
}

/** Returns the section headings and row titles, from top to bottom. */
function listAgendaTexts(): string[] {
  return screen
    .getAllByText(
      /^(Overdue|Tomorrow|No next step|Follow-up|Viewing|Townhouse)/,
    )
    .map(element => element.props.children);
}

defineFeature(loadFeature('test/acceptance/agenda.feature'), test => {
  test('3. Agenda order', ({ given, when, then, and }) => {
    given(
      'a follow-up due yesterday, a viewing tomorrow and a property with no tasks',
      async () => {
        const account = await createAccount('free', {
          property: [townhouse, flat],
          task: [
            buildTask({
              propertyId: flat.id,
              kind: 'viewing',
              dueAt: '2027-01-09T15:00',
            }),
            buildTask({
              propertyId: flat.id,
              kind: 'followup',
              dueAt: '2027-01-07T09:00',
            }),
          ],
        });
        await signInOnNewDevice(account);
      },
    );
    when('I open the Agenda', () => selectTab('Agenda'));
    then('the overdue item is first and red', () => {
      expect(listAgendaTexts().slice(0, 2)).toEqual(['Overdue', 'Follow-up']);
      expect(
        within(getControl('button', 'Follow-up')).getByText('Yesterday'),
      ).toHaveStyle({ color: '#B91C1C' });
    });
    and('the viewing is second', () => {
      expect(listAgendaTexts().slice(2, 4)).toEqual(['Tomorrow', 'Viewing']);
    });
    and('the property appears under "No next step"', () => {
      expect(listAgendaTexts().slice(4)).toEqual([
        'No next step · 1',
        'Townhouse',
      ]);
    });
  });

  test('4. Viewing reminder', ({ given, when, then }) => {
    let services: FakeServices;
    given('a property and no quiet hours', async () => {
      services = await signInWithProperty();
    });
    when('I save a viewing for today at 18:00', () =>
      saveTask('Viewing', '2027-01-08T18:00'),
    );
    then('exactly one local notification is scheduled for 16:00', () => {
      expect(services.notifier.listTriggerTimes()).toEqual([
        new Date('2027-01-08T16:00+01:00'),
      ]);
    });
  });

  test('5. Quiet hours', ({ given, when, then }) => {
    let services: FakeServices;
    given('a property and quiet hours from 21:00 to 07:00', async () => {
      services = await signInWithProperty();
      await pressButton('Settings');
      await pressButton(/Quiet hours/);
      await pressControl('switch', 'Use quiet hours');
      await fillField('From', '2027-01-08T21:00');
      await fillField('Until', '2027-01-08T07:00');
      await pressButton('Save');
      await pressButton('Back');
    });
    when('I save a follow-up for today at 22:30', () =>
      saveTask('Follow-up', '2027-01-08T22:30'),
    );
    then('the notification is scheduled for 07:00 the next day', () => {
      expect(services.notifier.listTriggerTimes()).toEqual([
        new Date('2027-01-09T07:00+01:00'),
      ]);
    });
  });
});
