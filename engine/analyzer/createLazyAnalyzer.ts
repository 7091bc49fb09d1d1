import { createAnalyzer } from './createAnalyzer';
import type { Analyzer, LoadedAnalyzer } from './types';

export function createLazyAnalyzer(loadLexicon: () => Promise<ArrayBuffer>, dataVersion: string): Analyzer {
  let pendingAnalyzer: Promise<LoadedAnalyzer> | null = null;

  async function loadAnalyzer(): Promise<LoadedAnalyzer> {
    try {
      pendingAnalyzer ??= loadLexicon().then(createAnalyzer);
      return await pendingAnalyzer;
    } catch (error) {
      pendingAnalyzer = null;
      throw error;
    }
  }

  return {
    dataVersion,
    analyze: async text => (await loadAnalyzer()).analyze(text),
    loadTextScorer: async () => (await loadAnalyzer()).scoreText,
  };
}
