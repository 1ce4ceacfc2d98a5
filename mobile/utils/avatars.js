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
