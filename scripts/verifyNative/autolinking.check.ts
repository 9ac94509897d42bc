import { difference } from 'es-toolkit/array';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { PLATFORMS, runExpoTool } from './project';

const REACT_NATIVE_MODULES = [
  '@nozbe/watermelondb',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-webview',
  'react-native-worklets',
];

const REACT_NATIVE_MODULES_BY_PLATFORM = {
  // WatermelonDB's podspec depends on the simdjson pod of this package.
  ios: [...REACT_NATIVE_MODULES, '@nozbe/simdjson'],
  android: REACT_NATIVE_MODULES,
};

const EXPO_MODULES = [
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-print',
  'expo-router',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
];

function runAutolinking(command: string, platform: string): string {
  return runExpoTool('expo-modules-autolinking', command, '--platform', platform, '--json');
}

for (const platform of PLATFORMS) {
  describe(`${platform} autolinking`, () => {
    it('finds WatermelonDB and the other React Native modules', () => {
      const { dependencies } = JSON.parse(runAutolinking('react-native-config', platform));
      const linkedNames = Object.keys(dependencies);

      assert.deepEqual(difference(REACT_NATIVE_MODULES_BY_PLATFORM[platform], linkedNames), []);
    });

    it('finds the Expo modules', () => {
      const modules: { packageName: string }[] = JSON.parse(
        runAutolinking('resolve', platform),
      ).modules;
      const linkedNames = modules.map(({ packageName }) => packageName);

      assert.deepEqual(difference(EXPO_MODULES, linkedNames), []);
    });
  });
}
