import { containsKanji } from '../text/script';
import type { Token } from '../token';
import { findRecords, toSearchKey } from './database';
import { lookUpWord } from './lookUpWord';
import { findNeighbours } from './neighbours';
import type { EntryRecord, FormRecord } from './records';
import type { SqlQuery, WordMatch } from './types';

/** Consecutive tokens, with the last one in a form under which a phrase may be listed. */
interface PhraseCandidate {
  firstIndex: number;
  lastIndex: number;
  spelling: string;
  reading: string;
}

const MAX_PHRASE_TOKEN_COUNT = 7;
const MAX_PHRASE_COUNT = 2;
const PHRASE_CODES = /^(exp|conj|prt|adv)$/;
const NEGATIVE_ENDING_PATTERN = /な(かった|く|ければ|い).*$/;

/** Returns the token as written, in dictionary form and, if it is negative, in the plain negative. */
function listEndings({
  normalizedSurface,
  reading,
  lemma,
  lemmaReading,
}: Token): [spelling: string, reading: string][] {
  const toPlainNegative = (text: string): string =>
    text.replace(/^(あり|ござい)ません.*/, 'ない').replace(NEGATIVE_ENDING_PATTERN, 'ない');
  return [
    ...new Map([
      [normalizedSurface, reading],
      [toPlainNegative(normalizedSurface), toPlainNegative(reading)],
      [lemma, lemmaReading],
    ]),
  ];
}

/** Returns the candidates that contain `tokens[index]`, longest first. */
function listCandidates(tokens: readonly Token[], index: number): PhraseCandidate[] {
  const candidates: PhraseCandidate[] = [];
  for (let tokenCount = MAX_PHRASE_TOKEN_COUNT; tokenCount >= 1; tokenCount--) {
    for (let firstIndex = Math.max(0, index - tokenCount + 1); firstIndex <= index; firstIndex++) {
      const lastIndex = firstIndex + tokenCount - 1;
      const words = tokens.slice(firstIndex, lastIndex + 1);
      if (
        words.length < tokenCount ||
        words.some(word => word.pos === 'symbol' || word.pos === 'whitespace')
      ) {
        continue;
      }
      const leadingWords = words.slice(0, -1);
      for (const [spelling, reading] of listEndings(tokens[lastIndex])) {
        candidates.push({
          firstIndex,
          lastIndex,
          spelling: leadingWords.map(word => word.normalizedSurface).join('') + spelling,
          reading: leadingWords.map(word => word.reading).join('') + reading,
        });
      }
    }
  }
  return candidates.filter(candidate => candidate.spelling !== tokens[index].lemma);
}

/**
 * The text may use kana for some of the phrase's kanji (気をつける for 気を付ける). Without an exact
 * spelling in kanji, only expressions count, so that は followed by い is not taken for はい.
 */
function findPhraseForm({ spelling, reading }: PhraseCandidate, record: EntryRecord): FormRecord | undefined {
  const kanji = [...spelling].filter(containsKanji);
  const isExpression = record.senses[0].pos.some(code => PHRASE_CODES.test(code));
  return record.forms.find(
    form =>
      toSearchKey(form.reading) === reading &&
      (isExpression
        ? kanji.every(character => form.spelling.includes(character))
        : kanji.length > 0 && form.spelling === spelling),
  );
}

/** Returns the set phrases and compounds that contain `tokens[index]`, longest first. */
export async function findPhrases(
  sql: SqlQuery,
  tokens: readonly Token[],
  index: number,
): Promise<WordMatch[]> {
  const candidates = listCandidates(tokens, index);
  const records = await findRecords(
    sql,
    candidates.flatMap(({ spelling, reading }) => [spelling, reading]),
  );
  const phrases: WordMatch[] = [];
  for (const candidate of candidates) {
    const { firstIndex, lastIndex, spelling, reading } = candidate;
    const { start } = tokens[firstIndex];
    const { end, pos } = tokens[lastIndex];
    const [form] = [spelling, reading]
      .flatMap(word => records.get(word) ?? [])
      .flatMap(record => findPhraseForm(candidate, record) ?? []);
    if (
      form &&
      phrases.length < MAX_PHRASE_COUNT &&
      !phrases.some(phrase => phrase.start === start && phrase.end === end)
    ) {
      const lemma = containsKanji(spelling) ? form.spelling : spelling;
      const neighbours = findNeighbours(tokens, firstIndex, lastIndex);
      const query = { lemma, lemmaReading: reading, normalizedSurface: lemma, pos, neighbours };
      const { entries } = await lookUpWord(sql, query);
      phrases.push({ start, end, query, entry: entries[0] });
    }
  }
  return phrases;
}
