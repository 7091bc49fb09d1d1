import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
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
  const isImageReadable = problem !== 'unreadableImage';
  const isRetryPrimary = problem === 'recognizerFailed';
  return (
    <>
      {isImageReadable && (
        <View className="h-1/3">
          <PhotoPreview uri={imageUri} />
        </View>
      )}
      <View className={`flex-1 ${isImageReadable ? 'bg-raised' : 'bg-ground'}`}>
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
