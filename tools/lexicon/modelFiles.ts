import { readDataLines, writeDataLines } from './dataFiles';
import type { LexiconRow } from './ipadic';

export type Weights<Feature> = Map<Feature, number>;

/** Integer weights in units of 1 / `WEIGHT_SCALE`. */
export interface ContextModel {
  priorWeights: Weights<string>;
  /** By stem and label, joined by a space. */
  wordWeights: Map<string, Weights<number>>;
}

const COST_WEIGHTS_PATH = 'readings/cost-weights.tsv';
const PRIOR_WEIGHTS_PATH = 'readings/prior-weights.tsv';
const CONTEXT_WEIGHTS_PATH = 'readings/context-weights.tsv.gz';

function readNamedWeights(path: string): Weights<string> {
  const rows = readDataLines(path).map(line => line.split('\t'));
  return new Map(rows.map(([feature, weight]) => [feature, Number(weight)]));
}

function writeNamedWeights(path: string, description: string, weights: Weights<string>): void {
  writeDataLines(path, description, [...weights].map(pair => pair.join('\t')).sort());
}

export function sumWeights<Feature>(weights: Weights<Feature>, features: Feature[]): number {
  return features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
}

/** The features whose learned weights are added to the lattice cost of `row`. */
export function listCostFeatures(row: LexiconRow): string[] {
  const wordFeature = `${row.surface}:${row.connectionId}`;
  return /^(edict|enamdict)-/.test(row.origin) ? [wordFeature, row.origin] : [wordFeature];
}

export function readCostWeights(): Weights<string> {
  return readNamedWeights(COST_WEIGHTS_PATH);
}

export function writeCostWeights(weights: Weights<string>): void {
  writeNamedWeights(COST_WEIGHTS_PATH, 'Learned lattice cost adjustments: feature, cost.', weights);
}

export function readContextModel(): ContextModel {
  const wordWeights = readDataLines(CONTEXT_WEIGHTS_PATH).map((line): [string, Weights<number>] => {
    const [stemAndLabel, ...fields] = line.split('\t');
    const pairs = fields.map(field => field.split(':'));
    return [stemAndLabel, new Map(pairs.map(([feature, weight]) => [parseInt(feature, 16), Number(weight)]))];
  });
  return { priorWeights: readNamedWeights(PRIOR_WEIGHTS_PATH), wordWeights: new Map(wordWeights) };
}

export function writeContextModel({ priorWeights, wordWeights }: ContextModel): void {
  writeNamedWeights(
    PRIOR_WEIGHTS_PATH,
    'Learned weights shared by all words: feature, weight.',
    priorWeights,
  );
  const lines = [...wordWeights].map(([stemAndLabel, weights]) =>
    [
      stemAndLabel,
      ...[...weights].map(([feature, weight]) => `${feature.toString(16)}:${weight}`).sort(),
    ].join('\t'),
  );
  writeDataLines(
    CONTEXT_WEIGHTS_PATH,
    'Learned weights by stem and reading: feature hash:weight.',
    lines.sort(),
  );
}
