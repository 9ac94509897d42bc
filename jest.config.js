const COMMON_PROJECT_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/benchmarks'],
  moduleNameMapper: {
    // WatermelonDB's Node dispatcher runs the real SQLiteAdapter on better-sqlite3.
    '^\\./makeDispatcher$': '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  },
};

/** Prefixes of the packages that publish JSX, Flow, TypeScript or ES modules. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    ...COMMON_PROJECT_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/guards.ts'],
  };
}

module.exports = {
  // The first test of a run transforms React Native and the app with an empty cache.
  testTimeout: 120_000,
  // The default reserves one core, which would halve the speed on a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...COMMON_PROJECT_OPTIONS,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/setup/guards.ts'],
    },
    { ...createPhoneProject('ios'), testPathIgnorePatterns: ['\\.android\\.test\\.tsx$'] },
    createPhoneProject('android'),
  ],
};
