import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The only module mapping is the renderer: `react-native` to `react-native-web`. */
export function createWebMetroConfig(): ReturnType<typeof getDefaultConfig> {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    reporter: { update: () => {} },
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
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}
