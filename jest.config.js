/** Dependencies that are published as ES modules only, which Jest has to transform. */
const ES_MODULE_PACKAGES = ['postgrator', 'cookie', 'nanoid'];
const SOURCE_PATTERN = '\\.[jt]sx?$';

const sharedOptions = {
  roots: ['<rootDir>/test', '<rootDir>/e2e'],
  globalSetup: '<rootDir>/test/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/jest/globalTeardown.ts',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contracts/(.*)$': '<rootDir>/contracts/$1',
  },
};

function createNodeProject(displayName, testDirectory, options) {
  const presets = [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    '@babel/preset-typescript',
  ];
  return {
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.ts`],
    transform: { [SOURCE_PATTERN]: ['babel-jest', { configFile: false, presets }] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`],
    ...options,
  };
}

function createScreenProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { caller } = preset.transform[SOURCE_PATTERN][1];
  const [dependencyPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  const transformedPackages = ['@shopify/flash-list', '@gorhom', ...ES_MODULE_PACKAGES];
  return {
    ...preset,
    ...sharedOptions,
    displayName: `screens-${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedOptions.moduleNameMapper },
    transform: {
      // The app's own code passes through React Compiler, as it does in the phone bundles.
      [`^(?!.*node_modules).*[\\\\/](app|src)[\\\\/].*${SOURCE_PATTERN}`]: [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      dependencyPattern.replace('(?!(', `(?!(${transformedPackages.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setupScreens.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    createNodeProject('unit', 'test/unit'),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('browser', 'e2e', {
      setupFilesAfterEnv: ['<rootDir>/e2e/support/setupBrowser.ts'],
    }),
    createNodeProject('server', 'test/server'),
  ],
};
