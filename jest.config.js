/** Packages that publish only ES modules or TypeScript for React Native. */
const UNTRANSPILED_PACKAGES = [
  '@maplibre',
  '@reduxjs',
  'd3-',
  'immer',
  'phosphor-react-native',
  'react-redux',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [packagesPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/test/screens'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/screens/support/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/resetPhone.ts'],
    // The preset's Babel pattern omits .mjs, which the d3 packages use.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagesPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      // The file that Metro resolves. The CommonJS build lacks some of its worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.(pmtiles|pbf)$': '<rootDir>/test/screens/nativeModules/assetModule.js',
    },
  };
}

module.exports = {
  // The first test of a run includes compiling the app.
  testTimeout: 180_000,
  // Each test file loads the whole app, and a worker keeps much of that memory.
  workerIdleMemoryLimit: '1.5GB',
  projects: ['ios', 'android'].map(createProject),
};
