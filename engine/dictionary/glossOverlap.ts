const STOP_WORDS = new Set(
  'the and for with from into out off over one someone something oneself thing person etc esp usu not that this make have get take put give come being become used way time'.split(
    ' ',
  ),
);

/** Returns the English content words of `glosses`, without a plural -s. */
export function listGlossWords(glosses: readonly string[]): string[] {
  const words: string[] =
    glosses
      .join(' ')
      .toLowerCase()
      .match(/[a-z]{3,}/g) ?? [];
  return words.filter(word => !STOP_WORDS.has(word)).map(word => word.replace(/s$/, ''));
}

/**
 * Whether the notes in parentheses mention one of `contextWords`. EDICT names a sense's typical
 * objects there, as in "to put on (glasses)".
 */
export function hasGlossOverlap(glosses: readonly string[], contextWords: ReadonlySet<string>): boolean {
  const notes = glosses.join(' ').match(/\([^)]*\)/g) ?? [];
  return listGlossWords(notes).some(word => contextWords.has(word));
}
