import { toKatakana } from '../text/kana';
import { containsKanji } from '../text/script';
import { parseConjugation } from './conjugation/parseConjugation';
import { listWordClasses } from './conjugation/wordClasses';
import { listContextFeatures, sumWeights } from './contextFeatures';
import { findRecords, toSearchKey } from './database';
import { hasGlossOverlap, listGlossWords } from './glossOverlap';
import { type LemmaVariant, listLemmaVariants } from './lemmaVariants';
import { computePosAgreement } from './posAgreement';
import { type RankedSense, type RankingContext, rankSenses, scoreRarity } from './rankSenses';
import type { EntryRecord, FormRecord } from './records';
import type { ConjugationStep, SqlQuery, WordQuery } from './types';

export interface RankedEntry {
  record: EntryRecord;
  variant: LemmaVariant;
  /** The spelling and reading that `variant` matched. */
  form: FormRecord;
  /** Null when the entry's conjugation class cannot produce the surface form. */
  conjugation: ConjugationStep[] | null;
  senses: RankedSense[];
}

const USAGE_WEIGHTS = { common: 2, regular: 0, irregular: -2 };
const READING_WEIGHT = 5;
const POS_WEIGHT = 6;
const KANA_SPELLING_WEIGHTS = { common: 2.5, regular: 1.5, irregular: 0 };
const EXACT_SCRIPT_WEIGHT = 2;
const CONJUGATION_WEIGHT = 5;
const GLOSS_OVERLAP_WEIGHT = 1;
const CONTEXT_WORD_COUNT = 3;

function scoreForm(form: FormRecord, { lemma, reading }: LemmaVariant): number {
  const lemmaKey = toSearchKey(lemma);
  const readingKey = toSearchKey(form.reading);
  if (toSearchKey(form.spelling) !== lemmaKey && readingKey !== lemmaKey) {
    return -Infinity;
  }
  return (
    USAGE_WEIGHTS[form.usage] +
    (readingKey === lemmaKey || readingKey === reading ? READING_WEIGHT : 0) +
    (form.reading === lemma || form.spelling.normalize('NFKC') === lemma ? EXACT_SCRIPT_WEIGHT : 0)
  );
}

export function isUsuallyKana({ form, senses }: RankedEntry): boolean {
  return (
    form.spelling === form.reading ||
    senses.some(({ sense, index }, rank) => (rank === 0 || index === 0) && sense.tags.includes('uk'))
  );
}

function scoreEntry(entry: RankedEntry, { features, glossWords }: RankingContext): number {
  const { record, variant, form, conjugation, senses } = entry;
  // Native words are also written in katakana (リス), but loanwords are not written in hiragana.
  const isUsualSpelling =
    isUsuallyKana(entry) && [form.reading, toKatakana(form.reading)].includes(variant.lemma);
  const homophoneScore =
    sumWeights(record.kanaWeights, features) + (isUsualSpelling ? KANA_SPELLING_WEIGHTS[form.usage] : 0);
  return (
    scoreForm(form, variant) -
    variant.penalty +
    POS_WEIGHT *
      computePosAgreement(
        variant.pos,
        record.senses.flatMap(sense => sense.pos),
      ) +
    (containsKanji(variant.lemma) ? 0 : homophoneScore) +
    (conjugation === null ? 0 : CONJUGATION_WEIGHT) +
    (hasGlossOverlap(senses[0].sense.glosses, glossWords) ? GLOSS_OVERLAP_WEIGHT : 0) +
    scoreRarity(senses[0].sense)
  );
}

function sortByScore<Item>(items: readonly Item[], computeScore: (item: Item) => number): Item[] {
  return items
    .map(item => ({ item, score: computeScore(item) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

/** いります can only be a form of 要る, however much more frequent 居る is. */
function removeMisconjugated(entries: readonly RankedEntry[]): RankedEntry[] {
  const fittingEntries = entries.filter(entry => entry.conjugation !== null && entry.form.usage === 'common');
  return entries.filter(
    entry => entry.conjugation !== null || !fittingEntries.some(other => other.variant === entry.variant),
  );
}

/** Returns the entries that `query` may refer to, best first, each with its senses ranked. */
export async function rankEntries(sql: SqlQuery, query: WordQuery): Promise<RankedEntry[]> {
  const { before, after } = query.neighbours;
  const contextLemmas = [...before.slice(0, CONTEXT_WORD_COUNT), ...after.slice(0, 1)]
    .filter(word => word.pos === 'noun' && word.lemma !== query.lemma)
    .map(word => word.lemma);
  const variants = listLemmaVariants(query);
  const features = listContextFeatures(query);
  const records = await findRecords(
    sql,
    [...variants.map(variant => variant.lemma), ...contextLemmas],
    features,
  );
  const glossWords = new Set(
    contextLemmas
      .flatMap(lemma => records.get(lemma) ?? [])
      .filter(record => record.forms[0].usage === 'common')
      .flatMap(record => listGlossWords(record.senses[0].glosses.map(gloss => gloss.replace(/\(.*\)/, '')))),
  );
  const context = { query, features, glossWords };
  const entries = variants.flatMap(variant =>
    (records.get(variant.lemma) ?? []).map(record => {
      const wordClasses = listWordClasses(
        variant.lemma,
        record.senses.flatMap(sense => sense.pos),
      );
      return {
        record,
        variant,
        form: sortByScore(record.forms, form => scoreForm(form, variant))[0],
        conjugation: parseConjugation(variant.surface, variant.lemma, wordClasses),
        senses: rankSenses(record.senses, { ...context, query: { ...query, pos: variant.pos } }),
      };
    }),
  );
  return sortByScore(removeMisconjugated(entries), entry => scoreEntry(entry, context)).filter(
    (entry, index, ranked) => ranked.findIndex(other => other.record.id === entry.record.id) === index,
  );
}
