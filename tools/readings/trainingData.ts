import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { alignReading } from '../../engine/furigana/alignReading';
import { normalizeText } from '../../engine/text/normalize';
import { readJsonLines } from '../jsonLines';
import { readDataLines } from '../lexicon/dataFiles';
import { ACCIDENTAL_PHRASE_PATTERN } from '../lexicon/edictRows';
import type { EdictIndex } from '../lexicon/edictWords';
import { DATA_DIRECTORY } from '../paths';
import { getGoldSpans, type GoldSentence, type GoldSpan } from './scoreReadings';

export interface LabelledText {
  text: string;
  gold: GoldSpan[];
}

export interface TrainingSentence extends LabelledText {
  /** A corpus name, `own` for data/training/, or `edict`. */
  source: string;
}

const LABEL_PATTERN = /\{([^|]+)\|([^}]+)\}/g;
const MIN_PHRASE_LENGTH = 3;

/** Parses a line in which labelled words are written `{辛|から}い`. */
export function parseLabelledText(line: string): LabelledText {
  const gold: GoldSpan[] = [];
  let markupLength = 0;
  const text = line.replace(
    LABEL_PATTERN,
    (label: string, surface: string, reading: string, offset: number) => {
      const start = offset - markupLength;
      gold.push({ start, end: start + surface.length, readings: reading.split('|') });
      markupLength += label.length - surface.length;
      return surface;
    },
  );
  return { text, gold };
}

/** Skips the few sentences whose offsets normalization would shift. */
function toTrainingSentences(sentences: LabelledText[], source: string): TrainingSentence[] {
  return sentences.flatMap(({ text, gold }) => {
    const normalized = normalizeText(text);
    return normalized.sourceRanges === null ? [{ text: normalized.text, gold, source }] : [];
  });
}

/** Corpora label 日本 either way at random; the lexicon's にほん should not count as an error. */
function acceptNihon(span: GoldSpan): GoldSpan {
  return {
    ...span,
    readings: span.readings.flatMap(reading => [reading, reading.replace('にっぽん', 'にほん')]),
  };
}

export function readCorpus(dataDirectory: string, name: string): TrainingSentence[] {
  const sentences = readJsonLines<GoldSentence>(join(dataDirectory, 'readings', 'train', `${name}.jsonl.gz`));
  return toTrainingSentences(
    sentences.map(sentence => ({ text: sentence.text, gold: getGoldSpans(sentence).map(acceptNihon) })),
    name,
  );
}

export function readOwnSentences(): TrainingSentence[] {
  const lines = readdirSync(join(DATA_DIRECTORY, 'training'))
    .filter(fileName => fileName.endsWith('.txt'))
    .flatMap(fileName => readDataLines(join('training', fileName)));
  return toTrainingSentences(lines.map(parseLabelledText), 'own');
}

/** Returns EDICT's compounds and idioms as labelled text. */
export function listEdictPhrases(edict: EdictIndex): TrainingSentence[] {
  return [...edict].flatMap(([text, words]) => {
    const commonWords = words.filter(word => word.usage === 'common');
    const usualWords = commonWords.length > 0 ? commonWords : words.filter(word => word.usage === 'ordinary');
    const isAccidental = commonWords.length === 0 && ACCIDENTAL_PHRASE_PATTERN.test(text);
    if (text.length < MIN_PHRASE_LENGTH || usualWords.length === 0 || isAccidental) {
      return [];
    }
    const alignments = usualWords.map(word => alignReading(text, word.reading));
    const gold = alignments[0].map(({ start, end }) => {
      const spans = alignments.flat().filter(span => span.start === start && span.end === end);
      return { start, end, readings: spans.map(span => span.reading) };
    });
    return [{ text, gold, source: 'edict' }];
  });
}
