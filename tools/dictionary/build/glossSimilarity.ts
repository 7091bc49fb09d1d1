/** Two gloss lists name the same sense when their similarity exceeds this. */
export const SAME_SENSE_SIMILARITY = 0.5;

function toGlossSet(glosses: readonly string[]): Set<string> {
  return new Set(
    glosses
      .map(gloss =>
        gloss
          .replace(/\([^)]*\)/g, '')
          .replace(/\s+/g, ' ')
          .trim()
          .toLowerCase(),
      )
      .filter(Boolean),
  );
}

/** Returns the Jaccard similarity of two gloss lists, ignoring case and text in parentheses. */
export function computeGlossSimilarity(left: readonly string[], right: readonly string[]): number {
  const [leftSet, rightSet] = [left, right].map(toGlossSet);
  const commonCount = [...leftSet].filter(gloss => rightSet.has(gloss)).length;
  return commonCount / (leftSet.size + rightSet.size - commonCount || 1);
}
