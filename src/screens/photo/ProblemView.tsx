import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { ButtonBar } from './ButtonBar';
import { PROBLEM_MESSAGES, type Problem } from './messages';
import { PhotoPreview } from './PhotoPreview';

interface ProblemViewProps {
  problem: Problem;
  imageUri: string;
  onRetake(): void;
  /** Omitted when reading the same photo again would give the same result. */
  onRetry?(): void;
}

export function ProblemView({ problem, imageUri, onRetake, onRetry }: ProblemViewProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE.bar;
  const isImageShown = problem !== 'unreadableImage' && !hasLargeText;
  const isRetryPrimary = problem === 'recognizerFailed';
  return (
    <>
      {isImageShown && (
        <View className="h-1/3">
          <PhotoPreview uri={imageUri} />
        </View>
      )}
      <View className={`flex-1 ${isImageShown ? 'bg-raised' : 'bg-ground'}`}>
        <StatusView {...PROBLEM_MESSAGES[problem]} />
        <ButtonBar>
          <Button
            label="Retake"
            variant={isRetryPrimary ? 'secondary' : 'primary'}
            className="grow"
            onPress={onRetake}
          />
          {onRetry && (
            <Button
              label="Try again"
              variant={isRetryPrimary ? 'primary' : 'secondary'}
              className="grow"
              onPress={onRetry}
            />
          )}
        </ButtonBar>
      </View>
    </>
  );
}
