import { createUser, expect, test } from '../support';
import { createAcceptedContract, createOffer, createParties, getContractPath } from '../support/contracts';

/** Returns an array that collects the POST requests of `page` whose URL ends with `pathSuffix`. */
function recordPosts(page, pathSuffix) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(pathSuffix)) requests.push(request);
  });
  return requests;
}

test('a double tap on Fund escrow does not confirm the payment', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const page = await openApp(employer, getContractPath(await createAcceptedContract(employer, crew)));
  const requests = recordPosts(page, '/fund');

  await page.getByRole('button', { name: 'Fund escrow' }).dblclick();

  await page.getByRole('button', { name: 'Pay €1,000.00' }).click({ trial: true });
  expect(requests).toHaveLength(0);
});

test('a double tap on Accept sends one request', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const page = await openApp(crew, getContractPath(await createOffer(employer, crew)));
  const requests = recordPosts(page, '/accept');

  await page.getByRole('button', { name: 'Accept' }).dblclick();

  await page.getByRole('button', { name: 'Later' }).click();
  expect(requests).toHaveLength(1);
});

test('a double tap on Send for review uploads one credential', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/upload-credential?type=passport');
  const requests = recordPosts(page, '/credentials');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();

  await page.getByRole('button', { name: 'Send for review' }).dblclick();

  await expect(page.getByText('Sent for review.')).toBeVisible();
  expect(requests).toHaveLength(1);
});
