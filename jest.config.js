const onNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

module.exports = {
  cacheDirectory: '<rootDir>/.cache/jest',
  testTimeout: 240_000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/browser/', '\\.engine\\.test\\.ts$'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
      setupFiles: ['<rootDir>/tests/support/screen-setup.js'],
      modulePathIgnorePatterns: onNode.modulePathIgnorePatterns,
      moduleNameMapper: {
        ...onNode.moduleNameMapper,
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|nativewind|sonner-native))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      ],
    },
    {
      ...onNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/browser-setup.ts',
    },
    { ...onNode, displayName: 'engine', testMatch: ['<rootDir>/tests/**/*.engine.test.ts'] },
  ],
};
