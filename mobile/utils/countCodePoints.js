/** Returns the length of `text` as the server counts it. `String.length` counts an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
