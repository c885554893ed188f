const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Without this, Expo replaces `fetch` with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Testing Library's own clean-up waits a turn first, in which the app's timers would render.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const ES_MODULES = 'supercluster|kdbush';
const [untransformed, ...neverTransformed] = transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/screens', '<rootDir>/test/device'],
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [
    '<rootDir>/test/screens/support/native-modules.ts',
    '<rootDir>/test/screens/support/fail-on-console-error.ts',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^(victory-[a-z-]+)/es$': '$1',
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$': `${require.resolve('lucide-react-native')}/../icons/$1.js`,
  },
  // The app's own code goes through the React Compiler, as it does in a bundle.
  transform: {
    'mobile/src/.+\\.tsx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES}|`),
    ...neverTransformed,
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};
