export * from './factories';
export { createErrorResponse, createNetworkFailure } from './fakes/api';
export { pressButton } from './pressButton';
export { renderScreen } from './renderScreen';
