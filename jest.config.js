module.exports = {
  testTimeout: 60_000,
  projects: [{ displayName: 'node', testMatch: ['<rootDir>/**/*.test.ts'] }],
};
