const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  'd3-array',
  'internmap',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@content/(.*)$': '<rootDir>/content/$1',
    // Metro resolves this entry to its source. The compiled copy has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.js'],
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.jsx'],
  };
}

// A *.test.js file is pure logic and runs once. A *.test.jsx file renders, once per platform.
export default {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: { '\\.m?js$': 'babel-jest' },
      setupFiles: ['<rootDir>/test/setupPropertyTests.js'],
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
