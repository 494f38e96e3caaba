/** Every test runs once as Android and once as iOS. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    // These packages ship only ES modules or TypeScript.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|@noble))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/nativeMocks.tsx'],
  };
}

module.exports = {
  projects: [project('android'), project('ios')],
  globalSetup: './src/testing/prepareLab.mjs',
  globalTeardown: './src/testing/removeLab.mjs',
  testTimeout: 120_000,
};
