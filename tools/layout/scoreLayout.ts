import type { TextScorer } from '../../engine/analyzer/types';
import { sumBy } from '../../engine/layout/statistics';
import type { RecognizedPage } from '../../engine/layout/types';
import { getSelectedText } from './selectedText';

export interface LayoutCase extends RecognizedPage {
  kind: string;
  expected: string;
}

interface LayoutScore {
  characterErrorRate: number;
  exactPageRate: number;
}

/** Spaces are ignored, but line breaks count. */
function getScoredCharacters(text: string): string[] {
  return Array.from(
    text
      .normalize('NFKC')
      .replace(/[^\S\n]/g, '')
      .trim(),
  );
}

function computeEditDistance(expected: readonly string[], actual: readonly string[]): number {
  let distances = Array.from({ length: actual.length + 1 }, (_, index) => index);
  for (const character of expected) {
    const nextDistances = [distances[0] + 1];
    for (let index = 0; index < actual.length; index++) {
      const substitutionDistance = distances[index] + (character === actual[index] ? 0 : 1);
      nextDistances.push(Math.min(substitutionDistance, distances[index + 1] + 1, nextDistances[index] + 1));
    }
    distances = nextDistances;
  }
  return distances[actual.length];
}

export function scoreLayout(cases: readonly LayoutCase[], scoreText: TextScorer): LayoutScore {
  const results = cases.map(layoutCase => {
    const expected = getScoredCharacters(layoutCase.expected);
    const actual = getScoredCharacters(getSelectedText(layoutCase, scoreText));
    return { length: expected.length, errorCount: computeEditDistance(expected, actual) };
  });
  return {
    characterErrorRate: sumBy(results, result => result.errorCount) / sumBy(results, result => result.length),
    exactPageRate: results.filter(result => result.errorCount === 0).length / results.length,
  };
}
