const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@fortawesome/react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'culori',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  // The first test of a file also pays for transforming the modules that load lazily.
  testTimeout: 120000,
  transform: {'^.+\\.svg$': '<rootDir>/dev/testing/svgTransformer.js'},
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
