import { AVATAR_TINTS } from '../config/theme';

const HASH_MULTIPLIER = 37;
const HASH_MODULUS = 2_147_483_647;

/** Returns the element of `options` that `id` hashes to, which is the same on every device. */
export function pickById(options, id) {
  const hash = [...id].reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return options[hash % options.length];
}

/** @returns {{background: string, foreground: string}} */
export function getAvatarTint(id) {
  return pickById(AVATAR_TINTS, id);
}
