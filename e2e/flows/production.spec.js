import path from 'node:path';

import { createUser, expect, signInThroughScreens, test as baseTest } from '../support';
import {
  createAcceptedContract,
  getContractPath,
  getStatePill,
  getTransactionRow,
} from '../support/contracts';
import { APP_URL } from '../support/environment';
import { recordBankTransfer } from '../support/payments';
import ProductionDeployment from '../support/productionDeployment';

const test = baseTest.extend({
  deployment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, workerInfo) => {
      const deployment = new ProductionDeployment(path.resolve(workerInfo.config.configFile, '../..'));
      try {
        await deployment.installRelease();
        await deployment.startServers();
        await provide(deployment);
      } finally {
        await deployment.removeRelease();
      }
    },
    { timeout: 180_000 },
  ],
});

/** Puts the preview's files on the page's origin, so that its requests and socket go to the release. */
function servePreviewFiles(page) {
  return page.route(
    (url) => !url.pathname.startsWith('/api/'),
    async (route) => {
      const { pathname } = new URL(route.request().url());
      await route.fulfill({ response: await route.fetch({ url: `${APP_URL}${pathname}` }) });
    },
  );
}

test('a release funds a contract by a bank transfer that staff confirm', async ({
  deployment,
  openApp,
  openAdmin,
}) => {
  test.slow();
  const employer = await createUser({
    server: deployment,
    name: 'Tom Hale',
    role: 'captain',
    mode: 'employer',
  });
  const crew = await createUser({ server: deployment });
  const contract = await createAcceptedContract(employer, crew);
  expect((await fetch(`${deployment.serverUrl}/dev/codes?recipient=${crew.email}`)).status).toBe(404);

  const appPage = await openApp(null, '/', {
    baseURL: deployment.serverUrl,
    beforeLoad: servePreviewFiles,
    // Chromium asks before a page that Playwright supplied opens a socket to loopback.
    permissions: ['local-network-access'],
  });
  await signInThroughScreens(appPage, employer.email, deployment);
  await expect(appPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await appPage.goto(getContractPath(contract));
  await appPage.getByRole('button', { name: 'Fund escrow' }).click();
  await appPage.getByRole('button', { name: 'Pay €1,000.00' }).click();
  await expect(appPage.getByText('GB82 WEST 1234 5698 7654 32')).toBeVisible();

  await deployment.runPython(['-m', 'fairlead', 'create-staff', 'rosa@example.com', 'Rosa Whitlock']);
  const adminPage = await openAdmin(null, '/', { baseURL: deployment.serverUrl });
  await adminPage.getByLabel('Staff email').fill('rosa@example.com');
  await adminPage.keyboard.press('Enter');
  await adminPage.getByLabel('Six-digit code').fill(await deployment.readSignInCode('rosa@example.com'));
  await adminPage.keyboard.press('Enter');
  await adminPage.getByRole('link', { name: 'Payments' }).click();
  await recordBankTransfer(adminPage, '1000');

  await expect(getStatePill(appPage)).toContainText('Funded');
  await expect(getTransactionRow(appPage, 'Payment into escrow')).toContainText('Succeeded');
});
