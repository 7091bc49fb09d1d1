import { containsKanji } from '../text/script';
import { findKanji } from './database';
import { isUsuallyKana, type RankedEntry, rankEntries } from './rankEntries';
import { findPosLabel, USAGE_LABELS } from './tagLabels';
import type { ConjugationStep, DictEntry, KanjiDetails, SqlQuery, WordQuery } from './types';

interface LookupResult {
  entries: DictEntry[];
  /** How the word derives from the first entry. */
  conjugation: ConjugationStep[];
}

/** A word that the text and common usage both write in kana keeps that spelling: する, not 為る. */
function selectHeadword(entry: RankedEntry): string {
  const isKana = !containsKanji(entry.variant.lemma) && isUsuallyKana(entry);
  return isKana ? entry.form.reading : entry.form.spelling.normalize('NFKC');
}

function toDictEntry(entry: RankedEntry, kanji: readonly KanjiDetails[]): DictEntry {
  const { record, form } = entry;
  const headword = selectHeadword(entry);
  const senses = entry.senses.map(({ sense, index }) => ({
    id: `${record.id}.${index + 1}`,
    glosses: sense.glosses,
    pos: [...new Set(sense.pos.flatMap(code => findPosLabel(code) ?? []))],
    tags: sense.tags.filter(code => code !== 'uk').flatMap(code => USAGE_LABELS.get(code) ?? []),
  }));
  const homographs = record.forms.filter(
    other => other.spelling === form.spelling && other.usage !== 'irregular',
  );
  return {
    id: String(record.id),
    headword,
    readings: [...new Set([form, ...homographs].map(({ reading }) => reading))],
    pos: senses[0].pos,
    senses,
    kanjiGrades: [...headword].flatMap(
      character => kanji.find(({ literal }) => literal === character)?.grade ?? [],
    ),
    isUsuallyKana: isUsuallyKana(entry),
    isCommon: record.forms.some(other => other.usage === 'common' && other.reading === form.reading),
  };
}

export async function lookUpWord(sql: SqlQuery, query: WordQuery): Promise<LookupResult> {
  const ranked = await rankEntries(sql, query);
  const kanji = await findKanji(sql, ranked.map(selectHeadword).join(''));
  return {
    entries: ranked.map(entry => toDictEntry(entry, kanji)),
    conjugation: ranked[0]?.conjugation ?? [],
  };
}
