const { projects, testTimeout } = require('../jest.config');

/** The tests that need PostgreSQL. They share one throwaway schema, so they run one at a time. */
module.exports = {
  ...projects.find((project) => project.displayName === 'plain'),
  displayName: 'postgres',
  rootDir: '..',
  testMatch: ['<rootDir>/**/*.postgres.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globalSetup: '<rootDir>/server/test/setUpPostgres.ts',
  globalTeardown: '<rootDir>/server/test/tearDownPostgres.ts',
  maxWorkers: 1,
  testTimeout,
};
