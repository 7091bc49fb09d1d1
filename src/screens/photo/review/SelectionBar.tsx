import Pencil from 'lucide-react-native/icons/pencil';
import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components/Column';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { describeSelection, type Review, type ReviewAction } from '../capture/review';

interface SelectionBarProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
}

export function SelectionBar({ review, dispatch }: SelectionBarProps): ReactElement {
  const blockCount = review.photo.blocks.length;
  const isAllSelected = review.selectedIndexes.size === blockCount;
  return (
    <Column className="flex-row flex-wrap items-center gap-x-3 border-b border-hairline px-gutter">
      <Typography aria-live="polite" variant="footnoteLabel" color="muted" className="min-w-24 flex-1 py-1">
        {describeSelection(review)}
      </Typography>
      <View className="max-w-full flex-row flex-wrap gap-x-4">
        {blockCount > 1 && (
          <TextButton
            label={isAllSelected ? 'Deselect all' : 'Select all'}
            onPress={() => dispatch({ type: isAllSelected ? 'deselectAll' : 'selectAll' })}
          />
        )}
        <TextButton
          label="Edit text"
          icon={Pencil}
          onPress={() => dispatch({ type: 'setMode', mode: 'editing' })}
        />
      </View>
    </Column>
  );
}
