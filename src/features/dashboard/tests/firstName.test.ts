import { findFirstName } from '../domain/firstName';

it.each([
  ['Lena', 'Lena'],
  ['Lena Sommer', 'Lena'],
  ['Prof. Dr. Lena Sommer', 'Lena'],
  ['Dr. Sommer', undefined],
  ['', undefined],
])('finds in %j the first name %j', (displayName, expected) => {
  expect(findFirstName(displayName)).toBe(expected);
});
