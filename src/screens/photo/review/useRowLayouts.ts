import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { breakIntoRows, type Row } from '../../../components/ruby/breakIntoRows';
import { measureText } from '../../../components/ruby/textWidth';
import { getRowHeight } from '../../../components/ruby/useRubyRows';
import { useSettings } from '../../../store/hooks';
import { MAX_FONT_SCALE, SIZES, TEXT_STYLES } from '../../../theme/tokens';
import { getBadgeSize } from './BlockNumber';
import type { BlockAnnotation } from './useBlockAnnotations';

/** In points. */
export const ROW_METRICS = { fontSize: 21, paddingTop: 5, paddingBottom: 11, gap: 12, tickSize: 22 };

/** Fraction of a line that wrapped English text is assumed to fill. */
const WRAPPED_LINE_FILL = 0.8;

export interface RowLayout {
  offset: number;
  height: number;
  /** Includes the system font scale. */
  fontSize: number;
  rubyRows: Row[];
  meaning: string | null;
  meaningLineCount: number;
}

function countWrappedLines(text: string, fontSize: number, maxWidth: number): number {
  const widthInLines = (measureText(text) * fontSize) / maxWidth;
  return widthInLines <= 1 ? 1 : Math.ceil(widthInLines / WRAPPED_LINE_FILL);
}

/**
 * Computes every row's height without mounting it, so that the list can jump straight to any block
 * of a long page.
 */
export function useRowLayouts(annotations: readonly BlockAnnotation[], listWidth: number): RowLayout[] {
  const settings = useSettings();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.content);

  return useMemo(() => {
    const { paddingTop, paddingBottom, gap, tickSize } = ROW_METRICS;
    const fontSize = ROW_METRICS.fontSize * fontScale;
    const reservedWidth = 2 * (SIZES.gutter + gap) + getBadgeSize(annotations.length).width + tickSize;
    const textWidth = Math.min(listWidth, SIZES.column) - reservedWidth;
    let nextOffset = 0;

    return annotations.map(({ tokens, meaning }) => {
      const rubyRows = breakIntoRows(tokens, textWidth / fontSize, settings);
      const meaningLineCount =
        meaning === null ? 0 : countWrappedLines(meaning, TEXT_STYLES.detail.fontSize * fontScale, textWidth);
      const height =
        Math.max(1, rubyRows.length) * getRowHeight(fontSize) +
        Math.ceil(meaningLineCount * TEXT_STYLES.detail.lineHeight * fontScale) +
        paddingTop +
        paddingBottom;
      const offset = nextOffset;
      nextOffset += height;
      return { offset, height, fontSize, rubyRows, meaning, meaningLineCount };
    });
  }, [annotations, listWidth, fontScale, settings]);
}
