import type { Token } from '../token';

/** Returns the cost of the best lattice path through `text`; lower is more plausible Japanese. */
export type TextScorer = (text: string) => number;

/** The synchronous analyzer over a lexicon that is already in memory. */
export interface LoadedAnalyzer {
  analyze(text: string): Token[];
  scoreText: TextScorer;
}

/** The analyzer service. It loads the lexicon on first use, and again after a failed load. */
export interface Analyzer {
  /** Changes whenever the same text could yield different tokens. */
  readonly dataVersion: string;
  analyze(text: string): Promise<Token[]>;
  loadTextScorer(): Promise<TextScorer>;
}
