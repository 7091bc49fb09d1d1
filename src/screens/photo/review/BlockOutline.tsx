import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../theme/tokens';
import type { BlockBox } from '../geometry/blockBoxes';

// In points. Both shrink around small text, so that outlines never hide it.
const MAX_PADDING = 4;
const MAX_BORDER_WIDTH = 2;
/** Padding as a fraction of the box's shorter side. */
const PADDING_RATIO = 0.15;

interface BlockOutlineProps {
  box: BlockBox;
  scale: number;
  isSelected: boolean;
}

export const BlockOutline = memo(function BlockOutline({
  box,
  scale,
  isSelected,
}: BlockOutlineProps): ReactElement {
  const padding = Math.min(MAX_PADDING, Math.min(box.width, box.height) * scale * PADDING_RATIO);
  const width = box.width * scale + 2 * padding;
  const height = box.height * scale + 2 * padding;
  const frame = {
    left: box.center.x * scale - width / 2,
    top: box.center.y * scale - height / 2,
    width,
    height,
    borderWidth: Math.min(MAX_BORDER_WIDTH, padding),
    borderRadius: padding,
    transform: [{ rotate: `${box.angle}rad` }],
  };
  return (
    <View
      style={[styles.outline, isSelected ? styles.selected : styles.unselected, frame]}
      testID={`block-outline-${box.blockIndex + 1}`}
    />
  );
});

const styles = StyleSheet.create({
  outline: { position: 'absolute' },
  // The hexadecimal suffixes are opacities.
  selected: { borderColor: COLORS.dark.accent, backgroundColor: `${COLORS.dark.accent}1F` },
  unselected: { borderColor: COLORS.dark.faint, backgroundColor: `${COLORS.dark.ground}4D` },
});
