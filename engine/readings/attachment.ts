import type { Morpheme } from '../analyzer/morpheme';
import type { Role } from '../analyzer/wordClass';
import type { PartOfSpeech } from '../token';
import { isNativeNoun } from './nativeNouns';

/** What a morpheme forms a compound with on one side. */
export enum Bond {
  None,
  Word,
  /** Two lone kanji are usually one word that the lexicon lacks. */
  Kanji,
  /** Two lone kanji that are both native nouns, which keep their kun readings. */
  NativeNouns,
  /** On the left, a verb, na-adjective, number or a given name's surname. On the right, an inflection or さん. */
  Grammatical,
}

/** The left and right `Bond` of a morpheme as one number below `ATTACHMENT_COUNT`. */
export type Attachment = number;

const BOND_COUNT = 5;
export const ATTACHMENT_COUNT = BOND_COUNT * BOND_COUNT;

const FIRST_KATAKANA = 0x30a1;
const FIRST_KANJI = 0x3400;
export const SURNAME_CONNECTION_ID = 1290;
export const GIVEN_NAME_CONNECTION_ID = 1291;
export const HONORIFIC_CONNECTION_ID = 1302;
const NUMERAL_PREFIX_CONNECTION_ID = 558;
const INFLECTION_ROLES = new Set<Role>(['inflection', 'teParticle', 'contractedVerb', 'ending']);
const COMPOUNDING_PARTS_OF_SPEECH = new Set<PartOfSpeech>([
  'noun',
  'properNoun',
  'number',
  'naAdjective',
  'prefix',
  'suffix',
]);
/** IPADIC's adverbial and formal nouns, which precede a word without joining it (昨日店で). */
const FREE_CONNECTION_IDS = new Set([1305, 1310, 1313, 1314]);
/** A word that ends in one of these is a time, whatever its tag (留守中犬を). */
const TIME_SUFFIX_CODES = createCodeSet('中間今頃後前時');
/** The other suffixes start compounds when they stand alone (前社長). */
const TIME_NOUN_CODES = createCodeSet('間今頃');
/** These suffixes follow a word without changing its reading (孫等, 鬼達). */
const PLURAL_SUFFIX_CODES = createCodeSet('等達');

export enum Script {
  Other,
  Hiragana,
  Katakana,
  Kanji,
  Alphanumeric,
}

function createCodeSet(characters: string): Set<number> {
  return new Set(Array.from(characters, character => character.charCodeAt(0)));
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

function getNounBond(neighbour: Morpheme, adjacentCode: number): Bond {
  return neighbour.end - neighbour.start === 1 && adjacentCode >= FIRST_KANJI ? Bond.Kanji : Bond.Word;
}

function isTimeWord({ start, end }: Morpheme, lastCode: number): boolean {
  return (end - start > 1 ? TIME_SUFFIX_CODES : TIME_NOUN_CODES).has(lastCode);
}

function findLeftBond(previous: Morpheme, morpheme: Morpheme, adjacentCode: number): Bond {
  const { pos } = previous.wordClass;
  const isGivenName =
    previous.connectionId === SURNAME_CONNECTION_ID && morpheme.connectionId === GIVEN_NAME_CONNECTION_ID;
  if (isGivenName || pos === 'verb' || pos === 'naAdjective' || previous.reading !== null) {
    return Bond.Grammatical;
  }
  const isSuffix = morpheme.wordClass.pos === 'suffix';
  const isAfterKana = getScript(adjacentCode) === Script.Hiragana;
  const isPolitePrefix = pos === 'prefix' && isAfterKana;
  if (
    !COMPOUNDING_PARTS_OF_SPEECH.has(pos) ||
    FREE_CONNECTION_IDS.has(previous.connectionId) ||
    isPolitePrefix ||
    (!isSuffix && isTimeWord(previous, adjacentCode))
  ) {
    return isSuffix && getScript(adjacentCode) === Script.Kanji ? Bond.Grammatical : Bond.None;
  }
  // A kana noun before another noun is often an adverb in disguise (あまり, かなり).
  return isAfterKana && !isSuffix ? Bond.Grammatical : getNounBond(previous, adjacentCode);
}

function findRightBond(morpheme: Morpheme, next: Morpheme, adjacentCode: number): Bond {
  const { pos, role } = next.wordClass;
  const isStemBeforeVerb = morpheme.wordClass.role === 'adjective' && role === 'verb';
  if (isStemBeforeVerb || INFLECTION_ROLES.has(role) || next.connectionId === HONORIFIC_CONNECTION_ID) {
    return Bond.Grammatical;
  }
  // A quantity after a noun counts it (水約3リットル, 船二隻).
  const isCounted =
    next.connectionId === NUMERAL_PREFIX_CONNECTION_ID ||
    (pos === 'number' && morpheme.wordClass.pos === 'noun');
  const canJoin =
    !isCounted &&
    getScript(adjacentCode) > Script.Hiragana &&
    COMPOUNDING_PARTS_OF_SPEECH.has(pos) &&
    morpheme.wordClass.pos !== 'pronoun' &&
    !FREE_CONNECTION_IDS.has(morpheme.connectionId);
  const bond = canJoin ? getNounBond(next, adjacentCode) : Bond.None;
  return bond === Bond.Kanji && PLURAL_SUFFIX_CODES.has(adjacentCode) ? Bond.None : bond;
}

/** `offset` is the boundary between the two morphemes that `bond` joins. */
function refineKanjiBond(bond: Bond, text: string, offset: number): Bond {
  return bond === Bond.Kanji && isNativeNoun(text[offset - 1]) && isNativeNoun(text[offset])
    ? Bond.NativeNouns
    : bond;
}

export function getAttachment(text: string, morphemes: readonly Morpheme[], index: number): Attachment {
  const morpheme = morphemes[index];
  const isLast = index + 1 === morphemes.length;
  const leftBond =
    index === 0
      ? Bond.None
      : findLeftBond(morphemes[index - 1], morpheme, text.charCodeAt(morpheme.start - 1));
  const rightBond = isLast
    ? Bond.None
    : findRightBond(morpheme, morphemes[index + 1], text.charCodeAt(morpheme.end));
  if (morpheme.end - morpheme.start > 1) {
    return leftBond + BOND_COUNT * rightBond;
  }
  return (
    refineKanjiBond(leftBond, text, morpheme.start) +
    BOND_COUNT * refineKanjiBond(rightBond, text, morpheme.end)
  );
}

export function isCompoundBond(bond: Bond): boolean {
  return bond !== Bond.None && bond !== Bond.Grammatical;
}

export function getLeftBond(attachment: Attachment): Bond {
  return attachment % BOND_COUNT;
}

export function getRightBond(attachment: Attachment): Bond {
  return Math.floor(attachment / BOND_COUNT);
}
