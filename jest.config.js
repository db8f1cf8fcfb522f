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
    // Projects with one id share the directory of the transform cache.
    id: 'giebel',
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: {
      '^lucide-react-native/icons/': '<rootDir>/test/app/iconMock.js',
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/app/babelTransformer.js' },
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
  maxWorkers: '100%',
  // Jest retains part of each file's module graph, so a worker's heap would grow to gigabytes.
  workerIdleMemoryLimit: '700MB',
  projects: [
    createProject('ios', 'ios', {
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    }),
    // Only adapters, and screens with a picker or a sign-in button, depend on the platform.
    createProject('android', 'android', {
      testMatch: [
        '<rootDir>/src/**/*.adapter.test.{ts,tsx}',
        '<rootDir>/src/features/{auth,properties,spreadsheet}/**/*.test.tsx',
      ],
    }),
    createProject('acceptance-ios', 'ios', acceptanceOptions),
    createProject('acceptance-android', 'android', acceptanceOptions),
  ],
};
