import { mergeNumbers } from '../readings/mergeNumbers';
import { normalizeText } from '../text/normalize';
import { buildTokens } from './buildTokens';
import { createPathFinder, mapPath } from './lattice';
import { readLexicon } from './lexiconFormat';
import { createMorphemeDecoder } from './morpheme';
import type { LoadedAnalyzer } from './types';

/** Uses `lexiconBuffer` in place and never writes to it. Throws if it is truncated or not a lexicon. */
export function createAnalyzer(lexiconBuffer: ArrayBuffer): LoadedAnalyzer {
  const lexicon = readLexicon(lexiconBuffer);
  const findBestPath = createPathFinder(lexicon);
  const decoder = createMorphemeDecoder(lexicon);

  return {
    analyze(source) {
      const mapped = normalizeText(source);
      const morphemes = mergeNumbers(mapped.text, mapPath(findBestPath(mapped.text), decoder.decodeMorpheme));
      return buildTokens(source, mapped, morphemes, lexicon.kanjiGrades);
    },
    scoreText: text => findBestPath(normalizeText(text).text).pathCost,
  };
}
