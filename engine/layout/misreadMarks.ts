import { HIRAGANA, KANA, KANJI } from './characterClasses';
import type { TextDirection } from './types';

type Rewrite = readonly [pattern: RegExp, replacement: string];

const LETTER = `[${KANA}${KANJI}]`;

const COMMON_REWRITES: readonly Rewrite[] = [
  // Japanese encodings put the yen sign at the backslash's code, and some models follow them.
  [/(^|[^\w:\\])\\(?= ?[0-9][0-9,]+)/g, '$1¥'],
  // Yen prices have no decimals, so this dot is a thousands separator.
  [/([0-9])\.(?=[0-9]{2}0円)/g, '$1,'],
  [/([¥￥] ?[0-9]+)\.(?=[0-9]{3})/g, '$1,'],
  // The upper stroke of ? or ! is read as a digit in addition to the mark itself.
  // A real digit can follow a particle, 残り or その.
  [new RegExp(`([${HIRAGANA}])(?<![はがでもとにり]|から|その)(?:[27](?=[?？]$)|1(?=[!！]$))`), '$1'],
];

const VERTICAL_REWRITES: readonly Rewrite[] = [
  // The edge of the adjacent column is read as a run of thin Latin characters.
  [new RegExp(`^(?=[^${KANA}${KANJI}]*[ijl|])(?:[ijlIv14|_,:'" ]{2,}|\\|)(?=${LETTER})`), ''],
  // A vertical ellipsis is read as colons and middle dots.
  [/(?<![:・…])[:・…]*(?::[・…:]|[・…]:|[⋮︙])[:・…]*/g, '…'],
  [new RegExp(`([${HIRAGANA}]):$`), '$1…'],
  // Manga lettering slants its exclamation marks.
  [new RegExp(`([${HIRAGANA}])ノ?/$`), '$1！'],
];

const REWRITES: Record<TextDirection, readonly Rewrite[]> = {
  horizontal: COMMON_REWRITES,
  vertical: [...COMMON_REWRITES, ...VERTICAL_REWRITES],
};

const KANJI_PRICE = /^[一二三四五六七八九ーニハ][〇一二三四五六七八九ーニハ○◯Oo0]{2,4}円$/;
const KANJI_DIGITS: Record<string, string> = { ー: '一', ニ: '二', ハ: '八' };

/** Corrects punctuation and price digits by their shape, since the lexicon has no evidence about them. */
export function correctMisreadMarks(lineText: string, direction: TextDirection): string {
  if (KANJI_PRICE.test(lineText)) {
    return lineText.replace(/[ーニハ○◯Oo0]/g, character => KANJI_DIGITS[character] ?? '〇');
  }
  return REWRITES[direction].reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    lineText,
  );
}
