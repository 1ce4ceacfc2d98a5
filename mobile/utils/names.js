/** Splits `name` into words, without a leading title such as "Capt.". */
function splitName(name) {
  return name
    .trim()
    .replace(/^\S{2,}\.\s+/, '')
    .split(/\s+/);
}

export function getFirstName(name) {
  return splitName(name)[0];
}

/** Returns the initials of the first and last words of `name`. */
export function getInitials(name) {
  const words = splitName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
