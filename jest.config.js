process.env.TZ = 'Europe/Berlin';

const ESM_PACKAGES = [
  '@cucumber',
  '@invertase',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'iconv-lite',
  'jest-cucumber',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'uuid',
];

function createProject(displayName, platform, options) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setUpJest.js'],
    ...options,
  };
}

const acceptanceOptions = {
  testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
  globalSetup: '<rootDir>/test/acceptance/support/startServerProcess.js',
  globalTeardown: '<rootDir>/test/acceptance/support/stopServerProcess.js',
};

module.exports = {
  // The first test of a file also compiles the app.
  testTimeout: 180_000,
  projects: [
    createProject('ios', 'ios', {
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    }),
    // Rules do not depend on the platform, so only screens and adapters run twice.
    createProject('android', 'android', {
      testMatch: ['<rootDir>/src/**/*.{test.tsx,adapter.test.ts}'],
    }),
    createProject('acceptance-ios', 'ios', acceptanceOptions),
    createProject('acceptance-android', 'android', acceptanceOptions),
  ],
};
