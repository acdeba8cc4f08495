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

// Only these tests reach code that differs by platform, so the others run once, as iOS.
const TEST_PATTERNS = {
  ios: ['**/*.test.ts?(x)'],
  android: ['App.test.tsx', '{kit,release,services}/*.test.ts?(x)'],
};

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
    testMatch: TEST_PATTERNS[platform].map((pattern) => `<rootDir>/tests/${pattern}`),
    // A Wednesday morning, so that no test with fake timers depends on when it runs.
    fakeTimers: { now: Date.parse('2026-03-04T13:00:00Z') },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.js'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // On a cold cache, a file's first render transforms the modules that React Native loads lazily.
  testTimeout: 300_000,
};
