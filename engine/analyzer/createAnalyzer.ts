import { createReadingSelector } from '../readings/contextModel';
import { guessReadings } from '../readings/guessReadings';
import { joinBrokenWords } from '../readings/joinBrokenWords';
import { mergeNumbers } from '../readings/mergeNumbers';
import { restoreStretchedWords } from '../readings/restoreStretchedWords';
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
  const selectReadings = createReadingSelector(lexicon, decoder);

  return {
    analyze(source) {
      const joined = joinBrokenWords(normalizeText(source), findBestPath, decoder);
      const mapped = restoreStretchedWords(joined, findBestPath);
      const { text } = mapped;
      const morphemes = mergeNumbers(text, mapPath(findBestPath(text), decoder.decodeMorpheme));
      selectReadings(text, morphemes);
      guessReadings(lexicon, text, morphemes);
      return buildTokens(source, mapped, morphemes, lexicon);
    },
    scoreText: text => findBestPath(normalizeText(text).text).pathCost,
  };
}
