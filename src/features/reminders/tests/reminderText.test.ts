import type { Task } from '@giebel/core';
import { buildProperty, buildTask } from '../../../../test/factories';
import { createFormatters, createI18n } from '../../../shared/i18n';
import { getReminderText } from '../domain/reminderText';

const { t } = createI18n('en');
const property = buildProperty({
  title: 'Attic flat',
  street: 'Möwenstraße 4',
  city: 'Leipzig',
});
const viewing = { kind: 'viewing', dueAt: '2027-01-09T07:00' } as const;

function getText(task: Partial<Task>, triggerAt = '2027-01-09T05:00') {
  return getReminderText(t, createFormatters('en', t), {
    task: buildTask(task),
    property,
    triggerAt: new Date(triggerAt),
  });
}

it('names the property and the note of a follow-up', () => {
  expect(getText({ note: 'Ask for the rent roll' })).toMatchObject({
    title: 'Attic flat',
    body: 'Ask for the rent roll',
  });
});

it('describes a follow-up without a note', () => {
  expect(getText({ note: ' ' }).body).toBe('A follow-up is due.');
});

it('gives the time and the address of a viewing', () => {
  expect(getText(viewing)).toMatchObject({
    title: 'Viewing today at 07:00',
    body: 'Attic flat · Möwenstraße 4, Leipzig',
  });
});

it('names the day of a viewing relative to the delivery', () => {
  expect(getText(viewing, '2027-01-08T20:59').title).toBe(
    'Viewing tomorrow at 07:00',
  );
});

it('asks for the result after a viewing has started', () => {
  expect(getText(viewing, '2027-01-10T05:00').title).toBe(
    'How did the viewing go?',
  );
});
