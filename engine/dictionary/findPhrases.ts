import { containsKanji } from '../text/script';
import type { Token } from '../token';
import { findRecords, toSearchKey } from './database';
import { lookUpWord } from './lookUpWord';
import { findNeighbours, isWord } from './neighbours';
import { listPhraseCandidates, type PhraseCandidate } from './phraseCandidates';
import type { EntryRecord, FormRecord } from './records';
import type { SqlQuery, WordMatch } from './types';

const MAX_PHRASE_COUNT = 2;
const PHRASE_CODES = /^(exp|prt|adv)$/;

/** Whether a word with the EDICT `codes` is a phrase here, and not a coincidence such as は + い for はい. */
function isPlausibleExpression(
  { firstIndex, lastIndex, start }: PhraseCandidate,
  codes: string[],
  tokens: readonly Token[],
): boolean {
  if (firstIndex === lastIndex) {
    // A conjugated form counts only as a fixed formula, such as いただきます.
    return tokens[firstIndex].pos === 'verb' && codes.every(code => code === 'exp' || code === 'int');
  }
  if (start > tokens[firstIndex].start) {
    return codes.includes('exp');
  }
  const startsClause = firstIndex === 0 || !isWord(tokens[firstIndex - 1]);
  const isConjunction = codes.includes('conj') && (startsClause || tokens[firstIndex].pos !== 'particle');
  return isConjunction || codes.some(code => PHRASE_CODES.test(code));
}

/** An expression may be written with kana for some of its kanji (気をつける); a compound must match exactly. */
function findPhraseForm(
  candidate: PhraseCandidate,
  record: EntryRecord,
  tokens: readonly Token[],
): FormRecord | undefined {
  const kanji = [...candidate.spelling].filter(containsKanji);
  const forms = record.forms.filter(form => toSearchKey(form.reading) === candidate.reading);
  const [{ tags }] = record.senses;
  const pos = record.senses.flatMap(sense => sense.pos);
  if (isPlausibleExpression(candidate, pos, tokens)) {
    const allowsKana = kanji.length > 0 || pos.includes('exp') || tags.includes('uk');
    return forms.find(
      form =>
        form.spelling === candidate.spelling ||
        (allowsKana && kanji.every(character => form.spelling.includes(character))),
    );
  }
  const isCompound =
    kanji.length > 0 &&
    candidate.lastIndex > candidate.firstIndex &&
    tokens[candidate.lastIndex].pos !== 'particle';
  return forms.find(form => isCompound && form.spelling === candidate.spelling);
}

/** A kana phrase inside a longer one is a coincidence, as どうか is in かどうか. */
function isCoveredBy({ start, end, spelling }: PhraseCandidate, phrase: WordMatch): boolean {
  return containsKanji(spelling)
    ? phrase.start === start && phrase.end === end
    : phrase.start <= start && end <= phrase.end;
}

/** Returns the set phrases and compounds that contain `tokens[index]`, longest first. */
export async function findPhrases(
  sql: SqlQuery,
  tokens: readonly Token[],
  index: number,
): Promise<WordMatch[]> {
  const candidates = listPhraseCandidates(tokens, index);
  const records = await findRecords(
    sql,
    candidates.flatMap(({ spelling, reading }) => [spelling, reading]),
  );
  const phrases: WordMatch[] = [];
  for (const candidate of candidates) {
    const { firstIndex, lastIndex, start, end, spelling, reading } = candidate;
    const { pos } = tokens[lastIndex];
    const matches = [spelling, reading]
      .flatMap(word => records.get(word) ?? [])
      .filter(record => findPhraseForm(candidate, record, tokens));
    if (matches.length > 0 && !phrases.some(phrase => isCoveredBy(candidate, phrase))) {
      const lemma = containsKanji(spelling)
        ? findPhraseForm(candidate, matches[0], tokens)!.spelling
        : spelling;
      // The verb that a grammar pattern attaches to is its nearest neighbour.
      const neighbours = findNeighbours(
        tokens,
        start > tokens[firstIndex].start ? firstIndex + 1 : firstIndex,
        lastIndex,
      );
      const query = { lemma, lemmaReading: reading, normalizedSurface: lemma, pos, neighbours };
      const { entries } = await lookUpWord(sql, query);
      const entry = entries.find(({ id }) => matches.some(record => String(record.id) === id));
      if (entry) {
        phrases.push({ start, end, query, entry });
      }
    }
  }
  return phrases.slice(0, MAX_PHRASE_COUNT);
}
