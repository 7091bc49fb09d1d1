import { containsJapanese } from '../text/script';
import type { Token } from '../token';
import { createWordQuery } from './createWordQuery';
import { findKanji } from './database';
import { findParts } from './findParts';
import { findPhrases } from './findPhrases';
import { lookUpWord } from './lookUpWord';
import { splitQuantity } from './quantity';
import type { DictEntry, SqlQuery, WordDetails } from './types';

const MAX_OTHER_ENTRY_COUNT = 3;

/** EDICT capitalizes the glosses of places, brands and other names. */
function definesName(entry: DictEntry | undefined): boolean {
  return /^[A-Z]/.test(entry?.senses[0].glosses[0] ?? '');
}

/** Spelling variants of one word are separate entries with equal glosses, so only one is kept. */
function selectOtherEntries(entries: readonly DictEntry[]): DictEntry[] {
  const firstGlosses = entries.map(entry => entry.senses[0].glosses[0]);
  return entries
    .filter(
      (entry, index) => index > 0 && entry.isCommon && firstGlosses.indexOf(firstGlosses[index]) === index,
    )
    .slice(0, MAX_OTHER_ENTRY_COUNT);
}

export async function describeWord(
  sql: SqlQuery,
  tokens: readonly Token[],
  index: number,
): Promise<WordDetails> {
  const { start, end, lemma, normalizedSurface, pos } = tokens[index];
  const query = createWordQuery(tokens, index);
  const [{ entries, conjugation }, phrases, kanji] = await Promise.all([
    lookUpWord(sql, query),
    findPhrases(sql, tokens, index),
    findKanji(sql, normalizedSurface),
  ]);
  const [entry] = entries;
  const isName = pos === 'properNoun' && containsJapanese(lemma) && !definesName(entry);
  const isFunctionWord = query.pos === 'particle' || query.pos === 'auxiliary';
  return {
    token: { ...tokens[index], senseId: entry && !isName ? entry.senses[0].id : null },
    match: entry ? { start, end, query, entry } : null,
    otherEntries: isFunctionWord ? [] : selectOtherEntries(entries),
    isName,
    quantity: entry || isName ? null : splitQuantity(lemma).quantity,
    conjugation,
    parts: entry || isName ? [] : await findParts(sql, query, start),
    phrases: phrases.filter(phrase => phrase.entry.id !== entry?.id),
    kanji,
  };
}
