import { createUser, expect, getServerDate, test } from '../support';
import { createJob } from '../support/jobs';

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test(`a job that starts on March 10 shows March 10 in ${timezoneId}`, async ({ openApp }) => {
    const nextYear = Number((await getServerDate()).slice(0, 4)) + 1;
    const date = `${nextYear}-03-10`;
    const job = await createJob(await createUser(), { startDate: date, endDate: date });

    const page = await openApp(await createUser(), `/job-detail?jobId=${job.id}`, { timezoneId });

    await expect(page.getByText(new RegExp(`^\\w{3} 10 Mar ${nextYear}$`))).toBeVisible();
  });
}
