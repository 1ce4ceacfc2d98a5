const { projects } = require('../../jest.config');

module.exports = {
  ...projects[0],
  displayName: 'outbox',
  rootDir: '../..',
  fakeTimers: { enableGlobally: false },
  testMatch: ['<rootDir>/test/outbox/*.integration.js'],
  testTimeout: 240_000,
};
