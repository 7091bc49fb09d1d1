import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Token } from '../../../engine/token';
import { useSettings } from '../../store/hooks';
import { MAX_FONT_SCALE, ROW_HEIGHT_SCALE } from '../../theme/tokens';
import { breakIntoRows, type Row } from './breakIntoRows';

interface RubyRows {
  rows: Row[];
  /** Includes the system font scale. */
  fontSize: number;
}

/** Whole points, so that row offsets in a long list do not accumulate rounding errors. */
export function getRowHeight(fontSize: number): number {
  return Math.round(fontSize * ROW_HEIGHT_SCALE);
}

/** Lays out `tokens` for `width` points under the user's furigana settings. A width of 0 yields no rows. */
export function useRubyRows(tokens: readonly Token[], unscaledFontSize: number, width: number): RubyRows {
  const { furiganaOn, furiganaMinGrade } = useSettings();
  const { fontScale } = useWindowDimensions();
  const fontSize = unscaledFontSize * Math.min(fontScale, MAX_FONT_SCALE.content);
  const rows = useMemo(
    () => (width > 0 ? breakIntoRows(tokens, width / fontSize, { furiganaOn, furiganaMinGrade }) : []),
    [tokens, width, fontSize, furiganaOn, furiganaMinGrade],
  );
  return { rows, fontSize };
}
