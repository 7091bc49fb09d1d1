import { memoizeAsync } from '../memoizeAsync';
import { createAnalyzer } from './createAnalyzer';
import type { Analyzer } from './types';

export function createLazyAnalyzer(loadLexicon: () => Promise<ArrayBuffer>, dataVersion: string): Analyzer {
  const loadAnalyzer = memoizeAsync(async () => createAnalyzer(await loadLexicon()));
  return {
    dataVersion,
    analyze: async text => (await loadAnalyzer()).analyze(text),
    loadTextScorer: async () => (await loadAnalyzer()).scoreText,
  };
}
