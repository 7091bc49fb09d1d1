import { addKanjiFeatures, hashText, TOPIC_TAG } from '../../engine/readings/contextFeatures';
import { readDataLines } from '../lexicon/dataFiles';

/** The topic features of one word that suggests `label` when it occurs near `stem`. */
export interface Cue {
  stem: string;
  label: string;
  features: number[];
}

function listTopicFeatures(word: string): number[] {
  const kanjiRun = /[々一-鿿]+/.exec(word)?.[0];
  if (kanjiRun === undefined) {
    return [TOPIC_TAG | hashText(word, 0, word.length)];
  }
  const features: number[] = [];
  addKanjiFeatures(kanjiRun, 0, kanjiRun.length, features);
  return features;
}

export function readCues(): Cue[] {
  return readDataLines('readings/cue-words.txt').flatMap(line => {
    const [stem, label, ...words] = line.split(/:? /);
    return words.map(word => ({ stem, label, features: listTopicFeatures(word) }));
  });
}
