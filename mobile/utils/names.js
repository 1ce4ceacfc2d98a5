/** Splits `name` into words, without emoji or a leading title such as "Capt.". */
function splitName(name) {
  const words = name
    .trim()
    .replace(/^\S{2,}\.\s+/, '')
    .split(/\s+/);
  const letterWords = words.flatMap((word) => word.match(/\p{L}.*/u) ?? []);
  return letterWords.length > 0 ? letterWords : words;
}

export function getPlainName(name) {
  return splitName(name).join(' ');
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
