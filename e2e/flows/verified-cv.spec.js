import { readFileSync } from 'node:fs';

import { createUser, expect, test } from '../support';
import { createCompletedContract, createParties } from '../support/contracts';
import { DOCUMENT_PATH } from '../support/credentials';

/** The preview saves the HTML that a phone would print. Returns a page that shows it. */
async function openSharedCv(openApp, crew) {
  const page = await openApp(crew, '/profile');
  await page.getByRole('button', { name: /Verified CV/ }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  const download = await downloadEvent;
  const cvPage = await page.context().newPage();
  await cvPage.setContent(readFileSync(await download.path(), 'utf8'));
  return cvPage;
}

async function countPdfPages(page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

function buildText(length) {
  return 'Washdown '.repeat(length).slice(0, length);
}

test('the CV shows the photo without the session token', async ({ openApp }) => {
  const crew = await createUser();
  const form = new FormData();
  form.append('file', new File([readFileSync(DOCUMENT_PATH)], 'photo.png'));
  await crew.api.put('/me/photo', form);

  const cvPage = await openSharedCv(openApp, crew);

  await expect(cvPage.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the CV of a very long profile has two pages', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const vessel = { name: buildText(120), role: 'deckhand', startYear: 2020, endYear: 2021 };
  await crew.api.patch('/me/profile', {
    name: buildText(120),
    headline: buildText(120),
    bio: buildText(4000),
    earlierVessels: Array(12).fill(vessel),
  });
  for (let index = 0; index < 8; index += 1) {
    const contract = await createCompletedContract(employer, crew, { title: buildText(120) });
    await employer.api.post(`/contracts/${contract.id}/reviews`, { stars: 5, text: buildText(500) });
    await crew.api.delete(`/contracts/${contract.id}/review-prompt`);
  }

  const cvPage = await openSharedCv(openApp, crew);

  expect(await countPdfPages(cvPage)).toBe(2);
});
