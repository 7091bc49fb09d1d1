import { useCallback, useMemo, useRef, type Dispatch, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { InlineMessage } from '../../../components/InlineMessage';
import { getLengthError } from '../../../passage/passageLimit';
import { ButtonBar } from '../ButtonBar';
import { getSelectedText, type Review, type ReviewAction } from '../capture/review';
import { getReviewLayout } from '../geometry/reviewLayout';
import { useLayoutSize } from '../useLayoutSize';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { BlockEditor } from './BlockEditor';
import { BlockList, type BlockListHandle } from './BlockList';
import { SelectionBar } from './SelectionBar';

interface PhotoReviewProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
  onRetake(): void;
  onRead(text: string): void;
}

export function PhotoReview({ review, dispatch, onRetake, onRead }: PhotoReviewProps): ReactElement {
  const { photo } = review;
  const isEditing = review.mode === 'editing';
  const [size, handleLayout] = useLayoutSize();
  const layout = useMemo(() => size && getReviewLayout(photo.image, size), [photo.image, size]);
  const listRef = useRef<BlockListHandle>(null);
  const text = getSelectedText(review);
  const lengthError = getLengthError(text);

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
      <View className="flex-1 bg-raised">
        {isEditing ? (
          <BlockEditor review={review} dispatch={dispatch} />
        ) : (
          <>
            <SelectionBar review={review} dispatch={dispatch} />
            <BlockList ref={listRef} review={review} dispatch={dispatch} />
          </>
        )}
        <View className="border-t border-hairline">
          {lengthError !== null && (
            <Column className="px-gutter pt-3">
              <InlineMessage message={lengthError} isError />
            </Column>
          )}
          <ButtonBar>
            {isEditing ? (
              <Button
                label="Done"
                variant="secondary"
                onPress={() => dispatch({ type: 'setMode', mode: 'selecting' })}
              />
            ) : (
              <Button label="Retake" variant="secondary" onPress={onRetake} />
            )}
            <Button
              label="Read this"
              className="grow"
              disabled={text === '' || lengthError !== null}
              onPress={() => onRead(text)}
            />
          </ButtonBar>
        </View>
      </View>
    </View>
  );
}
