import path from 'node:path';
import { findBundleProblems } from '../../scripts/findBundleProblems';

it.each([
  'dev/config.ts',
  'test/fakes/fakeClock.ts',
  'node_modules/react-native-web/dist/index.js',
])('refuses a bundle that contains %s', modulePath => {
  expect(findBundleProblems(1000, [path.resolve(modulePath)])).toEqual([
    `contains ${modulePath}, which is not release code`,
  ]);
});

it('accepts libraries with similar paths', () => {
  const modulePaths = [
    'node_modules/react-native-webview/index.js',
    'node_modules/library/dev/index.js',
  ];

  expect(findBundleProblems(1000, modulePaths)).toEqual([]);
});

it('refuses a bundle of 5 MB', () => {
  expect(findBundleProblems(5_000_000, [])).toEqual([
    'has 5000000 bytes, and must have fewer than 5000000',
  ]);
});
