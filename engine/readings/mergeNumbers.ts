import type { Morpheme } from '../analyzer/morpheme';
import type { SuffixRule, WordClass } from '../analyzer/wordClass';
import { canStartNumeral } from './numbers/numeralCharacters';
import { readNumberExpression } from './numbers/readNumberExpression';

const IDENTITY_RULE: SuffixRule = { removedLength: 0, suffix: '' };
const NUMBER_CLASS: WordClass = {
  pos: 'number',
  role: 'standalone',
  hasKatakana: true,
  lemmaRule: IDENTITY_RULE,
  lemmaReadingRule: IDENTITY_RULE,
};
/** IPADIC's connection id of counters. */
const COUNTER_CONNECTION_ID = 1300;
const KANJI_ZERO = '〇';
const KANJI_ZERO_CODE = KANJI_ZERO.charCodeAt(0);

/** Replaces the morphemes of each numeral and its counter with one morpheme that is read by rule. */
export function mergeNumbers(text: string, morphemes: readonly Morpheme[]): Morpheme[] {
  const merged: Morpheme[] = [];
  let index = 0;

  function findIndexAtOrAfter(offset: number): number {
    let laterIndex = index;
    while (laterIndex < morphemes.length && morphemes[laterIndex].start < offset) {
      laterIndex++;
    }
    return laterIndex;
  }
  const isBoundary = (offset: number): boolean =>
    (morphemes[findIndexAtOrAfter(offset)]?.start ?? text.length) === offset;

  while (index < morphemes.length) {
    const morpheme = morphemes[index];
    const firstCode = text.charCodeAt(morpheme.start);
    const expression = canStartNumeral(firstCode)
      ? readNumberExpression(text, morpheme.start, isBoundary)
      : null;
    // Without another digit or a counter, 〇 is a bullet or a placeholder.
    const isCircle = firstCode === KANJI_ZERO_CODE && (expression ?? morpheme).end === morpheme.start + 1;
    if (expression === null || isCircle) {
      merged.push(isCircle ? { ...morpheme, candidateList: 0, ruby: [], reading: KANJI_ZERO } : morpheme);
      index++;
      continue;
    }
    merged.push({
      start: expression.start,
      end: expression.end,
      entry: 0,
      connectionId: COUNTER_CONNECTION_ID,
      candidateList: 0,
      wordClass: NUMBER_CLASS,
      ruby: expression.ruby,
      reading: expression.reading,
      alternatives: expression.alternativeReadings.map(reading => ({
        wordClass: NUMBER_CLASS,
        ruby: [],
        reading,
      })),
      isReadingGuessed: false,
    });
    index = findIndexAtOrAfter(expression.end);
  }
  return merged;
}
