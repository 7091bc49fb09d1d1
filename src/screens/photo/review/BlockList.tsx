import { useImperativeHandle, useRef, useState, type Dispatch, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { getBlockText, listSelectedIndexes, type Review, type ReviewAction } from '../capture/review';
import { BlockRow } from './BlockRow';
import { SelectionHint } from './SelectionHint';
import { useBlockAnnotations } from './useBlockAnnotations';
import { useRowLayouts, type RowLayout } from './useRowLayouts';

/** An animated scroll through a longer list would mount every row that it passes. */
const MAX_ANIMATED_ROW_COUNT = 20;

export interface BlockListHandle {
  scrollToBlock(blockIndex: number): void;
}

interface BlockListProps {
  review: Review;
  width: number;
  dispatch: Dispatch<ReviewAction>;
  ref: Ref<BlockListHandle>;
}

export function BlockList({ review, width, dispatch, ref }: BlockListProps): ReactElement {
  const { blocks } = review.photo;
  const layouts = useRowLayouts(useBlockAnnotations(blocks, review.edits), width);
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlatList<RowLayout>>(null);
  const initialIndexRef = useRef(listSelectedIndexes(review)[0] ?? 0);

  useImperativeHandle(ref, () => ({
    scrollToBlock: index =>
      listRef.current?.scrollToIndex({ index, animated: blocks.length <= MAX_ANIMATED_ROW_COUNT }),
  }));

  /** Shows the selection again after editing or cropping. Scrolling requires laid-out content. */
  function scrollToInitialIndex(): void {
    if (initialIndexRef.current > 0) {
      listRef.current?.scrollToIndex({ index: initialIndexRef.current, animated: false });
      initialIndexRef.current = 0;
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={layouts}
      extraData={review}
      getItemLayout={(_data, index) => ({
        index,
        offset: headerHeight + layouts[index].offset,
        length: layouts[index].height,
      })}
      initialNumToRender={5}
      windowSize={7}
      onContentSizeChange={scrollToInitialIndex}
      ListHeaderComponent={
        <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          <SelectionHint blocks={blocks} onCrop={() => dispatch({ type: 'setMode', mode: 'cropping' })} />
        </View>
      }
      renderItem={({ item, index }) => (
        <BlockRow
          blockIndex={index}
          blockCount={blocks.length}
          text={getBlockText(review, index)}
          layout={item}
          isSelected={review.selectedIndexes.has(index)}
          dispatch={dispatch}
        />
      )}
    />
  );
}
