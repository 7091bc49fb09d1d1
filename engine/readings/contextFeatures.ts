import { BOUNDARY_CONNECTION_ID } from '../analyzer/lattice';
import { CONNECTION_ID_COUNT } from '../analyzer/lexiconFormat';
import type { Morpheme } from '../analyzer/morpheme';
import { PARTS_OF_SPEECH } from '../token';
import { type Attachment, Bond, getLeftBond, getScript, Script } from './attachment';

/** The kinds of feature. Those of neighbours are in the order of extraction. `Argument` and `Topic` repeat. */
export enum Template {
  Bias,
  Attachment,
  Tag,
  Surface,
  PreviousTag,
  PreviousScript,
  PreviousCharacter,
  PreviousWord,
  PreviousTwoWords,
  NextTag,
  NextScript,
  NextCharacter,
  NextWord,
  NextWordAndCharacter,
  NextTwoTags,
  SurroundingTags,
  SentenceEnding,
  PreviousContent,
  NextContent,
  Argument,
  Topic,
}

/** How much context the weights of a stem use. Most stems need little, which saves extracting the rest. */
export enum ModelScope {
  PriorsOnly,
  Neighbours,
  Sentence,
}

const HASH_MASK = 0xffffff;
const TEMPLATE_SHIFT = 24;
export const TOPIC_TAG = Template.Topic << TEMPLATE_SHIFT;
/** Words within this many morphemes of the same sentence indicate the topic. */
const TOPIC_WINDOW = 8;
const ENDING_LENGTH = 3;
const FULL_STOP_CONNECTION_ID = 8;
const PREFIX_CONNECTION_ID = 560;
const NOUN_CONNECTION_ID = 1285;

/** The result has 24 bits, so that interpreters keep all hash arithmetic in small integers. */
export function hashText(text: string, start: number, end: number): number {
  let hash = 0;
  for (let offset = start; offset < end; offset++) {
    hash = (Math.imul(hash, 40507) + text.charCodeAt(offset)) & HASH_MASK;
  }
  return hash;
}

/** Returns the non-zero key under which the weights of `feature` for a stem are stored. */
export function computeFeatureKey(stemKey: number, feature: number): number {
  return (Math.imul(feature ^ stemKey, 0x2c1b3c6d) >> 1) | 1;
}

export function getTemplate(feature: number): Template {
  return feature >> TEMPLATE_SHIFT;
}

export function getScope(feature: number): ModelScope {
  return getTemplate(feature) < Template.SentenceEnding ? ModelScope.Neighbours : ModelScope.Sentence;
}

function isSentenceBoundary({ connectionId }: Morpheme): boolean {
  return connectionId === FULL_STOP_CONNECTION_ID || connectionId === BOUNDARY_CONNECTION_ID;
}

function isContentWord(text: string, { start, ruby, connectionId }: Morpheme): boolean {
  return (
    ruby.length > 0 ||
    connectionId === NOUN_CONNECTION_ID ||
    getScript(text.charCodeAt(start)) === Script.Katakana
  );
}

/** Adds a topic feature for each kanji of a run, the last first, and one for the whole run. */
export function addKanjiFeatures(text: string, start: number, end: number, features: number[]): void {
  for (let offset = end - 1; offset >= start; offset--) {
    features[features.length] = TOPIC_TAG | text.charCodeAt(offset);
  }
  if (end - start > 1) {
    features[features.length] = TOPIC_TAG | hashText(text, start, end);
  }
}

/** Adds the topic features in `direction` (1 or -1) and returns that of the nearest content word. */
function addTopicFeatures(
  text: string,
  morphemes: readonly Morpheme[],
  index: number,
  direction: number,
  features: number[],
): number {
  let nearestContent = 0;
  const stopIndex = Math.max(-1, Math.min(morphemes.length, index + direction * (TOPIC_WINDOW + 1)));
  for (let otherIndex = index + direction; otherIndex !== stopIndex; otherIndex += direction) {
    const other = morphemes[otherIndex];
    const { start, end, ruby } = other;
    const featureCount = features.length;
    if (ruby.length > 0) {
      addKanjiFeatures(text, ruby[0].start, ruby[0].end, features);
    } else if (isSentenceBoundary(other)) {
      break;
    } else if (end - start > 1 || other.connectionId === PREFIX_CONNECTION_ID) {
      features[features.length] = TOPIC_TAG | hashText(text, start, end);
    }
    if (nearestContent === 0 && features.length > featureCount && isContentWord(text, other)) {
      nearestContent = features[featureCount] & HASH_MASK;
    }
  }
  return nearestContent;
}

/** Adds each particle of the clause before a verb, alone and with the tag of its noun: 検査を行う, 京都へ行く. */
function addArgumentFeatures(morphemes: readonly Morpheme[], verbIndex: number, features: number[]): void {
  const stopIndex = Math.max(0, verbIndex - TOPIC_WINDOW - 1);
  for (let index = verbIndex - 1; index > stopIndex && morphemes[index].wordClass.pos !== 'verb'; index--) {
    const { wordClass, connectionId } = morphemes[index];
    if (wordClass.pos === 'particle') {
      const particleFeature = (Template.Argument << TEMPLATE_SHIFT) | connectionId;
      features.push(
        particleFeature,
        particleFeature + morphemes[index - 1].connectionId * CONNECTION_ID_COUNT,
      );
    }
  }
}

/** Returns the neighbours of the morpheme at `index` of the sentence `text` as hashes tagged with their template. */
export function extractNeighbourFeatures(
  text: string,
  morphemes: readonly Morpheme[],
  index: number,
  attachment: Attachment,
): number[] {
  const { start, end, connectionId } = morphemes[index];
  const previous = index > 0 && !isSentenceBoundary(morphemes[index - 1]) ? morphemes[index - 1] : null;
  const next =
    index + 1 < morphemes.length && !isSentenceBoundary(morphemes[index + 1]) ? morphemes[index + 1] : null;
  const previousStart = previous === null ? start : previous.start;
  const hasTwoPrevious = previous !== null && index > 1 && !isSentenceBoundary(morphemes[index - 2]);
  const nextEnd = next === null ? end : next.end;
  const previousId = previous === null ? 0 : previous.connectionId;
  const nextId = next === null ? 0 : next.connectionId;
  const previousCode = previous === null ? 0 : text.charCodeAt(start - 1);
  const nextCode = next === null ? 0 : text.charCodeAt(end);
  // What follows a suffix says little about the same kanji as a word of its own.
  const suffixSalt = getLeftBond(attachment) === Bond.None ? 0 : 1 << 20;
  const features = [
    0,
    attachment,
    connectionId ^ suffixSalt,
    hashText(text, start, end) ^ suffixSalt,
    previousId,
    getScript(previousCode) ^ suffixSalt,
    previousCode,
    hashText(text, previousStart, start),
    hashText(text, hasTwoPrevious ? morphemes[index - 2].start : previousStart, start),
    nextId ^ suffixSalt,
    // Okurigana marks the next word as native, which takes お rather than ご.
    ((getScript(nextCode) << 4) | getScript(text.charCodeAt(nextEnd - 1))) ^ suffixSalt,
    nextCode ^ suffixSalt,
    hashText(text, start, nextEnd) ^ suffixSalt,
    hashText(text, end, next !== null && nextEnd < text.length ? nextEnd + 1 : nextEnd),
    hashText(text, end, nextEnd) ^
      (index + 2 < morphemes.length ? PARTS_OF_SPEECH.indexOf(morphemes[index + 2].wordClass.pos) << 16 : 0),
    previousId * CONNECTION_ID_COUNT + nextId,
  ];
  for (let template = 1; template < features.length; template++) {
    features[template] |= template << TEMPLATE_SHIFT;
  }
  return features;
}

/** Like `extractNeighbourFeatures`, for the style and topic of the sentence. */
export function extractSentenceFeatures(
  text: string,
  morphemes: readonly Morpheme[],
  index: number,
): number[] {
  // The last characters of a sentence tell formal writing (である。) from speech (だよ。).
  const ending = hashText(text, Math.max(0, text.length - ENDING_LENGTH), text.length);
  const features = [(Template.SentenceEnding << TEMPLATE_SHIFT) | ending];
  const previousContent = addTopicFeatures(text, morphemes, index, -1, features);
  const nextContent = addTopicFeatures(text, morphemes, index, 1, features);
  features.push(
    (Template.PreviousContent << TEMPLATE_SHIFT) | previousContent,
    (Template.NextContent << TEMPLATE_SHIFT) | nextContent,
  );
  if (morphemes[index].wordClass.pos === 'verb') {
    addArgumentFeatures(morphemes, index, features);
  }
  return features;
}
