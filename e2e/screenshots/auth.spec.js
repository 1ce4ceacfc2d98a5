import {
  captureScreen,
  createEmailAddress,
  getSeededUser,
  readSignInCode,
  signInUser,
  test,
} from '../support';
import { blockPermission, createButtonSteps, pressButton } from '../support/controls';
import { createHiddenUser } from '../support/users';

function captureSignIn(steps) {
  return captureScreen({ user: null, path: '/', steps });
}

function captureOnboarding(steps) {
  return captureScreen({ user: signInUser, path: '/', steps });
}

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send me a code');
}

async function fillOnboarding(page, referralCode = getSeededUser('sipho').referralCode) {
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Lindqvist');
  await page.getByRole('textbox', { name: 'Referral code' }).fill(referralCode);
  await page.getByRole('radio', { name: 'Deckhand' }).click();
  await page.getByRole('radio', { name: 'Antibes' }).click();
}

test('welcome', captureSignIn());
test(
  'welcome-phone-error',
  captureSignIn(async (page) => {
    await page.getByRole('radio', { name: 'Phone' }).click();
    await page.getByRole('textbox', { name: 'Phone number' }).fill('06 39 98 12 34');
    await pressButton(page, 'Send me a code');
  }),
);
test(
  'welcome-unreachable',
  captureSignIn(async (page) => {
    await page.route('**/api/auth/codes', (route) => route.abort());
    await requestCode(page, 'maya.lindqvist@example.com');
  }),
);
test(
  'code-entry',
  captureSignIn(async (page) => {
    await requestCode(page, 'maya.lindqvist@example.com');
    await page.getByRole('textbox', { name: 'Six-digit code' }).fill('4827');
  }),
);
test(
  'code-entry-refused',
  captureSignIn(async (page) => {
    const email = createEmailAddress();
    const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
    await requestCode(page, email);
    await codeInput.waitFor();
    await codeInput.fill((await readSignInCode(email)) === '000000' ? '000001' : '000000');
  }),
);

test(
  'onboarding',
  captureOnboarding((page) => fillOnboarding(page)),
);
test('onboarding-errors', captureOnboarding(createButtonSteps('Continue')));
test(
  'onboarding-free-text-port',
  captureOnboarding(async (page) => {
    await blockPermission(page, 'location');
    await pressButton(page, 'Use my location');
    await page.getByRole('searchbox', { name: 'Search ports' }).fill('Lake Bled');
    await page.getByRole('radio', { name: 'Use “Lake Bled”' }).click();
  }),
);
test(
  'onboarding-terms',
  captureOnboarding(async (page) => {
    await fillOnboarding(page);
    await pressButton(page, 'Continue');
  }),
);
test(
  'onboarding-unknown-referral',
  captureOnboarding(async (page) => {
    await fillOnboarding(page, 'NOBODY-2222');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Agree and join');
  }),
);
test('onboarding-leave', captureOnboarding(createButtonSteps('Back')));
test(
  'onboarding-profile',
  captureScreen({ user: createHiddenUser, path: '/edit-profile?isOnboarding=true', states: false }),
);
