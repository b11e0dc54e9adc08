const path = require('node:path');

/** Packages that ship ES modules or JSX, beyond those that the presets already transform. */
const UNCOMPILED_PACKAGES = '@gorhom|nativewind|@reduxjs|immer|react-redux';
const APP_DIRECTORY = path.join(__dirname, 'apps/app');
const DYNAMIC_IMPORT_PLUGIN = require.resolve('./test/native/support/dynamic-import-plugin.cjs');
const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const configFile = path.join(APP_DIRECTORY, 'babel.config.js');

  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    transform: {
      '/apps/app/.+\\.tsx$': [
        transformer,
        { ...babelOptions, configFile, plugins: [DYNAMIC_IMPORT_PLUGIN] },
      ],
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, configFile }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/support/empty-stylesheet.ts',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/native-mocks.ts'],
    fakeTimers: { enableGlobally: true },
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
