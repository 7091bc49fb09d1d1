import type { RubySpan, TextRange } from '../../token';

/** Whether a morpheme of the best lattice path starts at `offset`, or the text ends there. */
export type BoundaryPredicate = (offset: number) => boolean;

/** A number with its counter, if any, which becomes one token. */
export interface NumberExpression extends TextRange {
  reading: string;
  ruby: RubySpan[];
  /** Other plausible values of `reading`, most likely first. */
  alternativeReadings: string[];
}

export interface Numeral extends TextRange {
  surface: string;
  /** The output of `spellNumeral`. */
  spelling: string;
  /** The reading without a counter. */
  reading: string;
}

/** Text after a numeral, with its reading before any sound change. */
export interface Affix {
  surface: string;
  reading: string;
}

export interface CounterMatch {
  end: number;
  counter: Affix;
  /** What follows the counter in the same word (the 目 of 三回目); empty strings if nothing does. */
  suffix: Affix;
  /** Readings of the numeral, the counter and the suffix together, the usual one first. */
  readings: readonly string[];
  /** True if the context shows an ordinary word rather than a quantity (十分な). */
  isLexiconWord: boolean;
}
