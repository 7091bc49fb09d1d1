/**
 * The lexicon file is a header of 32-bit integers (signature, then the byte offset and element count
 * of each section) followed by the sections, which are used in place as typed arrays.
 */
const SECTION_TYPES = {
  /** Trie label by UTF-16 code unit; 0 if no word contains it. Variant kanji share their standard form's. */
  trieLabels: Uint16Array,
  /**
   * Double array of pairs. The first value is `label << 1 | hasTerminalEdge` for the edge into the slot.
   * The second is the base slot of the node's children or, for a leaf, its negated entry range.
   */
  trieSlots: Int32Array,
  /** Indexed by `rightId * CONNECTION_ID_COUNT + leftId`. */
  connectionCosts: Int16Array,
  /** By entry: `cost << 16 | connectionId`, plus `AMBIGUOUS_FLAG` if it has several readings. */
  entryCosts: Int32Array,
  /**
   * By entry: a word, which is `rubyOffset << WORD_CLASS_BITS | wordClassIndex`. An ambiguous entry has
   * the offset of its record in `candidateLists` instead, whose first candidate is its word.
   */
  entryWords: Int32Array,
  /** Records of a span count and, per span, start, end, length and kana minus `KANA_BLOCK_START`. */
  rubyRecords: Uint8Array,
  /** Records of `WORD_CLASS_LENGTH` code units; see `decodeWordClass`. */
  wordClasses: Uint16Array,
  /** Index into `unknownWordRules` by UTF-16 code unit. */
  characterCategories: Uint8Array,
  /** Records of `UNKNOWN_RULE_LENGTH`: always applies, groups a run, maximum length, entry range. */
  unknownWordRules: Int32Array,
  /** `Token.kanjiGrade` by UTF-16 code unit. */
  kanjiGrades: Uint8Array,
  /** The standard form of a variant kanji by UTF-16 code unit; 0 for other characters. */
  standardKanji: Uint16Array,
  /** The code points that have a record in `kanjiReadings`. */
  kanjiCodePoints: Int32Array,
  /** Record boundaries in `kanjiReadings`, parallel to `kanjiCodePoints`. */
  kanjiReadingOffsets: Int32Array,
  /** Space-separated hiragana: the reading in compounds, then the kun readings (から.い). */
  kanjiReadings: Uint16Array,
  /** Records of a stem key, the stem's `ModelScope`, a count and `CANDIDATE_LENGTH` values each. */
  candidateLists: Int32Array,
  /** Records of one score per `Attachment`. */
  priorScores: Int16Array,
  /** Open-addressing multimap of pairs: a feature key and `weight << 8 | label`. */
  contextWeights: Int32Array,
} as const;

type SectionName = keyof typeof SECTION_TYPES;
export type Lexicon = { [Name in SectionName]: InstanceType<(typeof SECTION_TYPES)[Name]> };

export const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];
/** "SGL1" in little-endian ASCII. */
export const LEXICON_SIGNATURE = 0x314c4753;
export const HEADER_LENGTH = 1 + 2 * SECTION_NAMES.length;
export const CONNECTION_ID_COUNT = 1316;
/** The label of the edge from a trie node that is both a word and a prefix to its entry range. */
export const TERMINAL_LABEL = 1;
/** An entry range is `firstEntry << ENTRY_COUNT_BITS | entryCount`. */
export const ENTRY_COUNT_BITS = 5;
export const AMBIGUOUS_FLAG = 0x8000;
export const WORD_CLASS_BITS = 10;
export const WORD_CLASS_LENGTH = 16;
export const UNKNOWN_RULE_LENGTH = 4;
/** A word, its offset in `priorScores`, and `isOffered << 8 | label`. */
export const CANDIDATE_LENGTH = 3;
export const CANDIDATE_HEADER_LENGTH = 3;
export const KANA_BLOCK_START = 0x3000;

export function readLexicon(buffer: ArrayBuffer): Lexicon {
  const header = new Uint32Array(buffer, 0, Math.min(HEADER_LENGTH, buffer.byteLength >> 2));
  if (header[0] !== LEXICON_SIGNATURE) {
    throw new Error('The lexicon buffer does not start with the lexicon file signature');
  }
  const sections = SECTION_NAMES.map((name, index) => {
    const SectionType = SECTION_TYPES[name];
    const byteOffset = header[1 + 2 * index];
    const elementCount = header[2 + 2 * index];
    if (!(byteOffset + elementCount * SectionType.BYTES_PER_ELEMENT <= buffer.byteLength)) {
      throw new Error(`The lexicon is truncated: section ${name} ends after byte ${buffer.byteLength}`);
    }
    return [name, new SectionType(buffer, byteOffset, elementCount)];
  });
  return Object.fromEntries(sections) as Lexicon;
}
