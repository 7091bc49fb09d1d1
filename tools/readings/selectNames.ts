// Writes the subset of ENAMDICT that the lexicon uses: tsx tools/readings/selectNames.ts ENAMDICT_FILE
import { readFileSync } from 'node:fs';
import { toHiragana } from '../../engine/text/kana';
import { exitWithUsageError } from '../commandLine';
import { writeDataLines } from '../lexicon/dataFiles';
import { findEdictWord } from '../lexicon/edictWords';
import { groupBy } from '../../engine/groupBy';
import { isName } from '../lexicon/ipadic';
import { createRowFactory, type NewWord, type RowFactory, TAGS_BY_POS_CODE } from '../lexicon/rowFactory';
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
  // A full name only just beats its parts, or it would match the start of longer names.
  person: 14_000,
  name: 8000,
};
/** A place is better known the larger the unit that is named after it. */
const PLACE_SUFFIXES: Record<string, { readings: string[]; weight: number }> = {
  県: { readings: ['けん'], weight: 100 },
  市: { readings: ['し'], weight: 30 },
  区: { readings: ['く'], weight: 20 },
  駅: { readings: ['えき'], weight: 5 },
  郡: { readings: ['ぐん'], weight: 5 },
  温泉: { readings: ['おんせん'], weight: 3 },
  町: { readings: ['まち', 'ちょう'], weight: 1 },
};
const LANDMARK_PATTERN =
  /^.[市区]$|^[^ァ-ン]{2,3}([市区郡村駅山岳川島湖寺城港湾峠]|神社|神宮|大社|温泉|半島|高原|街道)$/;
const MIN_NEW_PLACE_WEIGHT = 5;
const MIN_WEIGHT = 2;
const CORRECTION_RATIO = 2;
/** A city or ward, or the name of several people. */
const WELL_KNOWN_WEIGHTS: Record<string, number> = { place: 25, surname: 5, given: 6 };
const WELL_KNOWN_COST = 8000;
/** Suffixes whose reading differs from name to name, so that the context model cannot be left to pick it. */
const VARIABLE_SUFFIX_PATTERN = /..[町村島山寺]$/;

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
  const isPlace = name.kinds.includes('p') || name.kinds.includes('st');
  const uses: Use[] = [];
  for (let length = 1; length < name.surface.length; length++) {
    const surface = name.surface.slice(0, length);
    const rest = name.surface.slice(length);
    const suffix = PLACE_SUFFIXES[rest];
    const suffixReading = suffix?.readings.find(reading => name.reading.endsWith(reading));
    if (isPlace && suffixReading !== undefined) {
      uses.push({
        surface,
        reading: name.reading.slice(0, -suffixReading.length),
        posCode: 'place',
        weight: suffix.weight,
      });
      continue;
    }
    for (const { reading } of namesBySurface.get(surface) ?? []) {
      const tail = namesBySurface.get(rest)?.find(other => reading + other.reading === name.reading);
      if (tail !== undefined && name.kinds.includes('h')) {
        uses.push(
          { surface, reading, posCode: 'surname', weight: 1 },
          { ...tail, posCode: 'given', weight: 1 },
        );
      } else if (tail !== undefined && isPlace && length > 1) {
        uses.push({ surface, reading, posCode: 'place', weight: 1 });
      }
    }
  }
  return uses;
}

function toNewWord(
  { surface, reading }: Pick<Name, 'surface' | 'reading'>,
  posCode: string,
  origin = 'enamdict',
): NewWord {
  const maxCost = origin === 'wellKnown' ? WELL_KNOWN_COST : COSTS_BY_POS_CODE[posCode];
  return { surface, reading, posCode, origin, maxCost, outranks: 'parts' };
}

/** `uses` share a surface and a kind. Returns their usual reading if it is well known, new or a correction. */
function selectUsualReading(uses: Use[], vocabulary: Vocabulary): NewWord[] {
  const { surface, posCode } = uses[0];
  const weights = new Map<string, number>();
  uses.forEach(use => weights.set(use.reading, (weights.get(use.reading) ?? 0) + use.weight));
  const [[reading, weight], [, runnerUpWeight] = ['', 0]] = [...weights].sort(
    (left, right) => right[1] - left[1],
  );
  const rows = (vocabulary.rowsBySurface.get(surface) ?? []).toSorted(
    (left, right) => left.cost - right.cost,
  );
  if (weight >= WELL_KNOWN_WEIGHTS[posCode] && weight >= CORRECTION_RATIO * runnerUpWeight) {
    return [toNewWord({ surface, reading }, posCode, 'wellKnown')];
  }
  const word = toNewWord({ surface, reading }, posCode);
  if (rows.length === 0) {
    return surface.length > 1 && weight >= (posCode === 'place' ? MIN_NEW_PLACE_WEIGHT : 1) ? [word] : [];
  }
  const defaultRow = rows.find(row => row.tag === TAGS_BY_POS_CODE[posCode]);
  const isCorrection =
    defaultRow !== undefined &&
    findEdictWord(defaultRow, vocabulary.edict)?.usage !== 'common' &&
    weight >= MIN_WEIGHT + CORRECTION_RATIO * (weights.get(defaultRow.reading) ?? 0);
  const losesToParts =
    VARIABLE_SUFFIX_PATTERN.test(surface) && rows.some(row => isName(row) && row.reading === reading);
  return isCorrection || (weight >= MIN_NEW_PLACE_WEIGHT && losesToParts) ? [word] : [];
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

/** `homographs` share a surface. It is needed only if its parts do not reliably give one of its readings. */
function selectIrregularName(homographs: Name[], vocabulary: Vocabulary, factory: RowFactory): NewWord[] {
  const { surface } = homographs[0];
  const words = homographs.flatMap(selectWholeName);
  const isMunicipality = /[市区]$/.test(surface);
  const rows = vocabulary.rowsBySurface.get(surface) ?? [];
  if (words.length === 0 || (surface.length <= 2 && !isMunicipality) || !rows.every(isName)) {
    return [];
  }
  const partsReading = factory
    .segment(surface)
    .map(row => row.reading)
    .join('');
  const agreeingWords = words.filter(word => word.reading === partsReading);
  if (agreeingWords.length > 0) {
    return isMunicipality || surface.endsWith('島') ? agreeingWords : [];
  }
  return vocabulary.edict.has(surface) || (rows.length > 0 && !isMunicipality) ? [] : words.slice(0, 1);
}

function selectNames(names: Name[]): NewWord[] {
  const namesBySurface = groupBy(names, name => name.surface);
  // A full name is not a part of a longer one: 鈴木裕 in 鈴木裕子 is no surname.
  const partsBySurface = groupBy(
    names.filter(name => name.kinds.some(kind => kind !== 'h')),
    name => name.surface,
  );
  const uses = names.flatMap(name => listUses(name, partsBySurface));
  const withoutNames = buildVocabulary([]);
  const parts = [...groupBy(uses, use => use.posCode + use.surface).values()].flatMap(group =>
    selectUsualReading(group, withoutNames),
  );
  const withParts = buildVocabulary(parts);
  const factory = createRowFactory(withParts);
  return [
    ...parts,
    ...[...namesBySurface.values()].flatMap(group => selectIrregularName(group, withParts, factory)),
  ];
}

const enamdictPath =
  process.argv[2] ?? exitWithUsageError('Usage: tsx tools/readings/selectNames.ts ENAMDICT_FILE');
const wordsByHeading = groupBy(
  selectNames(readNames(enamdictPath)),
  word => `[${word.posCode} ${word.maxCost} ${word.origin}]`,
);
const lines = [...wordsByHeading].flatMap(([heading, words]) => [
  heading,
  ...words.map(word => `${word.surface}=${word.reading}`).sort(),
]);
writeDataLines(NAMES_PATH, 'Selected from ENAMDICT (EDRDG) by tools/readings/selectNames.ts.', lines);
