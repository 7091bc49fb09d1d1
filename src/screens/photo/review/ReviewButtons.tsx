import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { InlineMessage } from '../../../components/InlineMessage';
import { getLengthError } from '../../../passage/passageLimit';
import { ButtonBar } from '../ButtonBar';
import { getSelectedText, type Review, type ReviewAction } from '../capture/review';

export interface ReviewProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
  onRetake(): void;
  onRead(text: string): void;
}

export function ReviewButtons({ review, dispatch, onRetake, onRead }: ReviewProps): ReactElement {
  const text = getSelectedText(review);
  const lengthError = getLengthError(text);
  return (
    <View className="border-t border-hairline">
      {lengthError !== null && (
        <Column className="px-gutter pt-3">
          <InlineMessage message={lengthError} isError />
        </Column>
      )}
      <ButtonBar>
        {review.mode === 'editing' ? (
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
  );
}
