import { createUser, expect, signInThroughScreens, test } from '../support';
import { sendChatMessage } from '../support/chat';
import { createFundedContract } from '../support/contracts';
import { createJob } from '../support/jobs';

const OUTAGES = {
  'no network': (route) => route.abort('internetdisconnected'),
  'a 503 response': (route) => route.fulfill({ status: 503, body: 'Service Unavailable' }),
  'a captive portal': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Marina Wi-Fi</h1>' }),
};

/** Cuts the API and the socket but not the bundle, which a phone has locally. Returns the function that ends it. */
async function startOutage(page, handleRequest = OUTAGES['no network']) {
  let isActive = true;
  await page.route('**/api/**', (route) => (isActive ? handleRequest(route) : route.continue()));
  await page.routeWebSocket(/socket\.io/, (socket) => (isActive ? socket.close() : socket.connectToServer()));
  return () => {
    isActive = false;
  };
}

async function expectVisibleText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

for (const [name, handleRequest] of Object.entries(OUTAGES)) {
  test(`a cold start with ${name} opens signed in, with the offline banner`, async ({ openApp }) => {
    const page = await openApp(await createUser({ name: 'Maya Lindqvist' }), '/profile');
    await expectVisibleText(page, 'Maya Lindqvist');

    await startOutage(page, handleRequest);
    await page.reload();

    await expectVisibleText(page, /You.re offline/);
    await expectVisibleText(page, 'Maya Lindqvist');
  });
}

test('screens that were loaded before open from the cache', async ({ openApp }) => {
  const crew = await createUser();
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  await createJob(employer, { title: 'Relief bosun' });
  const contract = await createFundedContract(employer, crew, { title: 'Yard period deckhand' });
  await crew.api.post('/posts', { text: 'Back in Antibes' });
  const expectedTextByPath = Object.entries({
    '/feed': 'Back in Antibes',
    '/jobs': 'Relief bosun',
    '/messages': 'Tom Hale',
    [`/public-profile?userId=${employer.id}`]: 'Tom Hale',
    [`/contract-detail?contractId=${contract.id}`]: 'Yard period deckhand',
  });
  const page = await openApp(crew);

  async function visitScreens() {
    for (const [path, expectedText] of expectedTextByPath) {
      await page.goto(path);
      await expectVisibleText(page, expectedText);
    }
  }

  await visitScreens();
  await startOutage(page);
  await visitScreens();
});

test('uncached content says so, and loads when the connection returns', async ({ openApp }) => {
  const page = await openApp(await createUser({ name: 'Maya Lindqvist' }), '/profile');
  await expectVisibleText(page, 'Maya Lindqvist');
  const endOutage = await startOutage(page);

  await page.goto('/devices');
  await expectVisibleText(page, 'Not saved on this phone');

  endOutage();
  await expectVisibleText(page, 'This device');
});

test('the next user of the phone neither sees nor sends a queued message', async ({ openApp }) => {
  const [sender, recipient, nextUser] = await Promise.all([createUser(), createUser(), createUser()]);
  const page = await openApp(sender, `/chat?userId=${recipient.id}`);
  await expectVisibleText(page, 'Say hello');
  const endOutage = await startOutage(page);
  await page.reload();
  await sendChatMessage(page, 'Private note');
  await expectVisibleText(page, 'Queued');

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expectVisibleText(page, 'Send me a code');
  endOutage();
  await signInThroughScreens(page, nextUser.email);
  await page.getByRole('tab', { name: 'Messages' }).click();

  await expectVisibleText(page, 'No messages yet');
  const storedText = JSON.stringify(await page.context().storageState());
  expect(storedText).not.toContain('Private note');
  expect(storedText).not.toContain(sender.email);
  expect((await recipient.api.get('/conversations')).items).toEqual([]);
});
