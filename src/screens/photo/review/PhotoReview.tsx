import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { getReviewLayout } from '../geometry/reviewLayout';
import { useLayoutSize } from '../useLayoutSize';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { BlockEditor } from './BlockEditor';
import { BlockList, type BlockListHandle } from './BlockList';
import { ReviewButtons, type ReviewProps } from './ReviewButtons';
import { SelectionBar } from './SelectionBar';

/** In points. While editing it is smaller, so that the photo stays visible above the keyboard. */
const MIN_PANEL_HEIGHT = { selecting: 300, editing: 230 };
/** In points. Large system text wraps the panel's bars onto a second line. */
const LARGE_TEXT_EXTRA_HEIGHT = 90;

export function PhotoReview(props: ReviewProps): ReactElement {
  const { review, dispatch } = props;
  const { photo } = review;
  const isEditing = review.mode === 'editing';
  const extraHeight = useWindowDimensions().fontScale > MAX_FONT_SCALE.bar ? LARGE_TEXT_EXTRA_HEIGHT : 0;
  const minPanelHeight = (isEditing ? MIN_PANEL_HEIGHT.editing : MIN_PANEL_HEIGHT.selecting) + extraHeight;
  const [size, handleLayout] = useLayoutSize();
  const layout = useMemo(
    () => size && getReviewLayout(photo.image, size, minPanelHeight),
    [photo.image, size, minPanelHeight],
  );
  const listRef = useRef<BlockListHandle>(null);

  const handleTapBlock = useCallback(
    (blockIndex: number) => {
      dispatch({ type: 'tapBlock', blockIndex });
      listRef.current?.scrollToBlock(blockIndex);
    },
    [dispatch],
  );

  return (
    <View
      className={`flex-1 ${layout?.isSideBySide ? 'flex-row' : ''}`}
      onLayout={handleLayout}
      testID="photo-review"
    >
      {layout?.photoView && (
        <AnnotatedPhoto
          photo={photo}
          view={layout.photoView}
          selectedIndexes={review.selectedIndexes}
          focusedIndex={review.focusedIndex}
          onTapBlock={handleTapBlock}
        />
      )}
      {layout && (
        <View className="flex-1 bg-raised">
          {isEditing ? (
            <BlockEditor review={review} dispatch={dispatch} />
          ) : (
            <>
              <SelectionBar review={review} dispatch={dispatch} />
              <BlockList ref={listRef} review={review} width={layout.panelWidth} dispatch={dispatch} />
            </>
          )}
          <ReviewButtons {...props} />
        </View>
      )}
    </View>
  );
}
