import { getServerDate } from './api';

/**
 * Publishes a five-day job in Antibes that starts in three days. `overrides` replace fields of the body.
 *
 * @param {import('./users').TestUser} employer
 */
export async function createJob(employer, overrides = {}) {
  return employer.api.post('/jobs', {
    title: 'Charter deckhand',
    type: 'temp',
    roleTags: ['deckhand'],
    location: { portCode: 'antibes' },
    startDate: await getServerDate(3),
    endDate: await getServerDate(7),
    rateMinor: 18000,
    currency: 'EUR',
    rateUnit: 'day',
    ...overrides,
  });
}

/** @param {import('./users').TestUser} crew */
export function createApplication(crew, job, note = '') {
  return crew.api.post(`/jobs/${job.id}/applications`, { note });
}

async function addTag(page, fieldLabel, tagLabel) {
  await page.getByRole('button', { name: `Add to ${fieldLabel}` }).click();
  const sheet = page.getByRole('dialog', { name: fieldLabel });
  await sheet.getByRole('searchbox').fill(tagLabel);
  await sheet.getByRole('checkbox', { name: tagLabel, exact: true }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
}

/**
 * Fills the required fields of the open Post job screen, for a temporary job that starts today.
 *
 * @param {import('@playwright/test').Page} page
 * @param {{title: string, role: string, license?: string, rate: string}} job `role` and `license` are labels.
 */
export async function fillJobForm(page, { title, role, license, rate }) {
  await page.getByRole('textbox', { name: 'Job title' }).fill(title);
  await page.getByRole('radio', { name: 'Temporary' }).click();
  await addTag(page, 'Roles', role);
  if (license) await addTag(page, 'Required licenses', license);
  await page.getByRole('button', { name: 'Start date' }).click();
  await page
    .getByRole('button', { name: /^\w+day \d+ \w+ \d{4}/, disabled: false })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Rate' }).fill(rate);
}
