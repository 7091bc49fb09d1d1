import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import type { TokenRange } from '../../passage/sentences';
import { useTheme } from '../../theme/ThemeProvider';
import { FONTS, RADII, RUBY_SCALE } from '../../theme/tokens';
import type { Row } from './breakIntoRows';
import { getRubyLeft } from './positionSegment';
import { getRowHeight } from './useRubyRows';

// Vertical positions within a row, in em.
const RUBY_TOP = 0.16;
const BASE_TOP = 0.7;
const LINE_HEIGHT_SCALE = 1.3;
const HIGHLIGHT_INSET = 0.06;

interface GlyphRunProps {
  text: string;
  left: number;
  top: number;
  width: number;
  fontSize: number;
  color: string;
  testID: 'ruby-base' | 'ruby-reading';
}

function GlyphRun({ text, left, top, width, fontSize, color, testID }: GlyphRunProps): ReactElement {
  // The extra em keeps a run on one line when the system draws it wider than measured.
  const frame = { left, top, width: width + fontSize, lineHeight: fontSize * LINE_HEIGHT_SCALE };
  return (
    <Text
      allowFontScaling={false}
      // Skips NativeWind's wrapper component, of which a screen would mount hundreds.
      cssInterop={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[styles.run, frame, { fontSize, color }]}
      testID={testID}
    >
      {text}
    </Text>
  );
}

function getHighlightFrame(row: Row, range: TokenRange, fontSize: number): ViewStyle {
  const segments = row.filter(
    ({ segment }) => segment.tokenIndex >= range.first && segment.tokenIndex <= range.last,
  );
  const first = segments[0];
  const last = segments[segments.length - 1];
  const left = Math.min(first.left, getRubyLeft(first)) - HIGHLIGHT_INSET;
  const right = Math.max(last.left + last.segment.width, last.rubyRight) + HIGHLIGHT_INSET;
  const inset = HIGHLIGHT_INSET * fontSize;
  return { left: left * fontSize, width: (right - left) * fontSize, top: inset, bottom: inset };
}

export interface RubyRowProps {
  row: Row;
  fontSize: number;
  /** The selected token, if it is in this row. */
  selectedIndex?: number;
  /** The sentence being spoken, if it intersects this row. */
  spokenRange?: TokenRange;
}

/** Draws one row. It is hidden from screen readers, so its parent provides the label. */
export function RubyRow({ row, fontSize, selectedIndex, spokenRange }: RubyRowProps): ReactElement {
  const { colors } = useTheme();

  function renderHighlight(range: TokenRange, backgroundColor: string, testID: string): ReactElement {
    return (
      <View
        style={[styles.highlight, getHighlightFrame(row, range, fontSize), { backgroundColor }]}
        testID={testID}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.row, { height: getRowHeight(fontSize) }]} testID="ruby-row">
      {spokenRange && renderHighlight(spokenRange, colors.sunken, 'spoken-highlight')}
      {selectedIndex !== undefined &&
        renderHighlight(
          { first: selectedIndex, last: selectedIndex },
          colors.accentTint,
          'selection-highlight',
        )}
      {row.map((positioned, index) => {
        const { segment } = positioned;
        const isSelected = segment.tokenIndex === selectedIndex;
        return (
          <Fragment key={index}>
            {segment.text.trim() !== '' && (
              <GlyphRun
                text={segment.text}
                left={positioned.left * fontSize}
                top={BASE_TOP * fontSize}
                width={segment.width * fontSize}
                fontSize={fontSize}
                color={isSelected ? colors.accent : colors.ink}
                testID="ruby-base"
              />
            )}
            {segment.ruby !== '' && (
              <GlyphRun
                text={segment.ruby}
                left={getRubyLeft(positioned) * fontSize}
                top={RUBY_TOP * fontSize}
                width={segment.rubyWidth * fontSize}
                fontSize={fontSize * RUBY_SCALE}
                color={isSelected ? colors.accent : colors.muted}
                testID="ruby-reading"
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'none' },
  // Without `textAlign`, a right-to-left run aligns to the far edge of its frame and overlaps the next.
  run: { position: 'absolute', fontFamily: FONTS.regular, includeFontPadding: false, textAlign: 'left' },
  highlight: { position: 'absolute', borderRadius: RADII.tag },
});
