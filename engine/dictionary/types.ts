import type { PartOfSpeech, Token } from '../token';

export type SqlValue = string | number | null;

/** Runs one read-only statement with positional parameters. */
export type SqlQuery = (sql: string, parameters: SqlValue[]) => Promise<Record<string, SqlValue>[]>;

export interface Sense {
  id: string;
  glosses: string[];
  tags: string[];
}

export interface DictEntry {
  id: string;
  headword: string;
  readings: string[];
  pos: string[];
  senses: Sense[];
  kanjiGrades: number[];
}

export interface Dictionary {
  /** Returns the matching entries, best entry first and best sense first. */
  lookup(lemma: string, pos: PartOfSpeech, neighbours: string[], lemmaReading?: string): Promise<DictEntry[]>;
  /** Returns a one-line English summary of a short block such as a dish, or null. */
  summarizeBlock(tokens: readonly Token[]): Promise<string | null>;
}
