import { format, parseISO } from 'date-fns';

import { expect, getServerDate, signInThroughScreens, test } from '../support';
import { sendChatMessage } from '../support/chat';
import {
  createParties,
  EXAMPLE_IBAN,
  getOfferCard,
  getStatePill,
  getTransactionRow,
} from '../support/contracts';
import { pressButton } from '../support/controls';
import { fillJobForm } from '../support/jobs';

const JOB_TITLE = 'Charter deckhand';

async function getTodayLabel() {
  return format(parseISO(await getServerDate()), 'EEEE d MMMM yyyy');
}

test('an employer hires a crew member, who is paid 90% of the agreed amount', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const employerPage = await openApp(null);
  const crewPage = await openApp(null);

  await test.step('the employer signs in and posts a job', async () => {
    await signInThroughScreens(employerPage, employer.email);
    await employerPage.getByRole('tab', { name: 'Jobs' }).click();
    await employerPage.getByRole('button', { name: 'Post a job' }).last().click();
    await fillJobForm(employerPage, { title: JOB_TITLE, role: 'Deckhand', rate: '180' });
    await pressButton(employerPage, 'Publish');
    await expect(employerPage.getByRole('heading', { name: JOB_TITLE })).toBeVisible();
  });

  await test.step('the crew member signs in, finds the job and applies', async () => {
    await signInThroughScreens(crewPage, crew.email);
    await crewPage.getByRole('tab', { name: 'Jobs' }).click();
    await crewPage.getByRole('button', { name: JOB_TITLE }).first().click();
    await pressButton(crewPage, 'Apply');
    await pressButton(crewPage, 'Send application');
    await expect(crewPage.getByText('Application sent.')).toBeVisible();
    await pressButton(crewPage, 'Message');
  });

  await test.step('the employer sends an offer in the chat', async () => {
    await employerPage.getByRole('button', { name: /applicant/i }).click();
    await pressButton(employerPage, 'Message');
    await sendChatMessage(employerPage, 'Can you start today?');
    await pressButton(employerPage, 'Offer');
    await employerPage.getByRole('button', { name: 'End date' }).click();
    await employerPage.getByRole('button', { name: await getTodayLabel() }).click();
    await expect(employerPage.getByText(/Maya receives\s*€162/)).toBeVisible();
    await pressButton(employerPage, 'Send offer');
  });

  await test.step('the crew member counters', async () => {
    await pressButton(getOfferCard(crewPage, 1), 'Counter');
    await crewPage.getByRole('textbox', { name: 'Day rate' }).fill('200');
    await pressButton(crewPage, 'Send counter-offer');
  });

  await test.step('the employer accepts and funds escrow', async () => {
    await pressButton(getOfferCard(employerPage, 2), 'Accept');
    await pressButton(employerPage, 'Review and fund');
    await pressButton(employerPage, 'Pay €200.00');
    await expect(getStatePill(employerPage)).toContainText('In progress');
  });

  await test.step('the crew member adds bank details and marks the work done', async () => {
    await pressButton(getOfferCard(crewPage, 2), 'View contract');
    await crewPage.getByRole('button', { name: 'Add bank details' }).click();
    await crewPage.getByRole('textbox', { name: 'IBAN' }).fill(EXAMPLE_IBAN);
    await pressButton(crewPage, 'Save account');
    await pressButton(crewPage, 'Mark done');
    await pressButton(crewPage.getByRole('alertdialog'), 'Mark done');
  });

  await test.step('the employer confirms', async () => {
    await pressButton(employerPage, 'Confirm complete');
    await pressButton(employerPage, 'Release €180');
    await pressButton(employerPage, 'Not now');
    await expect(getTransactionRow(employerPage, 'Platform fee')).toContainText('€20.00');
  });

  await test.step('the wallet of the crew member shows the payout', async () => {
    await pressButton(crewPage, 'Not now');
    for (const expectedPath of ['/chat', '/job-detail', '/jobs']) {
      await pressButton(crewPage, 'Back');
      await expect(crewPage).toHaveURL((url) => url.pathname === expectedPath);
    }
    await pressButton(crewPage, 'Open menu');
    await crewPage.getByRole('link', { name: 'Wallet' }).click();
    await expect(crewPage.getByText(/Paid out\s*€180\s*1 completed job/)).toBeVisible();
    await expect(crewPage.getByRole('button', { name: JOB_TITLE })).toContainText('+€180.00');
  });
});
