import type { CompiledLattice } from './compileLattice';
import type { LexiconRow } from './ipadic';

const LOOKALIKE_COST = 6000;
const KANJI_AND_PARTICLE_PATTERN = /^[一-鿿][がはをのへもと]$|^[がはのへもとにで][一-鿿]$/;
/** The group is the verb stem before う or ん. */
const VERB_FORM_PATTERN = /^([一-鿿][ぁ-ん])[うん]$|^[一-鿿]ろ$/;

function isVerbForm(surface: string, { rowsBySurface }: CompiledLattice): boolean {
  const match = VERB_FORM_PATTERN.exec(surface);
  const rows = match === null ? [] : (rowsBySurface.get(match[1] ?? surface) ?? []);
  return rows.some(row => /^(未然|命令)/.test(row.conjugationForm));
}

/** Nouns with one kanji in kana, such as 入ろう (入牢), 横が (横臥) and と金, nearly always match by accident. */
export function demoteHalfKanaSpelling(row: LexiconRow, base: CompiledLattice): LexiconRow {
  const isLookalike =
    row.tag.startsWith('名詞') &&
    (KANJI_AND_PARTICLE_PATTERN.test(row.surface) || isVerbForm(row.surface, base));
  return isLookalike ? { ...row, cost: row.cost + LOOKALIKE_COST } : row;
}
