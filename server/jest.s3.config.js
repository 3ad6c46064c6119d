const [nodeProject] = require('../jest.config').projects;

// This test needs an S3-compatible store, so its file name keeps it out of `npm test`.
module.exports = {
  ...nodeProject,
  rootDir: '..',
  testMatch: ['<rootDir>/server/src/**/*.integration.ts'],
  testTimeout: 60_000,
};
