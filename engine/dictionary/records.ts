/** The storage format of the `entries` table, shared by the builder and the app. */

/** One spelling with one reading. They are equal for a kana word. */
export interface FormRecord {
  spelling: string;
  reading: string;
  usage: 'common' | 'regular' | 'irregular';
}

export interface SenseRecord {
  /** EDICT codes. */
  pos: string[];
  /** EDICT codes. */
  tags: string[];
  glosses: string[];
  /** The weight of each context feature; see `listContextFeatures`. */
  weights: Map<string, number>;
}

export interface EntryRecord {
  id: number;
  /** Most usual first. */
  forms: FormRecord[];
  senses: SenseRecord[];
  /** Context feature weights that select this entry among its homophones when the text uses kana. */
  kanaWeights: Map<string, number>;
}

const ROW_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';
/** The ASCII unit separator, which no gloss contains. */
export const LIST_SEPARATOR = '\u001f';
const USAGE_MARKERS = { common: 'c', regular: '', irregular: 'i' };

export function decodeList(text: string): string[] {
  return text === '' ? [] : text.split(LIST_SEPARATOR);
}

function encodeRows(rows: string[][]): string {
  return rows.map(fields => fields.join(FIELD_SEPARATOR).trimEnd()).join(ROW_SEPARATOR);
}

function decodeRows(text: string): string[][] {
  return text.split(ROW_SEPARATOR).map(row => row.split(FIELD_SEPARATOR));
}

export function encodeWeights(weights: ReadonlyMap<string, number>): string {
  return [...weights].map(([feature, weight]) => `${feature}=${weight}`).join(' ');
}

/** Decodes only `features`, because a particle has thousands of weights and a lookup needs few. */
export function decodeWeights(text: string, features: readonly string[]): Map<string, number> {
  const paddedText = ` ${text} `;
  const weights = new Map<string, number>();
  for (const feature of text === '' ? [] : features) {
    const key = ` ${feature}=`;
    const keyStart = paddedText.indexOf(key);
    if (keyStart >= 0) {
      const valueStart = keyStart + key.length;
      weights.set(feature, Number(paddedText.slice(valueStart, paddedText.indexOf(' ', valueStart))));
    }
  }
  return weights;
}

export function encodeForms(forms: readonly FormRecord[]): string {
  return encodeRows(
    forms.map(({ spelling, reading, usage }) => [
      spelling,
      reading === spelling ? '' : reading,
      USAGE_MARKERS[usage],
    ]),
  );
}

export function decodeForms(text: string): FormRecord[] {
  return decodeRows(text).map(([spelling, reading, marker]) => ({
    spelling,
    reading: reading || spelling,
    usage:
      marker === USAGE_MARKERS.common
        ? 'common'
        : marker === USAGE_MARKERS.irregular
          ? 'irregular'
          : 'regular',
  }));
}

export function encodeSenses(senses: readonly SenseRecord[]): string {
  return encodeRows(
    senses.map(({ glosses, pos, tags, weights }) => [
      ...[glosses, pos, tags].map(list => list.join(LIST_SEPARATOR)),
      encodeWeights(weights),
    ]),
  );
}

export function decodeSenses(text: string, features: readonly string[]): SenseRecord[] {
  return decodeRows(text).map(([glosses, pos = '', tags = '', weights = '']) => ({
    glosses: decodeList(glosses),
    pos: decodeList(pos),
    tags: decodeList(tags),
    weights: decodeWeights(weights, features),
  }));
}
