/** Returns a capture's `steps`, which click the first button with each of `names` in turn. */
export function createButtonSteps(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}
