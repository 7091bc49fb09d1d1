import { HIRAGANA, KANJI, KATAKANA } from './characterClasses';

const SENTENCE_END = /[。．！？!?」』]$/;
const POLITE_ENDING = /(?:です|ます|ません|ました|でした|ましょう|ください|下さい)$/;
const OPENING_QUOTE = /^[「『]/;
const LIST_MARKER =
  /^(?:[●○◎■□◆◇▲△▼▽★☆※•①-⑳]|・[^・]|[0-9０-９]{1,2}[.．)）](?![0-9０-９])|[(（][0-9０-９]{1,2}[)）])/;
const DANGLING_END = new RegExp(
  `(?:[、，,「『（(を]|[${KANJI}${KATAKANA}ー](?:[のがはにへとでも]|から|まで|より)|[にでと][はもの]|ので|ため|[しっい]て|ますが|ですが|いただき|につき|により)$`,
);
/** Characters that Japanese typesetting never puts at the start of a paragraph. */
const DEPENDENT_START = /^[、。，．」』）)ーぁぃぅぇぉっゃゅょァィゥェォッャュョをん々]/;
const HIRAGANA_END = new RegExp(`[${HIRAGANA}]$`);

export function endsWithFinalPunctuation(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Signs often omit the full stop, so a polite verb ending counts too. */
export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text) || POLITE_ENDING.test(text);
}

export function endsWithHiragana(text: string): boolean {
  return HIRAGANA_END.test(text);
}

export function startsWithQuote(text: string): boolean {
  return OPENING_QUOTE.test(text);
}

export function startsWithListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

/** Tests whether the wording alone shows that `nextText` continues `previousText`. */
export function readsAsContinuation(previousText: string, nextText: string): boolean {
  return DANGLING_END.test(previousText) || DEPENDENT_START.test(nextText);
}
