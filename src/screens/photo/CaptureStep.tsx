import type { ReactElement } from 'react';
import { getVisibleReview } from './capture/captureStore';
import { CropEditor } from './crop/CropEditor';
import { ProblemView } from './ProblemView';
import { RecognitionProgress } from './RecognitionProgress';
import { PhotoReview } from './review/PhotoReview';
import { SourceChooser } from './SourceChooser';
import type { Capture } from './useCapture';

interface CaptureStepProps {
  capture: Capture;
  onRead(text: string): void;
}

/** The content below the title bar for the current state of `capture`. */
export function CaptureStep({ capture, onRead }: CaptureStepProps): ReactElement {
  const { task, retakePhoto } = capture;
  const review = getVisibleReview(capture);
  if (task !== null) {
    return task.failure === null ? (
      <RecognitionProgress imageUri={task.previewUri} onCancel={capture.stepBack} />
    ) : (
      <ProblemView
        problem={task.failure}
        imageUri={task.previewUri}
        onRetake={retakePhoto}
        onRetry={() => capture.retryTask(task)}
      />
    );
  }
  if (review === null) {
    return <SourceChooser failure={capture.pickerFailure} onPick={capture.pickPhoto} />;
  }
  const { photo } = review;
  if (review.mode === 'cropping') {
    return <CropEditor crop={photo.crop} onApply={region => capture.cropPhoto(photo, region)} />;
  }
  if (photo.blocks.length === 0) {
    const problem = photo.supportsVerticalText ? 'noText' : 'noHorizontalText';
    return <ProblemView problem={problem} imageUri={photo.image.uri} onRetake={retakePhoto} />;
  }
  return (
    <PhotoReview
      key={photo.image.uri}
      review={review}
      dispatch={capture.dispatch}
      onRetake={retakePhoto}
      onRead={onRead}
    />
  );
}
