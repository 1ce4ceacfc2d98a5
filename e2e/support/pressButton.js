/** Returns a capture step that presses the button `name` in a page or a locator. */
export function pressButton(name) {
  return (container) => container.getByRole('button', { name }).click();
}
