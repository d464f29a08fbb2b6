const TRANSPILED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../test/native'],
    testMatch: ['**/*.native.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../test/native/mockNativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
    // Compiles components with the React Compiler, as Metro does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    clearMocks: true,
  })),
};
