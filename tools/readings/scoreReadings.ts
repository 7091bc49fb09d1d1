import { toHiragana } from '../../engine/text/kana';
import type { RubySpan, TextRange } from '../../engine/token';
import { formatPercentage } from '../printTable';

/** A line of a readings data set. Each span lists all readings that count as correct. */
export interface GoldSentence {
  text: string;
  ruby: [start: number, end: number, readings: string[]][];
}

export interface GoldSpan extends TextRange {
  readings: string[];
}

/** Gold and predicted spans that overlap transitively. */
interface Cluster extends TextRange {
  gold: GoldSpan[];
  predicted: RubySpan[];
}

/** A gold span or one unlabelled character. */
interface GoldPart {
  span: GoldSpan | null;
  accepts(kana: string): boolean;
}

export function getGoldSpans(sentence: GoldSentence): GoldSpan[] {
  return sentence.ruby.map(([start, end, readings]) => ({ start, end, readings: readings.map(toHiragana) }));
}

function buildClusters(gold: GoldSpan[], predicted: readonly RubySpan[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const span of [...gold, ...predicted].sort((left, right) => left.start - right.start)) {
    if (span.start >= (clusters.at(-1)?.end ?? 0)) {
      clusters.push({ start: span.start, end: 0, gold: [], predicted: [] });
    }
    const cluster = clusters.at(-1)!;
    cluster.end = Math.max(cluster.end, span.end);
    if ('readings' in span) {
      cluster.gold.push(span);
    } else {
      cluster.predicted.push(span);
    }
  }
  return clusters.filter(cluster => cluster.gold.length > 0);
}

/** Maps `spans` and the single characters between them from left to right. */
function mapParts<Span extends TextRange, Part>(
  text: string,
  range: TextRange,
  spans: Span[],
  mapSpan: (span: Span) => Part,
  mapCharacter: (character: string) => Part,
): Part[] {
  const parts: Part[] = [];
  let offset = range.start;
  for (const span of spans) {
    parts.push(...Array.from(text.slice(offset, span.start), mapCharacter), mapSpan(span));
    offset = span.end;
  }
  return [...parts, ...Array.from(text.slice(offset, range.end), mapCharacter)];
}

function createLabelledPart(span: GoldSpan): GoldPart {
  return { span, accepts: kana => span.readings.includes(kana) };
}

/** Kana must appear as written; a kanji may stand for any 1 to 5 kana, other characters for 0 to 8. */
function createUnlabelledPart(character: string): GoldPart {
  if (/[ぁ-ゔァ-ヴー]/.test(character) && character !== 'ケ') {
    return { span: null, accepts: kana => kana === toHiragana(character) };
  }
  const [minLength, maxLength] = /\p{Script=Han}/u.test(character) ? [1, 5] : [0, 8];
  return { span: null, accepts: kana => kana.length >= minLength && kana.length <= maxLength };
}

/** Returns the smallest set of gold spans that must be wrong to explain the predicted kana. */
function findClusterErrors(text: string, cluster: Cluster): GoldSpan[] {
  const kana = mapParts(text, cluster, cluster.predicted, span => span.reading, toHiragana).join('');
  let errorsByOffset = new Map<number, GoldSpan[]>([[0, []]]);
  for (const part of mapParts(text, cluster, cluster.gold, createLabelledPart, createUnlabelledPart)) {
    const nextErrorsByOffset = new Map<number, GoldSpan[]>();
    for (const [start, errors] of errorsByOffset) {
      for (let end = start; end <= kana.length; end++) {
        const nextErrors = part.accepts(kana.slice(start, end))
          ? errors
          : part.span && [...errors, part.span];
        if (nextErrors !== null && nextErrors.length < (nextErrorsByOffset.get(end)?.length ?? Infinity)) {
          nextErrorsByOffset.set(end, nextErrors);
        }
      }
    }
    errorsByOffset = nextErrorsByOffset;
  }
  return errorsByOffset.get(kana.length) ?? cluster.gold;
}

/** A gold span without predicted ruby is misread; predicted ruby that touches no gold span is ignored. */
export function findMisreadSpans(text: string, gold: GoldSpan[], predicted: readonly RubySpan[]): GoldSpan[] {
  return buildClusters(gold, predicted).flatMap(cluster => findClusterErrors(text, cluster));
}

export function formatErrorRate(errorCount: number, spanCount: number): string {
  return formatPercentage(errorCount / spanCount, 2);
}
