import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import type { Size } from '../geometry/viewport';

const HEIGHT = 22;
const DIGIT_WIDTH = 8;
const HORIZONTAL_PADDING = 4;

/** All badges of a photo share the size that fits its highest number. */
export function getBadgeSize(blockCount: number): Size {
  return {
    width: Math.max(HEIGHT, String(blockCount).length * DIGIT_WIDTH + 2 * HORIZONTAL_PADDING),
    height: HEIGHT,
  };
}

interface BlockNumberProps {
  blockIndex: number;
  blockCount: number;
  isSelected: boolean;
  /** With `top`, positions the badge absolutely. */
  left?: number;
  top?: number;
}

export const BlockNumber = memo(function BlockNumber({
  blockIndex,
  blockCount,
  isSelected,
  left,
  top,
}: BlockNumberProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-tag ${isSelected ? 'bg-accent' : 'bg-control'}`}
      style={[getBadgeSize(blockCount), left !== undefined && [styles.positioned, { left, top }]]}
    >
      <Typography variant="footnoteLabel" color={isSelected ? 'onAccent' : 'ink'} allowFontScaling={false}>
        {blockIndex + 1}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({ positioned: { position: 'absolute' } });
