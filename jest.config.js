const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(modules|dev)/(.*)$': '<rootDir>/$1/$2',
  '^@test/(.*)$': '<rootDir>/test/support/$1',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};
const roots = ['src', 'modules', 'plugins', 'dev', 'test'].map((name) => `<rootDir>/${name}`);

/** Renders the real routes, compiled with React Compiler as the release bundle is. */
function createPlatformProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.js'],
    transform: {
      '^(?!.*node_modules).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.m?[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|@exodus|standard-navigation))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The default is one fewer than the cores, which leaves a two-core machine half idle.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!(@exodus|expo/virtual))'],
    },
    createPlatformProject('ios', ['**/*.test.tsx']),
    createPlatformProject('android', ['**/test/acceptance/*.test.tsx', '**/*.device.test.tsx']),
  ],
};
