module.exports = api => {
  const isTest = api.env('test');
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Metro inlines requires. The same under Jest spares a test the modules that it does not use.
        isTest ? { lazyImportExportTransform: () => true } : {},
      ],
      'nativewind/babel',
    ],
    plugins: [
      // zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
    ],
    overrides: [
      {
        test: filename => Boolean(filename?.endsWith('releaseConfig.ts')),
        plugins: [['module:react-native-dotenv', { quiet: true }]],
      },
    ],
  };
};
