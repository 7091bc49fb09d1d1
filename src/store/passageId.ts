/* eslint-disable no-bitwise -- 32-bit hash arithmetic */

/** The 32-bit primes of xxHash. Each one yields a quarter of the id. */
const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

/** Maps texts that count as identical to the same string. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .trim()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ');
}

function computeHash(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns a version 8 UUID derived from `text`, so that finding a duplicate is one key lookup.
 * The derivation is part of the storage format: changing it requires a migration.
 */
export function computePassageId(text: string): string {
  const normalizedText = normalizeText(text);
  const hex = HASH_MULTIPLIERS.map(multiplier => computeHash(normalizedText, multiplier)).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}
