import { DOCUMENT_PATH } from './credentials';

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses a button in `scope`, a page or a locator. `name` is its whole name or a pattern. */
export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Returns a capture's `steps`, which press the first button with each of `names` in turn. */
export function createButtonSteps(...names) {
  return async (page) => {
    for (const name of names) await getButton(page, name).first().click();
  };
}

/** Presses the button that opens a picker, and picks `file`: a path or `{name, mimeType, buffer}`. */
export async function chooseFile(page, buttonName, file = DOCUMENT_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Makes the preview's fake answer requests for the permission `name` with `blocked`. */
export function blockPermission(page, name) {
  return page.evaluate((key) => localStorage.setItem(key, 'blocked'), `preview.permission.${name}`);
}
