import { createStaff, createUser, expect, resetServer, test } from '../support';
import { uploadCredential } from '../support/credentials';

let page;

test.beforeEach(async ({ openAdmin, page: printPage }) => {
  await resetServer();
  await printPage.setContent('<h1>First</h1><h1 style="break-before: page">Second</h1>');
  await uploadCredential(await createUser(), { type: 'stcw', content: await printPage.pdf() });
  page = await openAdmin(await createStaff(), '/credentials');
  await page.locator('canvas').waitFor();
});

test('staff turn to the last page of a PDF', async () => {
  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.locator('[data-page-number="2"] canvas')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('staff zoom into a PDF', async () => {
  const getPageWidth = () => page.locator('canvas').evaluate((canvas) => canvas.clientWidth);
  const fittedWidth = await getPageWidth();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(getPageWidth).toBeCloseTo(fittedWidth * 1.5, -1);
});

test('staff are warned that an STCW has no expiry date', async () => {
  await expect(page.getByText('This type normally expires.')).toBeVisible();
});
