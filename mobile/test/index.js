export * from './factories';
export { createErrorResponse, createNetworkFailure, createResponse, installFakeApi } from './fakes/api';
export { createFakeSocketServer } from './fakes/socket';
export { renderScreen } from './renderScreen';
