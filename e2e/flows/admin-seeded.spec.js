import AxeBuilder from '@axe-core/playwright';
import { createStaff, expect, test } from '../support';

const SECTION_PATHS = [
  '/credentials',
  '/disputes',
  '/reports',
  '/payments',
  '/dashboard',
  '/users',
  '/audit-log',
];

test.use({ isSeeded: true });

async function listViolations(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test('the sign-in page has no axe violations', async ({ openAdmin }) => {
  expect(await listViolations(await openAdmin(null))).toEqual([]);
});

for (const path of SECTION_PATHS) {
  test(`${path} has no axe violations`, async ({ openAdmin }) => {
    expect(await listViolations(await openAdmin(await createStaff(), path))).toEqual([]);
  });
}

test('a PDF credential is rendered in the queue', async ({ openAdmin }) => {
  const staff = await createStaff();
  const { items } = await staff.api.get('/admin/credentials');
  const pdfIndex = items.findIndex((credential) => credential.contentType === 'application/pdf');
  const page = await openAdmin(staff, '/credentials');

  await page.getByRole('list', { name: 'Credentials' }).getByRole('button').nth(pdfIndex).click();

  await expect(page.getByRole('figure').locator('canvas')).toBeVisible();
});
