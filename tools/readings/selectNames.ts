// Writes the subset of ENAMDICT that the lexicon uses: tsx tools/readings/selectNames.ts ENAMDICT_FILE
import { readFileSync } from 'node:fs';
import { toHiragana } from '../../engine/text/kana';
import { exitWithUsageError } from '../commandLine';
import { writeDataLines } from '../lexicon/dataFiles';
import { groupBy } from '../lexicon/groupBy';
import { isName } from '../lexicon/ipadic';
import { createRowFactory, type NewWord, TAGS_BY_POS_CODE } from '../lexicon/rowFactory';
import { toLexiconKey } from '../lexicon/variantKanji';
import { buildVocabulary, NAMES_PATH, type Vocabulary } from '../lexicon/vocabulary';

interface Name {
  surface: string;
  reading: string;
  /** ENAMDICT's codes: p place, st station, s surname, g, f and m given name, h a particular person. */
  kinds: string[];
}

/** A name as it occurs inside a longer one, which is the only sign of frequency that ENAMDICT gives. */
interface Use {
  surface: string;
  reading: string;
  posCode: string;
  weight: number;
}

const COSTS_BY_POS_CODE: Record<string, number> = {
  place: 9000,
  surname: 9000,
  given: 9000,
  person: 7000,
  name: 8000,
};
/** A place is better known the larger the unit that is named after it. */
const WEIGHTS_BY_PLACE_SUFFIX: Record<string, number> = { 県: 50, 市: 20, 区: 20, 駅: 5, 郡: 3, 温泉: 3 };
const LANDMARK_PATTERN = /^..+([市区郡村駅山岳川島湖寺城港湾峠]|神社|神宮|大社|温泉|半島|高原|街道)$/;
const MIN_NEW_PLACE_WEIGHT = 5;
const MIN_WEIGHT = 2;

function readNames(path: string): Name[] {
  const lines = new TextDecoder('euc-jp').decode(readFileSync(path)).split('\n');
  return lines.flatMap(line => {
    const match = /^([ぁ-ゖァ-ヺー々一-鿿]+) \[([ぁ-ゖァ-ヶー]+)\] \/\(([a-z,]+)\)/.exec(line);
    return match
      ? [{ surface: toLexiconKey(match[1]), reading: toHiragana(match[2]), kinds: match[3].split(',') }]
      : [];
  });
}

function listUses(name: Name, namesBySurface: Map<string, Name[]>): Use[] {
  const uses: Use[] = [];
  for (let length = 1; length < name.surface.length; length++) {
    const surface = name.surface.slice(0, length);
    const rest = name.surface.slice(length);
    const [reading] = (namesBySurface.get(surface) ?? [])
      .map(head => head.reading)
      .filter(headReading => name.reading.slice(0, -rest.length).startsWith(headReading))
      .sort((left, right) => right.length - left.length);
    if (reading === undefined) {
      continue;
    }
    const restReading = name.reading.slice(reading.length);
    if (name.kinds.includes('h') && namesBySurface.get(rest)?.some(given => given.reading === restReading)) {
      uses.push(
        { surface, reading, posCode: 'surname', weight: 1 },
        { surface: rest, reading: restReading, posCode: 'given', weight: 1 },
      );
    } else if ((name.kinds.includes('p') || name.kinds.includes('st')) && (length > 1 || rest === '市')) {
      uses.push({ surface, reading, posCode: 'place', weight: WEIGHTS_BY_PLACE_SUFFIX[rest] ?? 1 });
    }
  }
  if (name.kinds.includes('st') && name.surface.length > 2 && name.reading.endsWith('えき')) {
    uses.push({
      surface: name.surface.slice(0, -1),
      reading: name.reading.slice(0, -2),
      posCode: 'place',
      weight: MIN_NEW_PLACE_WEIGHT,
    });
  }
  return uses;
}

function toNewWord({ surface, reading }: Pick<Name, 'surface' | 'reading'>, posCode: string): NewWord {
  return { surface, reading, posCode, origin: 'enamdict', maxCost: COSTS_BY_POS_CODE[posCode] };
}

/** `uses` share a surface and a kind. Returns their usual reading if `vocabulary` lacks or contradicts it. */
function selectUsualReading(uses: Use[], vocabulary: Vocabulary): NewWord[] {
  const { surface, posCode } = uses[0];
  const weights = new Map<string, number>();
  uses.forEach(use => weights.set(use.reading, (weights.get(use.reading) ?? 0) + use.weight));
  const [[reading, weight]] = [...weights].sort((left, right) => right[1] - left[1]);
  const rows = (vocabulary.rowsBySurface.get(surface) ?? []).toSorted(
    (left, right) => left.cost - right.cost,
  );
  const rivals = rows.filter(
    row => row.tag === TAGS_BY_POS_CODE[posCode] || (isName(row) && !/人名|地域/.test(row.tag)),
  );
  const defaults = [...groupBy(rivals, row => row.tag).values()].map(([row]) => row.reading);
  const isNew =
    rows.length === 0 && surface.length > 1 && weight >= (posCode === 'place' ? MIN_NEW_PLACE_WEIGHT : 1);
  const isCorrection = defaults.some(other => weight >= MIN_WEIGHT + (weights.get(other) ?? 0));
  return isNew || isCorrection ? [toNewWord({ surface, reading }, posCode)] : [];
}

function selectWholeName(name: Name): NewWord[] {
  if (name.kinds.includes('h')) {
    return [toNewWord(name, 'person')];
  }
  if (name.kinds.some(kind => ['o', 'c', 'wk', 'pr'].includes(kind))) {
    return [toNewWord(name, 'name')];
  }
  const isLandmark =
    name.kinds.some(kind => ['p', 'st', 'u'].includes(kind)) && LANDMARK_PATTERN.test(name.surface);
  return isLandmark ? [toNewWord(name, 'place')] : [];
}

function selectNames(names: Name[]): NewWord[] {
  const namesBySurface = groupBy(names, name => name.surface);
  const uses = groupBy(
    names.flatMap(name => listUses(name, namesBySurface)),
    use => use.posCode + use.surface,
  );
  const withoutNames = buildVocabulary([]);
  const parts = [...uses.values()].flatMap(group => selectUsualReading(group, withoutNames));

  // A whole name is needed only where its parts do not give one of its readings.
  const withParts = buildVocabulary(parts);
  const { segment } = createRowFactory(withParts);
  const wholeNames = [...namesBySurface].flatMap(([surface, homographs]) => {
    const words =
      surface.length > 1 && !withParts.rowsBySurface.has(surface) ? homographs.flatMap(selectWholeName) : [];
    const partsReading =
      words.length > 0
        ? segment(surface)
            .map(row => row.reading)
            .join('')
        : '';
    return words.some(word => word.reading === partsReading) ? [] : words.slice(0, 1);
  });
  return [...parts, ...wholeNames];
}

const enamdictPath =
  process.argv[2] ?? exitWithUsageError('Usage: tsx tools/readings/selectNames.ts ENAMDICT_FILE');
const lines = [...groupBy(selectNames(readNames(enamdictPath)), word => word.posCode)].flatMap(
  ([posCode, words]) => [
    `[${posCode} ${COSTS_BY_POS_CODE[posCode]}]`,
    ...words.map(word => `${word.surface} ${word.reading}`).sort(),
  ],
);
writeDataLines(NAMES_PATH, 'Selected from ENAMDICT (EDRDG) by tools/readings/selectNames.ts.', lines);
