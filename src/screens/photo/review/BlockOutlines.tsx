import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../theme/tokens';
import { placeBadges } from '../geometry/badgeLayout';
import type { BlockBox } from '../geometry/blockBoxes';
import type { Size } from '../geometry/viewport';
import { BlockNumber, getBadgeSize } from './BlockNumber';

// In points. Both shrink around small text, so that outlines never hide it.
const MAX_PADDING = 4;
const MAX_BORDER_WIDTH = 2;

interface OutlineProps {
  box: BlockBox;
  scale: number;
  isSelected: boolean;
}

const Outline = memo(function Outline({ box, scale, isSelected }: OutlineProps): ReactElement {
  const padding = Math.min(MAX_PADDING, (Math.min(box.width, box.height) * scale) / 8);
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

interface BlockOutlinesProps {
  boxes: readonly BlockBox[];
  blockCount: number;
  selectedIndexes: ReadonlySet<number>;
  image: Size;
  /** Points per image pixel. */
  scale: number;
}

export function BlockOutlines({
  boxes,
  blockCount,
  selectedIndexes,
  image,
  scale,
}: BlockOutlinesProps): ReactElement {
  const badges = useMemo(() => {
    const firstBoxes = boxes.filter(box => !box.isContinuation);
    return placeBadges(firstBoxes, image, scale, getBadgeSize(blockCount)).map(
      ({ blockIndex, left, top }) => ({
        blockIndex,
        style: { position: 'absolute' as const, left, top },
      }),
    );
  }, [boxes, image, scale, blockCount]);

  return (
    <>
      {boxes.map((box, index) => (
        <Outline key={index} box={box} scale={scale} isSelected={selectedIndexes.has(box.blockIndex)} />
      ))}
      {badges.map(badge => (
        <BlockNumber
          key={badge.blockIndex}
          {...badge}
          blockCount={blockCount}
          isSelected={selectedIndexes.has(badge.blockIndex)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute' },
  selected: { borderColor: COLORS.dark.accent, backgroundColor: `${COLORS.dark.accent}1F` },
  unselected: { borderColor: COLORS.dark.faint, backgroundColor: `${COLORS.dark.ground}4D` },
});
