const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/../test/support/seed.ts'],
  // Lucide ships its icons as ES modules, which the presets leave untransformed.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native|@shopify/flash-list))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

export default {
  testTimeout: 120_000,
  projects: [
    { ...shared, preset: 'jest-expo/ios', testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'] },
    // Only screens and plugins can differ by platform, so plain rules are not run twice.
    {
      ...shared,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/plugins/*.test.ts'],
    },
  ],
};
