import { toHiragana } from '../text/kana';
import { containsKanji } from '../text/script';
import type { RubySpan } from '../token';

/** Kana that are pronounced as written. ヶ and ヵ are not, so they belong to the kanji run. */
const LITERAL_RUN_PATTERN = /([ぁ-ゔァ-ヴー]+)/;
const GREEDY_CONTEXT_PATTERN = /^[のつにとが]$/;
const NON_INITIAL_KANA_PATTERN = /^[ぁぃぅぇぉゃゅょっんー]/;

/** `runs` alternates between text that needs a reading (even indices) and literal kana (odd indices). */
function alignRuns(runs: string[], runIndex: number, start: number, reading: string): RubySpan[] | null {
  if (runIndex === runs.length) {
    return reading === '' ? [] : null;
  }
  const run = runs[runIndex];
  const end = start + run.length;
  if (runIndex % 2 === 1 || run === '') {
    return reading.startsWith(toHiragana(run))
      ? alignRuns(runs, runIndex + 1, end, reading.slice(run.length))
      : null;
  }
  if (NON_INITIAL_KANA_PATTERN.test(reading)) {
    return null;
  }
  // In 物の怪 and 五つ子 the doubled kana ends the first kanji; in 為す術 it starts the second.
  const isGreedy = run.length === 1 && GREEDY_CONTEXT_PATTERN.test(runs[runIndex + 1] ?? '');
  for (let step = 0; step < reading.length; step++) {
    // Otherwise lengths of at least one kana per character are tried first, then the shorter ones.
    const length = isGreedy ? reading.length - step : ((run.length - 1 + step) % reading.length) + 1;
    const laterSpans = alignRuns(runs, runIndex + 1, end, reading.slice(length));
    if (laterSpans !== null) {
      return containsKanji(run)
        ? [{ start, end, reading: reading.slice(0, length) }, ...laterSpans]
        : laterSpans;
    }
  }
  return null;
}

/**
 * Splits the hiragana `reading` of `surface` into one span per kanji run, with offsets into `surface`.
 * When the kana of `surface` do not occur in `reading` (霞ケ関), one span covers the whole word.
 */
export function alignReading(surface: string, reading: string): RubySpan[] {
  if (!containsKanji(surface)) {
    return [];
  }
  return (
    alignRuns(surface.split(LITERAL_RUN_PATTERN), 0, 0, reading) ?? [
      { start: 0, end: surface.length, reading },
    ]
  );
}

/** The inverse of `alignReading`: the hiragana reading of `text` from `start` to `end` under `ruby`. */
export function composeReading(text: string, start: number, end: number, ruby: readonly RubySpan[]): string {
  let reading = '';
  let offset = start;
  for (let index = 0; index < ruby.length; index++) {
    const span = ruby[index];
    reading += span.start > offset ? toHiragana(text.slice(offset, span.start)) + span.reading : span.reading;
    offset = span.end;
  }
  return end > offset ? reading + toHiragana(text.slice(offset, end)) : reading;
}
