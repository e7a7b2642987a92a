const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  '@exodus/bytes',
  'read-excel-file',
  'ensure-string',
  'd3-',
  'internmap',
  'p-timeout',
  'yoga-layout',
];
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];
const modulePathIgnorePatterns = ['<rootDir>/build/'];

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  // Expo's preset leaves `import()` to Metro.
  const transformer = ['babel-jest', { caller, plugins: ['dynamic-import-node'] }];
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

function createNativeProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.native.test.ts?(x)'],
    setupFiles: ['./test/support/textDecoderSetup.ts'],
    transform: { ...preset.transform, ...createBabelTransform(platform) },
    transformIgnorePatterns,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: './test/support/timeZoneEnvironment.js',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
      transform: createBabelTransform('ios'),
      transformIgnorePatterns,
      modulePathIgnorePatterns,
    },
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
};
