import { toHiragana } from '../../engine/text/kana';
import type { KanjiEntry } from '../edrdg/kanjidic';
import type { EdictIndex } from './edictWords';

/** By surface, then by reading: a weighted count of EDICT compounds. */
type ReadingCounts = Map<string, Map<string, number>>;

/** How words and kanji are read at the start and at the end of compounds. */
export interface CompoundCounts {
  initial: ReadingCounts;
  final: ReadingCounts;
}

const MAX_PART_LENGTH = 4;
const COMMON_WORD_WEIGHT = 2;
/** An affix on a whole word says more about new compounds than half of a two-kanji word does. */
const AFFIX_WEIGHT = 4;
const SHARE_SMOOTHING = 2;

/** Returns the rendaku form of `reading` (かいしゃ → がいしゃ), or `reading` if it has none. */
export function voiceReading(reading: string): string {
  return reading.replace(/^[かきくけこさしすせそたちつてとはひふへほ]/, kana =>
    String.fromCharCode(kana.charCodeAt(0) + 1),
  );
}

/** Returns the on readings and the kun readings that take no okurigana. */
export function listKanjiReadings(kanji: KanjiEntry): string[] {
  return [...kanji.onReadings, ...kanji.kunReadings]
    .filter(reading => !reading.includes('.'))
    .map(reading => toHiragana(reading.replaceAll('-', '')));
}

function addCount(counts: ReadingCounts, surface: string, matchingReadings: string[], weight: number): void {
  const [reading] = matchingReadings.sort((left, right) => right.length - left.length);
  if (reading !== undefined) {
    const countsByReading = counts.get(surface) ?? new Map<string, number>();
    counts.set(surface, countsByReading.set(reading, (countsByReading.get(reading) ?? 0) + weight));
  }
}

export function countCompoundReadings(edict: EdictIndex, kanjiEntries: KanjiEntry[]): CompoundCounts {
  const partReadings = new Map(kanjiEntries.map(kanji => [kanji.literal, listKanjiReadings(kanji)]));
  for (const [surface, words] of edict) {
    if (surface.length <= MAX_PART_LENGTH) {
      partReadings.set(surface, [
        ...new Set([...(partReadings.get(surface) ?? []), ...words.map(word => word.reading)]),
      ]);
    }
  }
  const counts: CompoundCounts = { initial: new Map(), final: new Map() };
  for (const { surface, reading, usage } of [...edict.values()]
    .flat()
    .filter(word => word.usage !== 'rare')) {
    for (let length = 1; length < surface.length && length <= MAX_PART_LENGTH; length++) {
      const getWeight = (rest: string): number =>
        (usage === 'common' ? COMMON_WORD_WEIGHT : 1) *
        (rest.length > 1 && (edict.has(rest) || /^[ァ-ー]+$/.test(rest)) ? AFFIX_WEIGHT : 1);
      const head = surface.slice(0, length);
      if (!/[ぁ-ゖ]/.test(surface[length])) {
        const matches = (partReadings.get(head) ?? []).filter(
          part =>
            reading.startsWith(part) ||
            (/.[つくち]$/.test(part) && reading.startsWith(`${part.slice(0, -1)}っ`)),
        );
        addCount(counts.initial, head, matches, getWeight(surface.slice(length)));
      }
      const tail = surface.slice(-length);
      if (!/[のをがにはとなでも]/.test(surface.at(-length - 1)!)) {
        const forms = (partReadings.get(tail) ?? []).flatMap(part => [part, voiceReading(part)]);
        addCount(
          counts.final,
          tail,
          forms.filter(form => reading.endsWith(form)),
          getWeight(surface.slice(0, -length)),
        );
      }
    }
  }
  return counts;
}

/** The share of `reading` in `counts`, smoothed so that a single compound is weak evidence. */
export function computeShare(counts: Map<string, number> | undefined, reading: string): number {
  const total = [...(counts?.values() ?? [])].reduce((sum, count) => sum + count, SHARE_SMOOTHING);
  return (counts?.get(reading) ?? 0) / total;
}
