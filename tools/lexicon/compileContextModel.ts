import type { Lexicon } from '../../engine/analyzer/lexiconFormat';
import { ATTACHMENT_COUNT } from '../../engine/readings/attachment';
import { computeFeatureKey, getScope, hashText, ModelScope } from '../../engine/readings/contextFeatures';
import { getFirstSlot } from '../../engine/readings/contextModel';
import { listPriorFeatures } from './candidateTraits';
import { type ContextModel, sumWeights } from './modelFiles';
import { getStem } from './readingCandidates';
import type { Vocabulary } from './vocabulary';
import type { WordEncoder } from './wordEncoder';

interface CompiledContextModel extends Pick<Lexicon, 'candidateLists' | 'priorScores' | 'contextWeights'> {
  /** By entry: the offset of its record in `candidateLists`, or 0. */
  listOffsets: Int32Array;
}

type LabelIndexer = (stem: string, label: string) => number;

const MAX_LOAD_FACTOR = 0.65;
/** A reading with a sentence feature of this weight was the right one in some training sentence. */
const MIN_EVIDENCE_WEIGHT = 24;

function computeStemKey(stem: string): number {
  return computeFeatureKey(0, hashText(stem, 0, stem.length));
}

/** Numbers the labels of each stem from 0 in order of first use. */
function createLabelIndexer(): LabelIndexer {
  const labelsByStem = new Map<string, string[]>();
  return (stem, label) => {
    const labels = labelsByStem.get(stem) ?? [];
    labelsByStem.set(stem, labels);
    return labels.includes(label) ? labels.indexOf(label) : labels.push(label) - 1;
  };
}

function buildWeightTable(
  { wordWeights }: ContextModel,
  getLabelIndex: LabelIndexer,
): Int32Array<ArrayBuffer> {
  const weightCount = [...wordWeights.values()].reduce((count, weights) => count + weights.size, 1);
  const table = new Int32Array(2 << Math.ceil(Math.log2(weightCount / MAX_LOAD_FACTOR)));
  for (const [stemAndLabel, weights] of wordWeights) {
    const [stem, label] = stemAndLabel.split(' ');
    for (const [feature, weight] of weights) {
      const key = computeFeatureKey(computeStemKey(stem), feature);
      let slot = getFirstSlot(key, table.length);
      while (table[slot] !== 0) {
        slot = (slot + 2) % table.length;
      }
      table.set([key, (weight << 8) | getLabelIndex(stem, label)], slot);
    }
  }
  return table;
}

function computePriorScores(traits: string, { priorWeights }: ContextModel): number[] {
  return Array.from({ length: ATTACHMENT_COUNT }, (_, attachment) =>
    sumWeights(priorWeights, listPriorFeatures(traits, attachment)),
  );
}

function findScopes({ wordWeights }: ContextModel): Map<string, ModelScope> {
  const scopesByStem = new Map<string, ModelScope>();
  for (const [stemAndLabel, weights] of wordWeights) {
    const [stem] = stemAndLabel.split(' ');
    scopesByStem.set(stem, Math.max(scopesByStem.get(stem) ?? 0, ...[...weights.keys()].map(getScope)));
  }
  return scopesByStem;
}

export function compileContextModel(
  { entryRows, candidates }: Vocabulary,
  model: ContextModel,
  encoder: WordEncoder,
): CompiledContextModel {
  const getLabelIndex = createLabelIndexer();
  const scopesByStem = findScopes(model);
  const learnedReadings = new Set(
    [...model.wordWeights]
      .filter(([, weights]) =>
        [...weights].some(
          ([feature, weight]) => weight >= MIN_EVIDENCE_WEIGHT && getScope(feature) === ModelScope.Sentence,
        ),
      )
      .map(([stemAndLabel]) => stemAndLabel),
  );
  const distinctTraits = [...new Set(candidates.flat().map(candidate => candidate.traits))];
  const priorOffsets = new Map(distinctTraits.map((traits, index) => [traits, index * ATTACHMENT_COUNT]));

  // Offset 0 means "no candidates", so no list starts there.
  const candidateLists = [0];
  const listOffsets = Int32Array.from(candidates, (list, entry) => {
    if (list.length === 0) {
      return 0;
    }
    const stem = getStem(entryRows[entry].surface);
    const listOffset = candidateLists.length;
    candidateLists.push(computeStemKey(stem), scopesByStem.get(stem) ?? ModelScope.PriorsOnly, list.length);
    for (const { row, label, traits, offer } of list) {
      const isOffered =
        offer === 'always' || (offer === 'ifLearned' && learnedReadings.has(`${stem} ${label}`));
      const flagAndLabel = (Number(isOffered) << 8) | getLabelIndex(stem, label);
      candidateLists.push(encoder.encodeWord(row), priorOffsets.get(traits)!, flagAndLabel);
    }
    return listOffset;
  });
  return {
    listOffsets,
    candidateLists: Int32Array.from(candidateLists),
    priorScores: Int16Array.from(distinctTraits.flatMap(traits => computePriorScores(traits, model))),
    contextWeights: buildWeightTable(model, getLabelIndex),
  };
}
