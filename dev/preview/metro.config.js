const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const MAX_WORKER_COUNT = 8;

module.exports = mergeConfig(
  getDefaultConfig(path.resolve(__dirname, '../..')),
  {
    // Metro's default is one worker on two cores.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
  },
);
