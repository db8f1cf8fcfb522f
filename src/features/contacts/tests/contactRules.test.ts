import { buildContact, buildProperty } from '../../../../test/factories';
import { groupByInitial, sortContacts } from '../domain/contactOrder';
import { selectLinkedProperties } from '../domain/linkedProperties';
import { normalizePhoneNumber } from '../domain/phoneNumber';
import { searchContacts } from '../domain/searchContacts';

describe('normalizePhoneNumber', () => {
  it.each([
    ['+49 (0)171 3920012', '+491713920012'],
    ['0171 / 392 00 12', '+491713920012'],
    ['0049 171 3920012', '+491713920012'],
    ['(+49) 0171-3920012', '+491713920012'],
    ['Tel. 0171.3920012 (mobil)', '+491713920012'],
    ['\u202d+49\u00a0171\u20113920012\u202c', '+491713920012'],
    ['1713920012', '+491713920012'],
    ['491713920012', '+491713920012'],
    ['030/23125-001', '+493023125001'],
    ['(030) 23125 – 0', '+4930231250'],
    ['+44 20 7946 0018', '+442079460018'],
  ])('reads %j as %s', (text, expected) => {
    expect(normalizePhoneNumber(text)).toBe(expected);
  });

  it.each([
    ['no area code', '23125101'],
    ['two numbers', '0171 3920012 / 030 23125101'],
    ['two numbers in a list', '030 23125101, 030 23125144'],
    ['only an area code', '0341'],
    ['no digits', 'via the portal'],
  ])('refuses %s', (_, text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  });
});

describe('searchContacts', () => {
  const contacts = [
    buildContact({
      name: 'Jürgen Öhler',
      company: 'Elsterhaus',
      phone: '+49 (0)171 3920012',
    }),
    buildContact({ name: 'Jana Brandt', phone: '030 23125101' }),
  ];

  it.each([
    'oehler',
    'ÖHLER jurgen',
    'elster',
    '0171 392',
    '+49171392',
    '392 0012',
  ])('finds one contact by %j', query => {
    expect(searchContacts(contacts, query)).toMatchObject([
      { name: 'Jürgen Öhler' },
    ]);
  });

  it('requires every term', () => {
    expect(searchContacts(contacts, 'jana elster')).toEqual([]);
  });
});

describe('contact order', () => {
  it.each([
    ['Jana Brandt', 'B'],
    ['Brandt, Jana', 'B'],
    ['Jana Brandt (Zentrale)', 'B'],
    ['Dr. Jürgen Öhler', 'O'],
    ['Elsterhaus Immobilien GmbH', 'E'],
    ['Kranich & Partner', 'K'],
    ['4711', '#'],
  ])('files %j under %s', (name, expected) => {
    expect(groupByInitial([buildContact({ name })])).toMatchObject([
      { key: expected },
    ]);
  });

  it('sorts by surname, then by first name', () => {
    const contacts = ['Anna Winter', 'Tom Brandt', 'Jana Brandt'].map(name =>
      buildContact({ name }),
    );

    expect(sortContacts(contacts).map(({ name }) => name)).toEqual([
      'Jana Brandt',
      'Tom Brandt',
      'Anna Winter',
    ]);
  });
});

it('lists the active properties of a contact before the archived ones', () => {
  const { id } = buildContact();
  const properties = [
    buildProperty({ title: 'Won', status: 'won', contactIds: [id] }),
    buildProperty({ title: 'Unrelated' }),
    buildProperty({ title: 'Active', contactIds: [id] }),
  ];

  expect(
    selectLinkedProperties(properties, id).map(({ title }) => title),
  ).toEqual(['Active', 'Won']);
});
