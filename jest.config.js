const onNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/browser/', '\\.engine\\.test\\.ts$'],
    },
    { ...onNode, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] },
    { ...onNode, displayName: 'engine', testMatch: ['<rootDir>/tests/**/*.engine.test.ts'] },
  ],
};
