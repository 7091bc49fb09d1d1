import { RUBY_SCALE } from '../../theme/tokens';
import type { Segment } from './segments';

/** One ruby character, in em. */
const MAX_OVERHANG = 0.9375 * RUBY_SCALE;
const MIN_RUBY_GAP = 0.22;

const STARTS_WITH_KANA_OR_SPACE = /^[\sぁ-ゖァ-ー、。]/;
const ENDS_WITH_KANA_OR_SPACE = /[\sぁ-ゖァ-ー、。]$/;

/** Coordinates are in em from the start of the row. The ruby is centered over the base text. */
export interface PositionedSegment {
  segment: Segment;
  left: number;
  /** The right edge of the last ruby in the row up to and including this segment, or -Infinity. */
  rubyRight: number;
}

export function getRubyLeft({ segment, left }: PositionedSegment): number {
  return left - (segment.rubyWidth - segment.width) / 2;
}

/** Returns the leftmost valid position of `segment` after `previous`. */
export function positionSegment(
  segment: Segment,
  previous: PositionedSegment | undefined,
): PositionedSegment {
  const baseRight = previous ? previous.left + previous.segment.width : 0;
  const rubyRight = previous ? previous.rubyRight : -Infinity;

  if (segment.ruby === '') {
    const canUnderlap = rubyRight > baseRight && STARTS_WITH_KANA_OR_SPACE.test(segment.text);
    return { segment, left: Math.max(baseRight, rubyRight - (canUnderlap ? MAX_OVERHANG : 0)), rubyRight };
  }

  const protrusion = (segment.rubyWidth - segment.width) / 2;
  const canOverhang = previous !== undefined && ENDS_WITH_KANA_OR_SPACE.test(previous.segment.text);
  const minRubyLeft = Math.max(0, baseRight - (canOverhang ? MAX_OVERHANG : 0), rubyRight + MIN_RUBY_GAP);
  const left = Math.max(baseRight, rubyRight, minRubyLeft + protrusion);
  return { segment, left, rubyRight: left + segment.width + protrusion };
}
