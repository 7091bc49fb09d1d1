import type { TextScorer } from '../analyzer/types';
import { HIRAGANA, KANJI, KATAKANA } from './characterClasses';
import { findMinimumBy } from './statistics';
import type { TextDirection } from './types';

/** The characters at the same index look alike. */
const KATAKANA_FORMS = 'ーカロエタニトハオヘベペリ';
const OTHER_FORMS = '一力口工夕二卜八才へべぺり';
/** What recognizers return for the long vowel mark, which is a vertical stroke in vertical text. */
const STROKES: Record<TextDirection, string> = { horizontal: '−–—―-', vertical: '|｜丨1lI' };

/** How many characters on each side of a candidate are scored with it. */
const CONTEXT_LENGTH = 8;
/** The lattice cost that each replaced character must save. */
const MIN_COST_GAIN = 3000;
/** Occurs in almost no word, so substituting it gives the cost of an unknown katakana word. */
const CONTROL_CHARACTER = 'ヂ';
/** Every combination of a word's replacements is scored, so their number is capped. */
const MAX_REPLACEMENT_COUNT = 4;
const MAX_WORD_LENGTH = 24;

const KATAKANA_PAIR = new RegExp(`[${KATAKANA}][${KATAKANA}ー]`);
const OTHER_LETTER = new RegExp(`[${HIRAGANA}${KANJI}]`);
/** A misreading even within a word that the lexicon does not list. */
const IMPLAUSIBLE_SPELLING = new RegExp(`[${KATAKANA}](?:[|｜丨].|[一卜][${KATAKANA}])`);
/** Correct spellings that the lexicon would take for misreadings, as a character between its neighbours. */
const PROTECTED_SPELLINGS = [
  // ３カ月
  /[0-9０-９一二三四五六七八九十百数何]カ./,
  // ユーザ一覧, モニタ1台
  /.[1一][台本個枚人杯件覧つ0-9]/,
  // A1, Ill
  /[0-9A-Za-z][1lI].|.[1lI][A-Za-z]/,
  // ハ長調, エ字形: the name of a note or of a shape
  /.[ハニヘトロエ][長短音字]/,
  // 教育ニ関スル: the particle in texts written with katakana
  /.ニ[関於付対依因基]/,
  // もー嫌: a drawn-out vowel, unless a common word with 一 would start there
  new RegExp(`[${HIRAGANA}]ー[^つ人緒番度日年生部般方本杯品時回応歩瞬切枚個階]`),
];

function createWordPattern(direction: TextDirection): RegExp {
  return new RegExp(`[${KATAKANA}ー${OTHER_FORMS}${STROKES[direction]}]{1,${MAX_WORD_LENGTH}}`, 'g');
}

const WORD_PATTERNS = {
  horizontal: createWordPattern('horizontal'),
  vertical: createWordPattern('vertical'),
};

interface Replacement {
  index: number;
  original: string;
  character: string;
}

function replaceCharacter(text: string, index: number, character: string): string {
  return text.slice(0, index) + character + text.slice(index + 1);
}

function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, { index, character }) => replaceCharacter(result, index, character),
    text,
  );
}

/** Returns the character at `index` between its two neighbours, with a space for a missing one. */
function getNeighborhood(text: string, index: number): string {
  return (text[index - 1] ?? ' ') + text[index] + (text[index + 1] ?? ' ');
}

function proposeReplacement(text: string, index: number, direction: TextDirection): string | undefined {
  const character = text[index];
  const neighborhood = getNeighborhood(text, index);
  if (PROTECTED_SPELLINGS.some(pattern => pattern.test(neighborhood))) {
    return undefined;
  }
  if (KATAKANA_FORMS.includes(character)) {
    const isIsolated = !KATAKANA_PAIR.test(neighborhood) && OTHER_LETTER.test(neighborhood);
    return isIsolated ? OTHER_FORMS[KATAKANA_FORMS.indexOf(character)] : undefined;
  }
  return STROKES[direction].includes(character) ? 'ー' : KATAKANA_FORMS[OTHER_FORMS.indexOf(character)];
}

function listCombinations(replacements: readonly Replacement[]): Replacement[][] {
  return replacements.reduce<Replacement[][]>(
    (combinations, replacement) => [
      ...combinations,
      ...combinations.map(combination => [...combination, replacement]),
    ],
    [[]],
  );
}

function fitsSpelling(
  spelling: string,
  { index, original, character }: Replacement,
  scoreText: TextScorer,
): boolean {
  const neighborhood = getNeighborhood(spelling, index);
  const isInKatakanaWord = KATAKANA_PAIR.test(neighborhood) || neighborhood.startsWith('ー');
  if (!KATAKANA_FORMS.includes(character)) {
    return !isInKatakanaWord;
  }
  if (IMPLAUSIBLE_SPELLING.test(replaceCharacter(neighborhood, 1, original))) {
    return true;
  }
  // The lattice accepts any run of katakana, so only a listed word is evidence for the replacement.
  return (
    isInKatakanaWord && scoreText(spelling) < scoreText(replaceCharacter(spelling, index, CONTROL_CHARACTER))
  );
}

function chooseSpelling(text: string, replacements: readonly Replacement[], scoreText: TextScorer): string {
  const candidates = listCombinations(replacements)
    .map(combination => ({ combination, spelling: applyReplacements(text, combination) }))
    .filter(({ combination, spelling }) =>
      combination.every(replacement => fitsSpelling(spelling, replacement, scoreText)),
    );
  if (candidates.length === 1) {
    return text;
  }
  const best = findMinimumBy(
    candidates,
    ({ combination, spelling }) => scoreText(spelling) + MIN_COST_GAIN * combination.length,
  );
  return best?.spelling ?? text;
}

/** Swaps characters such as 力 and カ, or 一 and ー, where the lexicon clearly prefers the other one. */
export function correctLookAlikes(text: string, direction: TextDirection, scoreText: TextScorer): string {
  return text.replace(WORD_PATTERNS[direction], (word: string, offset: number) => {
    const wordStart = Math.min(offset, CONTEXT_LENGTH);
    const context = text.slice(offset - wordStart, offset + word.length + CONTEXT_LENGTH);
    const replacements = Array.from(word).flatMap((original, wordIndex) => {
      const index = wordStart + wordIndex;
      const character = proposeReplacement(context, index, direction);
      return character === undefined ? [] : [{ index, original, character }];
    });
    const spelling = chooseSpelling(context, replacements.slice(0, MAX_REPLACEMENT_COUNT), scoreText);
    return spelling.slice(wordStart, wordStart + word.length);
  });
}
