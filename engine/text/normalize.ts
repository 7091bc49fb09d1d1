import { type MappedText, replaceMatches } from './mappedText';

/** Soft hyphen, zero-width characters, bidirectional controls and the byte order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]+/g;
const VARIATION_SELECTOR_PATTERN = /[\ufe00-\ufe0f\udb40]/;
const VARIATION_SEQUENCE_PATTERN = /\S(?:[\ufe00-\ufe0f]|\udb40[\udd00-\uddef])+/g;
/** Radicals, compatibility ideographs, full-width ASCII and half-width katakana. */
const COMPATIBILITY_FORM_PATTERN = /[\u2e80-\u2fd5\uf900-\ufaff\uff01-\uff9f\uffe0-\uffe5]/g;
const VOICING_MARK_PATTERN = /[\u3099-\u309c]/;
const DECOMPOSED_KANA_PATTERN = /[\u3041-\u30fd][\u3099-\u309c]/g;

/** NFKC leaves the CJK Radicals Supplement alone, although PDFs use it for these kanji. */
const SUPPLEMENT_RADICALS = '⺟⺠⻁⻄⻑⻘⻝⻡⻣⻤⻨⻩⻫⻭⻯⻲';
const SUPPLEMENT_RADICAL_KANJI = '母民虎西長青食首骨鬼麦黄斉歯竜亀';
const FULL_WIDTH_TILDE = '\uff5e';
const WAVE_DASH = '\u301c';

function foldCompatibilityForm(character: string): string {
  if (character === FULL_WIDTH_TILDE) {
    return WAVE_DASH;
  }
  const folded =
    SUPPLEMENT_RADICAL_KANJI[SUPPLEMENT_RADICALS.indexOf(character)] ?? character.normalize('NFKC');
  return folded.length === 1 ? folded : character;
}

function composeKana(kanaAndMark: string): string {
  const [kana, mark] = kanaAndMark;
  const combiningMark = mark === '\u3099' || mark === '\u309b' ? '\u3099' : '\u309a';
  // A mark that composes with nothing (あ゛) is dropped.
  return (kana + combiningMark).normalize('NFC')[0];
}

/** Returns the form of `source` that the lexicon is keyed by. Unlike NFKC, it never lengthens the text. */
export function normalizeText(source: string): MappedText {
  let mapped = replaceMatches({ text: source, sourceRanges: null }, INVISIBLE_PATTERN, () => '');
  mapped = replaceMatches(mapped, COMPATIBILITY_FORM_PATTERN, foldCompatibilityForm);
  // The sequence patterns begin to match at most characters, so a cheaper test guards each.
  if (VARIATION_SELECTOR_PATTERN.test(mapped.text)) {
    mapped = replaceMatches(mapped, VARIATION_SEQUENCE_PATTERN, sequence => sequence[0]);
  }
  if (VOICING_MARK_PATTERN.test(mapped.text)) {
    mapped = replaceMatches(mapped, DECOMPOSED_KANA_PATTERN, composeKana);
  }
  return mapped;
}
