import { createReadingSelector } from '../readings/contextModel';
import { guessReadings } from '../readings/guessReadings';
import { joinBrokenWords } from '../readings/joinBrokenWords';
import { mergeNumbers } from '../readings/mergeNumbers';
import { restoreStretchedWords } from '../readings/restoreStretchedWords';
import { normalizeText } from '../text/normalize';
import { createPathFinder, mapPath } from './lattice';
import { readLexicon } from './lexiconFormat';
import { createMorphemeDecoder } from './morpheme';
import { TokenListBuilder } from './tokenListBuilder';
import type { LoadedAnalyzer } from './types';

const MAX_SENTENCE_LENGTH = 1000;

/**
 * Returns the text from `offset` through the next full stop, where all lattice paths meet anyway.
 * Searching one sentence at a time keeps the working set small, so that cost stays linear.
 */
function takeSentence(text: string, offset: number): string {
  const head = text.slice(offset, offset + MAX_SENTENCE_LENGTH);
  const fullStopEnd = head.indexOf('。') + 1;
  if (fullStopEnd > 0 || head.length < MAX_SENTENCE_LENGTH) {
    return fullStopEnd > 0 ? head.slice(0, fullStopEnd) : head;
  }
  const pauseEnd = Math.max(head.lastIndexOf('\n'), head.lastIndexOf('、'), head.lastIndexOf(' ')) + 1;
  return pauseEnd > 0 ? head.slice(0, pauseEnd) : head.replace(/[\ud800-\udbff]$/, '');
}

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
      const builder = new TokenListBuilder(source, mapped, lexicon);
      let offset = 0;
      while (offset < mapped.text.length) {
        const text = takeSentence(mapped.text, offset);
        const morphemes = mergeNumbers(text, mapPath(findBestPath(text), decoder.decodeMorpheme));
        selectReadings(text, morphemes);
        guessReadings(lexicon, text, morphemes);
        builder.addSentence(text, offset, morphemes);
        offset += text.length;
      }
      return builder.finishTokens();
    },
    scoreText: text => findBestPath(normalizeText(text).text).pathCost,
  };
}
