import { toHiragana } from '../../engine/text/kana';
import { isHiragana } from '../../engine/text/script';
import type { KanjiEntry } from '../edrdg/kanjidic';
import type { EdictIndex, EdictWord } from './edictWords';

/** By surface, then by reading: the weighted share of EDICT's compounds. */
type ReadingShares = Map<string, Map<string, number>>;

/** How words and kanji are read at the start and at the end of compounds. */
export interface CompoundShares {
  initial: ReadingShares;
  final: ReadingShares;
}

const PARTICLES = 'のをがにはとなでも';
const MAX_PART_LENGTH = 4;
const COMMON_WORD_WEIGHT = 2;
/** An affix on a whole word says more about new compounds than half of a two-kanji word does. */
const AFFIX_WEIGHT = 4;
/** Makes a single compound weak evidence. */
const SHARE_SMOOTHING = 2;

/** Returns the rendaku form of `reading` (かいしゃ → がいしゃ), or `reading` if it has none. */
export function voiceReading(reading: string): string {
  return reading.replace(/^[かきくけこさしすせそたちつてとはひふへほ]/, kana =>
    String.fromCharCode(kana.charCodeAt(0) + 1),
  );
}

/** Returns the on readings and the kun readings that take no okurigana. */
function listKanjiReadings(kanji: KanjiEntry): string[] {
  return [...kanji.onReadings, ...kanji.kunReadings]
    .filter(reading => !reading.includes('.'))
    .map(reading => toHiragana(reading.replaceAll('-', '')));
}

/** Returns the readings of each short word and kanji, with their rendaku forms, longest first. */
function indexPartReadings(edict: EdictIndex, kanjiEntries: KanjiEntry[]): (surface: string) => string[] {
  const kanjiReadings = new Map(kanjiEntries.map(kanji => [kanji.literal, listKanjiReadings(kanji)]));
  const cache = new Map<string, string[]>();
  return surface => {
    if (!cache.has(surface) && (edict.has(surface) || kanjiReadings.has(surface))) {
      const readings = [
        ...(kanjiReadings.get(surface) ?? []),
        ...(edict.get(surface) ?? []).map(word => word.reading),
      ];
      cache.set(
        surface,
        [...new Set([...readings, ...readings.map(voiceReading)])].sort(
          (left, right) => right.length - left.length,
        ),
      );
    }
    return cache.get(surface) ?? [];
  };
}

/** Allows for gemination: がっこう starts with がく. */
function startsWithPart(reading: string, part: string): boolean {
  const isGeminated = reading[part.length - 1] === 'っ' && /[つくち]$/.test(part);
  return reading.startsWith(isGeminated ? part.slice(0, -1) : part);
}

export function computeCompoundShares(edict: EdictIndex, kanjiEntries: KanjiEntry[]): CompoundShares {
  const getPartReadings = indexPartReadings(edict, kanjiEntries);
  const shares: CompoundShares = { initial: new Map(), final: new Map() };

  function addUse(
    side: ReadingShares,
    word: EdictWord,
    part: string,
    reading: string | undefined,
    rest: string,
  ): void {
    if (reading !== undefined) {
      const isAffix = rest.length > 1 && (edict.has(rest) || /^[ァ-ー]+$/.test(rest));
      const weight = (word.usage === 'common' ? COMMON_WORD_WEIGHT : 1) * (isAffix ? AFFIX_WEIGHT : 1);
      const weights = side.get(part) ?? new Map<string, number>();
      side.set(part, weights.set(reading, (weights.get(reading) ?? 0) + weight));
    }
  }

  for (const word of [...edict.values()].flat()) {
    const { surface, reading } = word;
    for (let offset = 1; offset < surface.length && word.usage !== 'rare'; offset++) {
      const head = surface.slice(0, offset);
      const tail = surface.slice(offset);
      if (head.length <= MAX_PART_LENGTH && !isHiragana(tail.charCodeAt(0))) {
        addUse(
          shares.initial,
          word,
          head,
          getPartReadings(head).find(part => startsWithPart(reading, part)),
          tail,
        );
      }
      if (tail.length <= MAX_PART_LENGTH && !PARTICLES.includes(surface[offset - 1])) {
        addUse(
          shares.final,
          word,
          tail,
          getPartReadings(tail).find(part => reading.endsWith(part)),
          head,
        );
      }
    }
  }
  for (const weights of [...shares.initial.values(), ...shares.final.values()]) {
    const total = [...weights.values()].reduce((sum, weight) => sum + weight, SHARE_SMOOTHING);
    weights.forEach((weight, reading) => weights.set(reading, weight / total));
  }
  return shares;
}

/** Between 0 and about 3: how usual `reading` is for `surface` and for its outer kanji in compounds. */
export function computeTypicality(
  { initial, final }: CompoundShares,
  surface: string,
  reading: string,
): number {
  const findShare = (shares: Map<string, number> | undefined, isMatch: (part: string) => boolean): number =>
    Math.max(0, ...[...(shares ?? [])].map(([part, share]) => (isMatch(part) ? share : 0)));
  const firstShare = findShare(initial.get(surface[0]), part => startsWithPart(reading, part));
  const lastShare = findShare(final.get(surface.at(-1)!), part => reading.endsWith(part));
  return (
    (initial.get(surface)?.get(reading) ?? 0) +
    (final.get(surface)?.get(reading) ?? 0) +
    firstShare * lastShare
  );
}
