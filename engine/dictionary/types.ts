import type { PartOfSpeech, TextRange, Token } from '../token';

export type SqlValue = string | number | null;

/** Runs one read-only statement with positional parameters. */
export type SqlQuery = (sql: string, parameters: SqlValue[]) => Promise<Record<string, SqlValue>[]>;

export interface Sense {
  /** Unique within one version of the dictionary file. */
  id: string;
  glosses: string[];
  /** Plain-English parts of speech. */
  pos: string[];
  /** Plain-English usage labels. */
  tags: string[];
}

export interface DictEntry {
  id: string;
  headword: string;
  /** The readings of `headword`, the one that was looked up first. */
  readings: string[];
  /** The parts of speech of the first sense. */
  pos: string[];
  senses: Sense[];
  /** The school grade of each kanji in `headword`, on the scale of `Token.kanjiGrade`. */
  kanjiGrades: number[];
  isCommon: boolean;
  isUsuallyKana: boolean;
}

export type Neighbour = Pick<Token, 'lemma' | 'pos' | 'normalizedSurface'>;

/** The other words of the sentence. Each list starts with the nearest word. */
export interface Neighbours {
  before: readonly Neighbour[];
  after: readonly Neighbour[];
}

/** How a word is written and read in the text, which separates homographs and homophones. */
type WordForm = Pick<Token, 'normalizedSurface' | 'lemmaReading'>;

/** A word to look up, in its context. */
export interface WordQuery extends WordForm {
  lemma: string;
  pos: PartOfSpeech;
  neighbours: Neighbours;
}

/** A range of the text and the entry that explains it. */
export interface WordMatch extends TextRange {
  query: WordQuery;
  entry: DictEntry;
}

export interface ConjugationStep {
  label: string;
  /** The ending as textbooks cite it, such as 〜ている; empty for a bare stem. */
  pattern: string;
  explanation: string;
  /** The dictionary form of the suffix that this step attaches. */
  suffix: string;
  /** The whole word after this step, ending in `suffix`. */
  form: string;
}

export interface KanjiDetails {
  literal: string;
  /** 1–6 for primary school, 7 for secondary jōyō, 8 for all others. */
  grade: number;
  /** 5 for N5 down to 1 for N1. The lists are unofficial and omit some jōyō kanji. */
  jlptLevel: number | null;
  /** On readings in katakana, then kun readings with `.` before the okurigana. */
  readings: string[];
  meanings: string[];
}

/** Everything that the Word sheet shows for one token. */
export interface WordDetails {
  /** The token, with `senseId` set to the sense that fits its sentence. */
  token: Token;
  /** Null when the dictionary has no entry for the word as a whole. */
  match: WordMatch | null;
  /** Other entries with the same spelling, most likely first. */
  otherEntries: DictEntry[];
  /** True for a proper noun that `match` does not define, such as the surname 森. */
  isName: boolean;
  /** The value of the number that the word starts with. */
  quantity: number | null;
  conjugation: ConjugationStep[];
  /** The components of a compound; empty unless `match` is null. */
  parts: WordMatch[];
  /** Set phrases that contain the word, longest first. */
  phrases: WordMatch[];
  kanji: KanjiDetails[];
}

export interface Dictionary {
  /** Returns the matching entries, best entry first and best sense first. */
  lookup(lemma: string, pos: PartOfSpeech, neighbours: Neighbours, form?: WordForm): Promise<DictEntry[]>;
  /** Looks up `tokens[index]` in its sentence. */
  describeWord(tokens: readonly Token[], index: number): Promise<WordDetails>;
  /** Returns a one-line English summary of a short block such as a dish, or null. */
  summarizeBlock(tokens: readonly Token[]): Promise<string | null>;
}
