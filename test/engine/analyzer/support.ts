import type { Token } from '../../../engine/token';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

export const analyzer = loadAnalyzer();

export function listSurfaces(text: string) {
  return analyzer.analyze(text).map(token => token.surface);
}

export function listRubyReadings(text: string) {
  return analyzer.analyze(text).flatMap(token => token.ruby.map(span => span.reading));
}

/** Returns the token that covers the first character of `word` in `text`. */
export function findToken(text: string, word: string): Token {
  return analyzer.analyze(text).find(token => token.end > text.indexOf(word))!;
}
