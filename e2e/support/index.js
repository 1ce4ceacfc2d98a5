export { expect } from '@playwright/test';
export { advanceClock, getServerDate, readSignInCode, resetServer, runScheduler, setEscrowMode } from './api';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { getSeededUser } from './seededSessions';
export { signInThroughScreens } from './signInThroughScreens';
export { createEmailAddress, createStaff, createUser, registerStaff, signInUser } from './users';
