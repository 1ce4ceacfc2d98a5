import { test as setup } from '@playwright/test';
import { resetServer } from '../support';
import { saveSeededSessions } from '../support/seededSessions';

setup('seed the server', async () => {
  await resetServer({ seed: true });
  await saveSeededSessions();
});
