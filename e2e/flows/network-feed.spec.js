import { readFileSync } from 'node:fs';
import { createUser, expect, test } from '../support';
import { pressButton } from '../support/controls';
import { DOCUMENT_PATH } from '../support/credentials';
import { addPostPhoto, scrollToFeedItem } from '../support/feed';
import { createJob } from '../support/jobs';

function createCaptain() {
  return createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
}

async function publishEachKind(user) {
  const photoForm = new FormData();
  photoForm.append('file', new File([readFileSync(DOCUMENT_PATH)], 'photo.png', { type: 'image/png' }));
  await user.api.patch('/me/profile', { headline: 'Captain', bio: 'Motor yachts', experienceYears: 20 });
  await user.api.put('/me/photo', photoForm);
  await createJob(user, { title: 'Relief bosun' });
  await user.api.post('/photo-posts', photoForm);
  const community = await user.api.post('/communities', { name: 'Riviera Deck Crew' });
  await user.api.post('/posts', { text: 'Scrub across the grain. '.repeat(100), communityId: community.id });
}

test('a user connects, joins a community and sees each kind of feed item', async ({ openApp }) => {
  const [crew, captain] = await Promise.all([createUser(), createCaptain()]);
  await publishEachKind(captain);

  const captainPage = await openApp(captain, `/public-profile?userId=${crew.id}`);
  await pressButton(captainPage, 'Connect');
  const page = await openApp(crew);
  await pressButton(page, 'Browse communities');
  await pressButton(page, 'Join Riviera Deck Crew');
  await pressButton(page, 'Open menu');
  await page.getByText('1 request').click();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, 'Accept Tom Hale');
  await expect(captainPage.getByRole('button', { name: 'Connected' })).toBeVisible();
  await pressButton(page, 'Open menu');
  await page.getByRole('link', { name: 'Feed' }).click();

  const textPage = await scrollToFeedItem(page, crew, (item) => item.community);
  await pressButton(textPage, 'Read more');
  await pressButton(textPage, 'Show less');
  const photoPage = await scrollToFeedItem(page, crew, (item) => item.photoUrl);
  await expect(photoPage.getByRole('img', { name: 'Photo by Tom Hale' })).toBeInViewport();
  const badgePage = await scrollToFeedItem(page, crew, (item) => item.kind === 'badge');
  await expect(badgePage.getByRole('heading', { name: 'Shipshape' })).toBeInViewport();
  const jobPage = await scrollToFeedItem(page, crew, (item) => item.kind === 'job');
  await expect(jobPage.getByText('€162 after fee')).toBeInViewport();
});

test('a question with a photo in a new community is answered and then deleted', async ({ openApp }) => {
  const [crew, captain] = await Promise.all([createUser(), createCaptain()]);
  const page = await openApp(crew, '/communities');
  await page.getByRole('button', { name: 'Start a community' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('First Season');
  await pressButton(page, 'Create community');
  await pressButton(page, 'New post');
  await page.getByRole('textbox', { name: 'Your post' }).fill('What is this fitting called?');
  await addPostPhoto(page);
  await pressButton(page, 'Post');
  await expect(page.getByRole('button', { name: 'Photo by Maya Lindqvist' })).toBeVisible();

  const captainPage = await openApp(captain, '/communities');
  await captainPage.getByText('First Season').click();
  await pressButton(captainPage, 'Join community');
  await pressButton(captainPage, 'Like');
  await pressButton(captainPage, 'Comment');
  await captainPage.getByRole('textbox', { name: 'Add a comment' }).fill('A fairlead.');
  await pressButton(captainPage, 'Send comment');

  await pressButton(page, '1 comment');
  await expect(page.getByText('A fairlead.')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 like' })).toBeVisible();
  await pressButton(page.getByRole('article'), 'More actions');
  await pressButton(page, 'Delete post');
  await pressButton(page.getByRole('alertdialog'), 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a draft keeps its text and photo across a restart', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await pressButton(page, 'New post');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Back in Antibes');
  await addPostPhoto(page);

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue('Back in Antibes');
  await pressButton(page, 'Post');

  await expect(page.getByRole('article').first()).toContainText('Back in Antibes');
  await expect(page.getByRole('img', { name: 'Photo by Maya Lindqvist' })).toBeVisible();
});
