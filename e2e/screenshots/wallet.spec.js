import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

test('wallet', captureScreen({ user: 'maya', path: '/wallet' }));
test('wallet-employer', captureScreen({ user: 'tom', path: '/wallet', states: false }));
test('wallet-no-account', captureScreen({ user: 'ben', path: '/wallet', states: false }));
test('wallet-entries', captureScreen({ user: 'maya', path: '/wallet-entries' }));
test(
  'wallet-transactions',
  captureScreen({ user: 'kiri', path: '/wallet', steps: createButtonSteps(/Hull inspection/) }),
);
test(
  'wallet-returned',
  captureScreen({ user: 'sean', path: '/wallet', steps: createButtonSteps(/Generator service/) }),
);
test(
  'wallet-currencies',
  captureScreen({ user: 'maya', path: '/wallet', steps: createButtonSteps(/^Currency/) }),
);
test(
  'wallet-statement',
  captureScreen({ user: 'maya', path: '/wallet', steps: createButtonSteps(/^Statement/) }),
);
test('payout-account', captureScreen({ user: 'ben', path: '/payout-account' }));
test(
  'payout-account-errors',
  captureScreen({
    user: 'ben',
    path: '/payout-account',
    steps: async (page) => {
      await page.getByRole('radio', { name: 'Account number' }).click();
      await page.getByRole('button', { name: 'Save account' }).click();
    },
  }),
);
test('payout-account-saved', captureScreen({ user: 'maya', path: '/payout-account', states: false }));
test(
  'payout-account-code',
  captureScreen({
    user: 'maya',
    path: '/payout-account',
    steps: async (page) => {
      await page.getByRole('textbox', { name: 'IBAN' }).fill('FR1420041010050500013M02606');
      await page.getByRole('button', { name: 'Save account' }).click();
      await page.getByRole('dialog').waitFor();
    },
  }),
);
