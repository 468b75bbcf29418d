const { haste, ...preset } = require('@react-native/jest-preset/jest-preset');

const asPlatform = (platform, testMatch) => ({
  ...preset,
  displayName: platform,
  haste: { ...haste, defaultPlatform: platform },
  testMatch,
  // A draft that one test left waiting must not be written during the next.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  },
  setupFiles: [...preset.setupFiles, './tests/support/nativeLibraries.js'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  // These packages ship ES modules or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@reduxjs|react-redux|immer|redux|reselect|stemmer|d3-|internmap|p-limit|yocto-queue|csv-stringify))',
  ],
});

const onBothPlatforms = ['<rootDir>/tests/app/*.test.js'];

module.exports = {
  testTimeout: 60000,
  projects: [
    { displayName: 'hydraulics', testMatch: ['<rootDir>/tests/hydraulics/*.test.js'] },
    asPlatform('ios', [...onBothPlatforms, '<rootDir>/tests/{store,services}/*.test.js']),
    asPlatform('android', onBothPlatforms),
  ],
};
