import { captureScreen, createEmailAddress, getSeededUser, signInThroughScreens, test } from '../support';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function fillOnboarding(page) {
  await signInThroughScreens(page, createEmailAddress());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Lindqvist');
  await page.getByRole('radio', { name: 'Deckhand' }).click();
  await page.getByRole('radio', { name: 'Antibes' }).click();
}

function getPublicProfilePath() {
  return `/public-profile?userId=${getSeededUser('sipho').id}`;
}

test('welcome', captureScreen({ user: null, path: '/' }));

test(
  'code-entry',
  captureScreen({
    user: null,
    path: '/',
    async steps(page) {
      await page.getByRole('textbox', { name: 'Email address' }).fill('maya.lindqvist@example.com');
      await pressButton(page, 'Send me a code');
      await page.getByRole('textbox', { name: 'Six-digit code' }).fill('4827');
    },
  }),
);

test('onboarding', captureScreen({ user: null, path: '/', steps: fillOnboarding }));
test(
  'onboarding-profile',
  captureScreen({ user: 'ben', path: '/edit-profile?isOnboarding=true', states: false }),
);
test('profile', captureScreen({ user: 'maya', path: '/profile' }));
test('public-profile', captureScreen({ user: 'tom', path: getPublicProfilePath }));
test('edit-profile', captureScreen({ user: 'maya', path: '/edit-profile', states: false }));
test(
  'role-picker',
  captureScreen({ user: 'maya', path: '/edit-profile', steps: (page) => pressButton(page, 'Add to Roles') }),
);
test(
  'port-picker',
  captureScreen({ user: 'maya', path: '/edit-profile', steps: (page) => pressButton(page, 'Home port') }),
);
test(
  'earlier-vessel',
  captureScreen({ user: 'maya', path: '/edit-profile', steps: (page) => pressButton(page, /^M\/Y Solvind/) }),
);
test('availability', captureScreen({ user: 'maya', path: '/edit-profile?tab=availability' }));
test('credentials', captureScreen({ user: 'maya', path: '/edit-profile?tab=credentials' }));

test(
  'credential-document',
  captureScreen({
    user: 'maya',
    path: '/edit-profile?tab=credentials',
    async steps(page) {
      await pressButton(page, /^Passport/);
      await pressButton(page, 'View document');
    },
  }),
);

test(
  'upload-credential',
  captureScreen({ user: 'maya', path: '/upload-credential?type=eng1', states: false }),
);
test(
  'date-picker',
  captureScreen({
    user: 'maya',
    path: '/upload-credential',
    steps: (page) => pressButton(page, 'Expiry date'),
  }),
);
test(
  'document-camera',
  captureScreen({
    user: 'maya',
    path: '/upload-credential',
    steps: (page) => pressButton(page, 'Take a photo'),
  }),
);
