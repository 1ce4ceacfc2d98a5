import { DEV_SERVER } from './api';

/** Signs in from the Welcome screen of a page opened with `openApp(null)`. */
export async function signInThroughScreens(page, email, server = DEV_SERVER) {
  await page.getByRole('textbox', { name: /email/i }).fill(email);
  await page.getByRole('button', { name: /send.*code/i }).click();
  const codeInput = page.getByRole('textbox', { name: /code/i });
  await codeInput.waitFor();
  await codeInput.fill(await server.readSignInCode(email));
}
