import type { TextScorer } from '../analyzer/types';
import { KANJI, KATAKANA } from './characterClasses';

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
const CHAT_STATUS = /^(?:既読 ?[0-9]* ?)?(?:(?:午前|午後)? ?[0-9]{1,2}:[0-9]{2})?$/;

const CONTEXT_LENGTH = 10;
/** Rejoining a cut word mostly saves this much lattice cost; joining unrelated lines rarely does. */
const MIN_JOIN_COST_GAIN = 2500;

export function endsWithFinalPunctuation(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Signs often omit the full stop, so a polite verb ending counts too. */
export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text) || POLITE_ENDING.test(text);
}

/** Tests for the time or the read receipt that a chat app prints beside a message. */
export function isChatStatus(text: string): boolean {
  return CHAT_STATUS.test(text);
}

export function startsWithQuote(text: string): boolean {
  return OPENING_QUOTE.test(text);
}

export function startsWithListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

/** Tests whether the wording alone shows that `nextText` continues `previousText`. */
export function readsAsContinuation(previousText: string, nextText: string, scoreText: TextScorer): boolean {
  if (DANGLING_END.test(previousText) || DEPENDENT_START.test(nextText)) {
    return true;
  }
  const tail = previousText.slice(-CONTEXT_LENGTH);
  const head = nextText.slice(0, CONTEXT_LENGTH);
  return (
    !endsSentence(tail) && scoreText(tail) + scoreText(head) - scoreText(tail + head) >= MIN_JOIN_COST_GAIN
  );
}
