// Each test puts one defect on the Welcome screen, to prove that the audit of the captures would report it.
import { expect, test as baseTest } from '../support';
import { auditPage } from '../support/auditPage';
import { emulatePhone, REGULAR_PHONE } from '../support/emulatePhone';

const BUTTON_LABEL = 'Send me a code';

const test = baseTest.extend({
  welcomePage: async ({ openScreen }, provide) => {
    const page = await openScreen(null, '/', {
      beforeLoad: (newPage) => emulatePhone(newPage, REGULAR_PHONE),
    });
    await page.getByText(BUTTON_LABEL).waitFor();
    await provide(page);
  },
});

function setStyle(locator, style) {
  return locator.evaluate((element, values) => void Object.assign(element.style, values), style);
}

async function expectDefect(page, expectedKind) {
  expect(await auditPage(page, REGULAR_PHONE)).toContainEqual(expect.stringContaining(expectedKind));
}

test('the audit passes an unchanged screen', async ({ welcomePage }) => {
  expect(await auditPage(welcomePage, REGULAR_PHONE)).toEqual([]);
});

for (const [expectedKind, text] of [
  ['translation key', 'jobs.empty.title'],
  ['translation key', 'Hello {{name}}'],
  ['snake_case code', 'in_progress'],
  ['ISO date', 'Starts 2027-03-10'],
  ['missing value', 'NaN km'],
  ['missing value', 'From undefined'],
]) {
  test(`the audit reports the text "${text}"`, async ({ welcomePage }) => {
    await welcomePage
      .getByText(BUTTON_LABEL)
      .evaluate((element, value) => element.replaceChildren(value), text);

    await expectDefect(welcomePage, expectedKind);
  });
}

for (const [expectedKind, style] of [
  ['overflowing text', { whiteSpace: 'nowrap', letterSpacing: '30px' }],
  ['split word', { width: '20px' }],
  ['low contrast', { color: '#3399CC' }],
]) {
  test(`the audit reports a label with the defect "${expectedKind}"`, async ({ welcomePage }) => {
    await setStyle(welcomePage.getByText(BUTTON_LABEL), style);

    await expectDefect(welcomePage, expectedKind);
  });
}

for (const [expectedKind, style] of [
  ['small target', { minHeight: '0', height: '30px', padding: '0' }],
  ['outside the safe area', { position: 'fixed', bottom: '0' }],
]) {
  test(`the audit reports a button with the defect "${expectedKind}"`, async ({ welcomePage }) => {
    const button = welcomePage.getByRole('button', { name: BUTTON_LABEL });
    // Outside its scroll view, the button cannot be scrolled into the safe area.
    await button.evaluate((element) => document.getElementById('root').append(element));
    await setStyle(button, style);

    await expectDefect(welcomePage, expectedKind);
  });
}

test('the audit reports a button without a name', async ({ welcomePage }) => {
  await welcomePage.getByRole('button', { name: BUTTON_LABEL }).evaluate((element) => {
    element.removeAttribute('aria-label');
    element.replaceChildren();
  });

  await expectDefect(welcomePage, 'axe button-name');
});

test('the audit reports a page that scrolls horizontally', async ({ welcomePage }) => {
  await setStyle(welcomePage.locator('body'), { width: '500px' });

  await expectDefect(welcomePage, 'page overflow');
});
