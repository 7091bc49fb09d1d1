import Crop from 'lucide-react-native/icons/crop';
import { useImperativeHandle, useRef, type Dispatch, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../../components/Column';
import { InlineMessage } from '../../../components/InlineMessage';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import type { AnalyzedBlock } from '../capture/recognizePhoto';
import { getBlockText, type Review, type ReviewAction } from '../capture/review';
import { BlockRow } from './BlockRow';

interface SelectionHintProps {
  blocks: readonly AnalyzedBlock[];
  onCrop(): void;
}

function SelectionHint({ blocks, onCrop }: SelectionHintProps): ReactElement | null {
  if (blocks.some(block => block.outlines.length === 0)) {
    return (
      <Column className="items-start px-gutter">
        <InlineMessage
          className="self-stretch"
          message="This phone can't outline this text on the photo. Tick the lines you want, or crop to one part."
        />
        <TextButton label="Crop the photo" icon={Crop} onPress={onCrop} />
      </Column>
    );
  }
  return blocks.length > 1 ? (
    <Column className="px-gutter pb-2.5">
      <Typography variant="footnote" color="faint">
        Tap text on the photo to pick only that part.
      </Typography>
    </Column>
  ) : null;
}

export interface BlockListHandle {
  scrollToBlock(blockIndex: number): void;
}

interface BlockListProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
  ref: Ref<BlockListHandle>;
}

export function BlockList({ review, dispatch, ref }: BlockListProps): ReactElement {
  const { blocks } = review.photo;
  const listRef = useRef<FlatList<AnalyzedBlock>>(null);
  /** The scroll target while it lies beyond the rows measured so far. */
  const pendingIndexRef = useRef<number | null>(null);

  function scrollToBlock(index: number, animated = true): void {
    pendingIndexRef.current = null;
    listRef.current?.scrollToIndex({ index, animated });
  }

  function resumeScroll(): void {
    if (pendingIndexRef.current !== null) {
      scrollToBlock(pendingIndexRef.current, false);
    }
  }

  useImperativeHandle(ref, () => ({ scrollToBlock }));

  return (
    <FlatList
      ref={listRef}
      data={blocks}
      extraData={review}
      initialNumToRender={6}
      windowSize={7}
      ListHeaderComponent={
        <SelectionHint blocks={blocks} onCrop={() => dispatch({ type: 'setMode', mode: 'cropping' })} />
      }
      renderItem={({ item, index }) => (
        <BlockRow
          block={item}
          blockIndex={index}
          blockCount={blocks.length}
          text={getBlockText(review, index)}
          isSelected={review.selectedIndexes.has(index)}
          dispatch={dispatch}
        />
      )}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        pendingIndexRef.current = index;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      onContentSizeChange={resumeScroll}
    />
  );
}
