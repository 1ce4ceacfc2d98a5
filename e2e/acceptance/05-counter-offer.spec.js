import { expect, test } from '../support';
import { createParties, getOfferCard } from '../support/contracts';
import { createJob } from '../support/jobs';

test('a counter-offer disables version 1, and version 2 can be accepted', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  await createJob(employer);
  const employerPage = await openApp(employer, `/chat?userId=${crew.id}`);
  const crewPage = await openApp(crew, `/chat?userId=${employer.id}`);

  await employerPage.getByRole('button', { name: 'Offer', exact: true }).click();
  await employerPage.getByRole('button', { name: 'Send offer' }).click();
  await getOfferCard(crewPage, 1).getByRole('button', { name: 'Counter' }).click();
  await crewPage.getByRole('textbox', { name: 'Day rate' }).fill('200');
  await crewPage.getByRole('button', { name: 'Send counter-offer' }).click();

  await expect(getOfferCard(crewPage, 1).getByRole('button', { name: 'Accept' })).toBeDisabled();
  await expect(getOfferCard(employerPage, 1).getByRole('button', { name: 'Accept' })).toBeDisabled();
  await expect(getOfferCard(employerPage, 2)).toContainText('€1,000');

  await getOfferCard(employerPage, 2).getByRole('button', { name: 'Accept' }).click();

  await expect(getOfferCard(crewPage, 2)).toContainText('Accepted');
});
