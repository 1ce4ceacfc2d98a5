import { captureScreen, test } from '../support';
import { scrollToFeedItem } from '../support/feed';

const ITEM_MATCHERS = {
  'feed-job': (item) => item.kind === 'job' && item.organization?.photoUrl,
  'feed-job-illustration': (item) => item.kind === 'job' && !item.organization?.photoUrl,
  'feed-badge': (item) => item.kind === 'badge',
  'feed-text': (item) => item.kind === 'post' && !item.photoUrl,
  'feed-long-text': (item) => item.text?.length > 300 && !item.photoUrl,
  'feed-long-caption': (item) => item.text?.length > 300 && item.photoUrl,
};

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
      steps: (page, user) => scrollToFeedItem(page, user, isMatch),
    }),
  );
}
test('post', captureScreen({ user: 'maya', path: getPostPath, states: false }));
test('new-post', captureScreen({ user: 'maya', path: '/new-post' }));
