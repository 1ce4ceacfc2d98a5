import { captureScreen, signInUser, test } from '../support';
import { createButtonSteps, pressButton } from '../support/controls';
import { createHiddenUser } from '../support/users';

async function createUserWithTwoDevices() {
  const { email } = await createHiddenUser();
  return signInUser(email);
}

async function requestPhoneCode(page) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+33639981299');
  await pressButton(page, 'Send code');
  await page.getByRole('button', { name: 'Verify' }).waitFor();
}

test('settings', captureScreen({ user: 'maya', path: '/settings' }));
test(
  'settings-support',
  captureScreen({
    user: 'maya',
    path: '/settings',
    steps: (page) => page.getByText(/^Fairlead \d/).scrollIntoViewIfNeeded(),
  }),
);
test(
  'settings-address',
  captureScreen({ user: 'maya', path: '/sign-in-address?channel=email', states: false }),
);
test(
  'settings-address-code',
  captureScreen({ user: 'maya', path: '/sign-in-address?channel=phone', steps: requestPhoneCode }),
);
test(
  'sign-out-dialog',
  captureScreen({
    user: 'maya',
    path: '/settings',
    steps: createButtonSteps('Sign out'),
  }),
);
test('settings-devices', captureScreen({ user: createUserWithTwoDevices, path: '/devices' }));
test(
  'settings-help',
  captureScreen({
    user: 'maya',
    path: '/help',
    steps: (page) => page.getByText('When do I get paid?').click(),
  }),
);
test('settings-delete-account', captureScreen({ user: 'maya', path: '/delete-account' }));
test(
  'delete-account-dialog',
  captureScreen({
    user: createHiddenUser,
    path: '/delete-account',
    steps: createButtonSteps('Delete my account'),
  }),
);
