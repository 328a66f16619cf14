const path = require('node:path');

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  // watchPlugins is a global option, which Jest does not accept in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SOURCE_PATTERN];
  const babelTransform = [transformer, { ...options, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: { ...preset.transform, [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    // Like Metro, transforms every dependency, because many ship only ES modules.
    transformIgnorePatterns: ['/node_modules/(@babel|react|react-test-renderer)/'],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 2 };
