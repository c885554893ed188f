const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Without this, Expo replaces `fetch` with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULES = 'supercluster|kdbush';
const [untransformed, ...neverTransformed] = transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/screens'],
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-modules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^(victory-[a-z-]+)/es$': '$1',
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$': `${require.resolve('lucide-react-native')}/../icons/$1.js`,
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
