import { memo, useMemo, type ReactElement } from 'react';
import { SIZES } from '../../../theme/tokens';
import type { RecognizedPhoto } from '../capture/recognizePhoto';
import { placeBadges } from '../geometry/badgeLayout';
import { createBlockBoxes, findNearestBox } from '../geometry/blockBoxes';
import type { Position, Size } from '../geometry/viewport';
import { BlockNumber, getBadgeSize } from './BlockNumber';
import { BlockOutline } from './BlockOutline';
import { ZoomablePhoto } from './ZoomablePhoto';

/** In points. It gives even the thinnest line a full touch target. */
const MAX_TAP_DISTANCE = SIZES.touch / 2;

interface AnnotatedPhotoProps {
  photo: RecognizedPhoto;
  view: Size;
  selectedIndexes: ReadonlySet<number>;
  /** The block to zoom to. */
  focusedIndex: number | null;
  onTapBlock(blockIndex: number): void;
}

/** The photo with each block outlined and numbered. */
export const AnnotatedPhoto = memo(function AnnotatedPhoto({
  photo,
  view,
  selectedIndexes,
  focusedIndex,
  onTapBlock,
}: AnnotatedPhotoProps): ReactElement {
  const { image, blocks } = photo;
  const boxes = useMemo(() => createBlockBoxes(blocks), [blocks]);

  function handleTap(imagePosition: Position, scale: number): void {
    const box = findNearestBox(boxes, imagePosition, MAX_TAP_DISTANCE / scale);
    if (box !== undefined) {
      onTapBlock(box.blockIndex);
    }
  }

  function renderOutlines(scale: number): ReactElement[] {
    return boxes.map((box, index) => (
      <BlockOutline key={index} box={box} scale={scale} isSelected={selectedIndexes.has(box.blockIndex)} />
    ));
  }

  function renderLabels(scale: number): ReactElement[] {
    return placeBadges(boxes, selectedIndexes, image, scale, getBadgeSize(blocks.length)).map(placement => (
      <BlockNumber
        key={placement.blockIndex}
        {...placement}
        blockCount={blocks.length}
        isSelected={selectedIndexes.has(placement.blockIndex)}
      />
    ));
  }

  return (
    <ZoomablePhoto
      image={image}
      view={view}
      focusedBox={boxes.find(box => box.blockIndex === focusedIndex)}
      onTap={handleTap}
      renderOutlines={renderOutlines}
      renderLabels={renderLabels}
    />
  );
});
