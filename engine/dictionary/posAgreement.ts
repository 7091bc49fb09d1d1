import type { PartOfSpeech } from '../token';

const NOUN_CODES = /^(n|n-t|n-adv|n-pr|pn|num|adj-no)$/;
const NOUN_LIKE_CODES = /^(n.*|pn|vs|adj-(na|no|f|t)|adv|exp|int)$/;

/** The EDICT codes that equal each part of speech, and those that the analyzer does not tell from it. */
const EDICT_CODES: Record<PartOfSpeech, readonly [equal: RegExp, related?: RegExp]> = {
  noun: [NOUN_CODES, NOUN_LIKE_CODES],
  properNoun: [NOUN_CODES, NOUN_LIKE_CODES],
  pronoun: [/^pn$/, NOUN_LIKE_CODES],
  number: [NOUN_CODES, NOUN_LIKE_CODES],
  verb: [/^v/, /^(exp|aux-v)$/],
  iAdjective: [/^adj-ix?$/, /^(exp|aux-adj)$/],
  naAdjective: [/^adj-(na|t)$/, NOUN_LIKE_CODES],
  adverb: [/adv/, NOUN_LIKE_CODES],
  adnominal: [/^adj-(pn|f)$/, /^(exp|pn|adj-na)$/],
  conjunction: [/^conj$/, /^(exp|adv)$/],
  interjection: [/^int$/, /^(exp|conj|adv)$/],
  particle: [/^(prt|conj)$/, /^(exp|aux)$/],
  auxiliary: [/^(aux.*|cop)$/, /^(exp|prt|suf)$/],
  prefix: [/pref$/, NOUN_LIKE_CODES],
  suffix: [/suf$|^ctr$/, NOUN_LIKE_CODES],
  symbol: [/^unc$/],
  whitespace: [/^unc$/],
};

const RELATED_POS_AGREEMENT = 0.7;

/** Returns 1 when one of the EDICT `codes` equals `pos`, 0 when all are unrelated to it. */
export function computePosAgreement(pos: PartOfSpeech, codes: readonly string[]): number {
  const [equal, related] = EDICT_CODES[pos];
  if (codes.some(code => equal.test(code))) {
    return 1;
  }
  return codes.some(code => related?.test(code)) ? RELATED_POS_AGREEMENT : 0;
}
