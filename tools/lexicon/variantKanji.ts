import { normalizeText } from '../../engine/text/normalize';
import { readDataLines } from './dataFiles';

export const STANDARD_KANJI = new Map(
  readDataLines('lexicon/variant-kanji.txt')
    .flatMap(line => line.split(' '))
    .map(([variant, standard]) => [variant, standard]),
);

const VARIANT_PATTERN = new RegExp(`[${[...STANDARD_KANJI.keys()].join('')}]`, 'g');

/** Returns the spelling under which the lexicon stores `text`. */
export function toLexiconKey(text: string): string {
  const normalized = /^[ぁ-ゖァ-ー一-鿿]*$/.test(text) ? text : normalizeText(text).text;
  return normalized.replace(VARIANT_PATTERN, variant => STANDARD_KANJI.get(variant)!);
}
