const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs',
];

function createProject(platform) {
  // jest-expo's platform presets set no Babel preset, and React Native ships Flow syntax.
  const babel = [
    'babel-jest',
    {
      presets: [require.resolve('expo/internal/babel-preset')],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/tests/support/setup.js',
    ],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
