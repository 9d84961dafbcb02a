/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  '@exodus',
  'boolbase',
  'clipper2-ts',
  'css-select',
  'css-tree',
  'css-what',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'exifreader',
  'fontkit',
  'image-meta',
  'jose',
  'nth-check',
  'restructure',
  'unicode-properties',
  'unicode-trie',
  'brotli',
  'dfa',
];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@dr.pogodin',
  '@notifee',
];

function createIgnorePatterns(packageNames) {
  return [`node_modules/(?!.*(${packageNames.join('|')}))`];
}

function createNodeProject(displayName, directories, options) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map(
      name => `<rootDir>/__tests__/${name}/**/*.test.ts`,
    ),
    transform: {
      '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
    },
    transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
    ...options,
  };
}

module.exports = {
  testTimeout: 120000,
  maxWorkers: 2,
  projects: [
    createNodeProject('core', [
      'catalog',
      'dev',
      'engine',
      'laser',
      'localization',
      'schemas',
      'services',
      'store',
    ]),
    createNodeProject('server', ['server']),
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [
        '<rootDir>/__tests__/{components,hooks,native,screens}/**/*.test.{ts,tsx}',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpReactNative.ts'],
      // The preset's own pattern leaves out .mjs.
      transform: { '\\.mjs$': 'babel-jest' },
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      transformIgnorePatterns: createIgnorePatterns([
        ...ESM_PACKAGES,
        ...NATIVE_PACKAGES,
      ]),
    },
    createNodeProject('e2e', ['e2e'], {
      globalSetup: '<rootDir>/__tests__/e2e/support/startServers.ts',
      globalTeardown: '<rootDir>/__tests__/e2e/support/stopServers.ts',
    }),
  ],
};
