import { AVATAR_TINTS } from '../config/theme';

/** Returns the element of `options` that `id` hashes to, which is the same on every device. */
export function pickById(options, id) {
  const checksum = [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return options[checksum % options.length];
}

/** @returns {{background: string, foreground: string}} */
export function getAvatarTint(id) {
  return pickById(AVATAR_TINTS, id);
}

/** Returns the initials of the first and last words of `name`, ignoring a title such as "Capt.". */
export function getInitials(name) {
  const words = name
    .trim()
    .replace(/^\S{2,}\.\s+/, '')
    .split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
