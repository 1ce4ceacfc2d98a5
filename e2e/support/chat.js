/** Sends `text` from the Chat screen that `page` shows. */
export async function sendChatMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}
