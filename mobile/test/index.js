export * from './factories';
export { createErrorResponse, createNetworkFailure } from './fakes/api';
export { renderScreen } from './renderScreen';
