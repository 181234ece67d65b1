const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@lobehub',
  '@expo',
  'expo',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.[jt]s?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/setupJest.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/helpers/emptyModule.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 180_000,
};
