import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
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
  style?: ViewStyle;
}

export const BlockNumber = memo(function BlockNumber({
  blockIndex,
  blockCount,
  isSelected,
  style,
}: BlockNumberProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-tag ${isSelected ? 'bg-accent' : 'bg-control'}`}
      style={[getBadgeSize(blockCount), style]}
    >
      <Typography variant="footnoteLabel" color={isSelected ? 'onAccent' : 'ink'} allowFontScaling={false}>
        {blockIndex + 1}
      </Typography>
    </View>
  );
});
