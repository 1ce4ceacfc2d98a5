import { advanceClock, createUser, expect, test } from '../support';

/** Opens the app as `user` until its heartbeat has reached the server. */
async function sendHeartbeat(openApp, user) {
  const page = await openApp(user, '/jobs');
  await expect.poll(async () => (await user.api.get(`/profiles/${user.id}`)).online).toBe(true);
  await page.close();
}

test('Online now leaves out a user who was last seen 10 minutes ago', async ({ openApp }) => {
  const employer = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  await sendHeartbeat(openApp, await createUser({ name: 'Ben Tolhurst' }));
  await advanceClock({ minutes: 10 });
  await sendHeartbeat(openApp, await createUser({ name: 'Amara Okoye' }));
  const page = await openApp(employer, '/crew');
  await expect(page.getByText('Ben Tolhurst')).toBeVisible();

  await page.getByRole('switch', { name: 'Online now' }).click();

  await expect(page.getByRole('button', { name: /Level 1/ })).toHaveText([/Amara Okoye/]);
  await expect(page.getByText('1 ready for daywork')).toBeVisible();
});
