import { captureScreen, getSeededUser, test } from '../support';
import { createButtonSteps } from '../support/controls';
import { addPostPhoto } from '../support/feed';

const ITEM_MATCHERS = {
  'feed-portrait-photo': (item) => item.photoUrl && item.author.name === 'Sipho Maseko',
  'feed-job': (item) => item.kind === 'job' && item.organization?.photoUrl,
  'feed-job-illustration': (item) => item.kind === 'job' && !item.organization?.photoUrl,
  'feed-wide-photo': (item) => item.photoUrl && item.author.name === 'Freya Dunmore',
  'feed-badge': (item) => item.kind === 'badge',
  'feed-text': (item) => item.kind === 'post' && !item.photoUrl,
  'feed-long-text': (item) => item.text?.length > 300 && !item.photoUrl,
  'feed-long-caption': (item) => item.text?.length > 300 && item.photoUrl,
};

/** Serves only the matching items, so that the first one stays in view when a variant resizes the page. */
async function filterFeed(page, isMatch) {
  const feed = await getSeededUser('maya').api.get('/feed', { params: { limit: 50 } });
  const json = { ...feed, items: feed.items.filter(isMatch), nextCursor: null };
  await page.route(
    ({ pathname }) => pathname === '/api/feed',
    (route) => route.fulfill({ json }),
  );
}

async function getUncommentedPostPath(user) {
  const { items } = await user.api.get('/feed', { params: { limit: 50 } });
  return `/post?postId=${items.find((item) => item.commentCount === 0).id}`;
}

async function getPostPath(user) {
  const { items } = await user.api.get('/feed');
  return `/post?postId=${items.find((item) => item.photoUrl).id}`;
}

test('feed', captureScreen({ user: 'maya', path: '/feed' }));
for (const [name, isMatch] of Object.entries(ITEM_MATCHERS)) {
  test(
    name,
    captureScreen({
      user: 'maya',
      path: '/feed',
      states: false,
      beforeLoad: (page) => filterFeed(page, isMatch),
    }),
  );
}
test('post', captureScreen({ user: 'maya', path: getPostPath }));
test('post-no-comments', captureScreen({ user: 'maya', path: getUncommentedPostPath, states: false }));
test(
  'post-menu',
  captureScreen({ user: 'maya', path: getPostPath, steps: createButtonSteps('More actions') }),
);
test(
  'post-delete-dialog',
  captureScreen({
    user: 'sipho',
    path: getPostPath,
    steps: createButtonSteps('More actions', 'Delete post'),
  }),
);
test('new-post', captureScreen({ user: 'maya', path: '/new-post', states: false }));
test(
  'new-post-audience',
  captureScreen({ user: 'maya', path: '/new-post', steps: createButtonSteps(/^Who can see it/) }),
);
test('new-post-photo', captureScreen({ user: 'maya', path: '/new-post', steps: addPostPhoto }));
