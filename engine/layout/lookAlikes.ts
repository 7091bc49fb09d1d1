import type { TextScorer } from '../analyzer/types';
import { HIRAGANA, KANJI, KATAKANA } from './characterClasses';
import type { TextDirection } from './types';

/** The characters at the same index look alike. */
const KANJI_LOOK_ALIKES = '一力口工夕二卜八才';
const KATAKANA_LOOK_ALIKES = 'ーカロエタニトハオ';
/** What recognizers return for the long vowel mark, which is a vertical stroke in vertical text. */
const STROKES: Record<TextDirection, string> = { horizontal: '-−–—―', vertical: '|｜丨1lI' };

/** How many characters on each side of a candidate are scored with it. */
const CONTEXT_LENGTH = 10;
/** The lattice cost by which a correction must win. */
const MIN_COST_GAIN = 3000;
/** Occurs in almost no word, so substituting it gives the cost of an unknown katakana word. */
const CONTROL_CHARACTER = 'ヂ';

const KATAKANA_CHARACTER = new RegExp(`[${KATAKANA}ー]`);
const LETTER = new RegExp(`[${HIRAGANA}${KANJI}]`);

export function correctLookAlikes(text: string, direction: TextDirection, scoreText: TextScorer): string {
  const characters = Array.from(text);
  characters.forEach((character, index) => {
    const katakana = STROKES[direction].includes(character)
      ? 'ー'
      : KATAKANA_LOOK_ALIKES[KANJI_LOOK_ALIKES.indexOf(character)];
    const kanji = KANJI_LOOK_ALIKES[KATAKANA_LOOK_ALIKES.indexOf(character)];
    if (katakana === undefined && kanji === undefined) {
      return;
    }
    const before = characters.slice(Math.max(0, index - CONTEXT_LENGTH), index).join('');
    const after = characters.slice(index + 1, index + 1 + CONTEXT_LENGTH).join('');
    const neighbors = before.slice(-1) + after.slice(0, 1);
    const scoreWith = (candidate: string): number => scoreText(before + candidate + after);
    if (katakana !== undefined && KATAKANA_CHARACTER.test(neighbors)) {
      const cost = scoreWith(katakana);
      if (cost + MIN_COST_GAIN <= scoreWith(character) && cost < scoreWith(CONTROL_CHARACTER)) {
        characters[index] = katakana;
      }
    } else if (kanji !== undefined && !KATAKANA_CHARACTER.test(neighbors) && LETTER.test(neighbors)) {
      if (scoreWith(kanji) + MIN_COST_GAIN <= scoreWith(character)) {
        characters[index] = kanji;
      }
    }
  });
  return characters.join('');
}
