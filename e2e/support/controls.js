import { DOCUMENT_PATH } from './credentials';

export function pressButton(scope, name) {
  return scope.getByRole('button', { name }).click();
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
