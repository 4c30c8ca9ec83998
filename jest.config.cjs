// Runs tests/native twice: as the iOS app and as the Android app.

// These ship as ES modules only.
const ALSO_TRANSFORMED = 'gifted-charts-core|color|uuid';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/native/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transformIgnorePatterns: [packages.replace('(?!(', `$&${ALSO_TRANSFORMED}|`), ...others],
    // Jest has no XMLHttpRequest, so calls reach the server through Node.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    // Loaded under fake timers, TZDate would ignore its zone.
    setupFiles: [...preset.setupFiles, '@date-fns/tz'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/native-modules.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
