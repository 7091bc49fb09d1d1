import { type PartOfSpeech, PARTS_OF_SPEECH } from '../token';

/** How a morpheme combines with its neighbours into a token. */
export const ROLES = [
  'standalone',
  'verb',
  'adjective',
  'suruNoun',
  'suruVerb',
  'inflection',
  'copula',
  'politeCopula',
  'teParticle',
  'aspectVerb',
  'contractedVerb',
  'ending',
] as const;

export type Role = (typeof ROLES)[number];

/** Replaces the last `removedLength` characters of a string with `suffix`. */
export interface SuffixRule {
  removedLength: number;
  suffix: string;
}

/** The grammar that many lexicon entries share. */
export interface WordClass {
  pos: PartOfSpeech;
  role: Role;
  /** False if the surface cannot contain katakana, so that its kana need no conversion. */
  hasKatakana: boolean;
  lemmaRule: SuffixRule;
  lemmaReadingRule: SuffixRule;
}

const SUFFIXES_OFFSET = 5;

/** The two suffixes follow the numeric fields, each terminated by a zero. */
export function decodeWordClass(record: Uint16Array): WordClass {
  const [lemmaSuffix, readingSuffix] = String.fromCharCode(...record.subarray(SUFFIXES_OFFSET)).split('\0');
  return {
    pos: PARTS_OF_SPEECH[record[0]],
    role: ROLES[record[1]],
    hasKatakana: record[2] === 1,
    lemmaRule: { removedLength: record[3], suffix: lemmaSuffix },
    lemmaReadingRule: { removedLength: record[4], suffix: readingSuffix },
  };
}

export function applySuffixRule(text: string, rule: SuffixRule): string {
  const stem = rule.removedLength === 0 ? text : text.slice(0, -rule.removedLength);
  return rule.suffix === '' ? stem : stem + rule.suffix;
}
