import { findNeighbours } from '../../engine/dictionary/neighbours';
import type { Dictionary, Neighbours, WordDetails, WordQuery } from '../../engine/dictionary/types';
import type { LoadedAnalyzer } from '../../engine/analyzer/types';
import type { TextRange, Token } from '../../engine/token';

/** Returns the neighbours of the piece of `token` that begins at `start`. */
function findPieceNeighbours(token: Token, tokens: readonly Token[], start: number): Neighbours {
  const { before, after } = findNeighbours(tokens, token.index, token.index);
  const head = { ...token, normalizedSurface: token.normalizedSurface.slice(0, start - token.start) };
  return { before: [head, ...before], after };
}

/** Returns the query for an auxiliary inside a conjugated word, such as みる in 食べてみる. */
function findAuxiliaryQuery(
  { token, conjugation }: WordDetails,
  tokens: readonly Token[],
  start: number,
): WordQuery | undefined {
  const offset = start - token.start;
  const step = conjugation.find(
    ({ form, suffix }) =>
      suffix !== '' && token.normalizedSurface.slice(0, offset).endsWith(form.slice(0, -suffix.length)),
  );
  return (
    step && {
      lemma: step.suffix,
      lemmaReading: step.suffix,
      normalizedSurface: token.normalizedSurface.slice(offset),
      pos: 'auxiliary',
      neighbours: findPieceNeighbours(token, tokens, start),
    }
  );
}

/** Returns the query for the counter of a number that has an entry as a whole, such as 時 in 7時. */
async function findCounterQuery(
  dictionary: Dictionary,
  token: Token,
  tokens: readonly Token[],
  { start, end }: TextRange,
): Promise<WordQuery> {
  const lemma = token.normalizedSurface.slice(start - token.start, end - token.start);
  const neighbours = findPieceNeighbours(token, tokens, start);
  const readings = (await dictionary.lookup(lemma, 'suffix', neighbours)).flatMap(entry => entry.readings);
  const lemmaReading = readings.find(reading => token.reading.endsWith(reading)) ?? '';
  return { lemma, lemmaReading, normalizedSurface: lemma, pos: 'suffix', neighbours };
}

/** Analyzes the range apart from the text on both sides, so that it gets tokens of its own. */
function analyzeSeparately(analyzer: LoadedAnalyzer, text: string, { start, end }: TextRange): Token[] {
  return [
    [0, start],
    [start, end],
    [end, text.length],
  ]
    .flatMap(([from, to]) =>
      analyzer
        .analyze(text.slice(from, to))
        .map(token => ({ ...token, start: token.start + from, end: token.end + from })),
    )
    .map((token, index) => ({ ...token, index }));
}

/**
 * Returns the lookup that the Word sheet makes for `range`: that of the word, of a set phrase or of
 * a part. Corpora also label pieces of a word, which no tap selects; those get a lookup of their own.
 */
export async function findQueryForRange(
  analyzer: LoadedAnalyzer,
  dictionary: Dictionary,
  text: string,
  range: TextRange,
): Promise<WordQuery | undefined> {
  const { start, end } = range;
  const findQuery = async (tokens: readonly Token[]): Promise<WordQuery | undefined> => {
    // An honorific prefix belongs to the range of お会いする, but is not the labelled word.
    const index = tokens.findIndex(
      token => token.end > start && (token.pos !== 'prefix' || token.end >= end),
    );
    const details = await dictionary.describeWord(tokens, index);
    const { token, match, parts, phrases } = details;
    const lastTokenEnd = tokens.find(other => other.end >= end)?.end ?? end;
    const phrase = phrases.find(other => other.start === start && other.end <= lastTokenEnd);
    if (phrase && (start < token.start || token.end < end)) {
      return phrase.query;
    }
    const stemLength =
      match && /^(verb|iAdjective)$/.test(token.pos) ? match.entry.headword.length - 1 : token.lemma.length;
    if (start <= token.start && Math.min(token.end, token.start + stemLength) <= end) {
      return (match ?? parts[0])?.query;
    }
    return (
      parts.find(part => part.start === start)?.query ??
      findAuxiliaryQuery(details, tokens, start) ??
      (token.pos === 'number' && start > token.start
        ? findCounterQuery(dictionary, token, tokens, range)
        : undefined)
    );
  };
  return (await findQuery(analyzer.analyze(text))) ?? findQuery(analyzeSeparately(analyzer, text, range));
}
