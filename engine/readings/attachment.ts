import type { Morpheme } from '../analyzer/morpheme';

/** What a morpheme forms a compound with on one side. */
export enum Bond {
  None,
  Word,
  /** Two lone kanji are usually one word that the lexicon lacks. */
  Kanji,
}

/** The left and right `Bond` of a morpheme as one number below `ATTACHMENT_COUNT`. */
export type Attachment = number;

const BOND_COUNT = 3;
export const ATTACHMENT_COUNT = BOND_COUNT * BOND_COUNT;

const FIRST_KATAKANA = 0x30a1;
const FIRST_KANJI = 0x3400;
/** IPADIC's adverbs, pronouns and adverbial nouns, which precede a word without joining it (昨日店で). */
const FREE_CONNECTION_IDS = new Set([555, 1281, 1282, 1305, 1306, 1313, 1314]);

enum Script {
  Other,
  Hiragana,
  Katakana,
  Kanji,
  Alphanumeric,
}

export function getScript(code: number): Script {
  if (code >= FIRST_KANJI) {
    return code < 0xa000 ? Script.Kanji : Script.Other;
  }
  if (code >= FIRST_KATAKANA) {
    return code < 0x30fb || code === 0x30fc ? Script.Katakana : Script.Other;
  }
  if (code >= 0x3000) {
    return code > 0x3040 ? Script.Hiragana : code === 0x3005 ? Script.Kanji : Script.Other;
  }
  return (code >= 0x30 && code <= 0x39) || ((code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a)
    ? Script.Alphanumeric
    : Script.Other;
}

function getBond(neighbour: Morpheme, adjacentCode: number): Bond {
  if (getScript(adjacentCode) <= Script.Hiragana) {
    return Bond.None;
  }
  return neighbour.end - neighbour.start === 1 && adjacentCode >= FIRST_KANJI ? Bond.Kanji : Bond.Word;
}

export function getAttachment(text: string, morphemes: readonly Morpheme[], index: number): Attachment {
  const { start, end } = morphemes[index];
  const canBondLeft = index > 0 && !FREE_CONNECTION_IDS.has(morphemes[index - 1].connectionId);
  const next = index + 1 < morphemes.length ? morphemes[index + 1] : null;
  // Speech drops the particle between a noun and its predicate (水飲む).
  const canBondRight = next !== null && next.wordClass.role !== 'verb' && next.wordClass.role !== 'adjective';
  const leftBond = canBondLeft ? getBond(morphemes[index - 1], text.charCodeAt(start - 1)) : Bond.None;
  return leftBond + BOND_COUNT * (canBondRight ? getBond(next, text.charCodeAt(end)) : Bond.None);
}

export function getLeftBond(attachment: Attachment): Bond {
  return attachment % BOND_COUNT;
}

export function getRightBond(attachment: Attachment): Bond {
  return Math.floor(attachment / BOND_COUNT);
}
