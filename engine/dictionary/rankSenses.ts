import { containsKanji } from '../text/script';
import { sumWeights } from './contextFeatures';
import { hasGlossOverlap } from './glossOverlap';
import { computePosAgreement } from './posAgreement';
import type { SenseRecord } from './records';
import type { WordQuery } from './types';

export interface RankingContext {
  query: WordQuery;
  features: readonly string[];
  /** The English meanings of the nearest nouns. */
  glossWords: ReadonlySet<string>;
}

export interface RankedSense {
  sense: SenseRecord;
  /** The position in dictionary order. */
  index: number;
  /** An unnormalized log probability. */
  score: number;
}

const POS_WEIGHT = 5;
const DICTIONARY_ORDER_WEIGHT = -0.6;
const GLOSS_OVERLAP_WEIGHT = 2;
const RARE_WEIGHT = -2;
const SCRIPT_WEIGHT = 0.5;
const COUNTER_WEIGHT = 2;
const TRANSITIVITY_WEIGHT = 0.5;
const RARE_TAGS = /^(arch|obs|obsc|rare|.+:)$/;

/** Archaic, obscure and dialect senses are rare in the texts that learners read. */
export function scoreRarity(sense: SenseRecord): number {
  return sense.tags.some(tag => RARE_TAGS.test(tag)) ? RARE_WEIGHT : 0;
}

/** Scores what EDICT itself says about the sense, so it applies to entries without learned weights. */
function computePriorScore(sense: SenseRecord, index: number, { query, glossWords }: RankingContext): number {
  const [previousWord] = query.neighbours.before;
  const followsNumber = previousWord?.pos === 'number' || previousWord?.lemma === '何';
  const conditionalWeights: [condition: boolean, weight: number][] = [
    [hasGlossOverlap(sense.glosses, glossWords), GLOSS_OVERLAP_WEIGHT],
    [sense.tags.includes('uk'), containsKanji(query.lemma) ? 0 : SCRIPT_WEIGHT],
    [sense.pos.includes('ctr') && followsNumber, COUNTER_WEIGHT],
    [sense.pos[0] === 'ctr' && !followsNumber, -COUNTER_WEIGHT],
    [sense.pos.includes('vt') && previousWord?.lemma === 'を', TRANSITIVITY_WEIGHT],
  ];
  return conditionalWeights.reduce(
    (score, [condition, weight]) => (condition ? score + weight : score),
    POS_WEIGHT * computePosAgreement(query.pos, sense.pos) +
      DICTIONARY_ORDER_WEIGHT * Math.log(index + 1) +
      scoreRarity(sense),
  );
}

/** Returns `senses` best first. */
export function rankSenses(senses: readonly SenseRecord[], context: RankingContext): RankedSense[] {
  return senses
    .map((sense, index) => ({
      sense,
      index,
      score: computePriorScore(sense, index, context) + sumWeights(sense.weights, context.features),
    }))
    .sort((left, right) => right.score - left.score);
}
