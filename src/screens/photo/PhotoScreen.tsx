import { usePreventRemove } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/types';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { getVisibleReview } from './capture/captureStore';
import { hasUnselectedEdits, type Review, type ReviewMode } from './capture/review';
import { CaptureStep } from './CaptureStep';
import { DISCARD_MESSAGES } from './messages';
import { useCapture } from './useCapture';

const MODE_TITLES: Record<ReviewMode, string> = {
  selecting: 'Check the text',
  editing: 'Edit text',
  cropping: 'Crop',
};

function getTitle(review: Review | null): string {
  if (review === null) {
    return 'Photo';
  }
  const hasNothingToCheck = review.mode === 'selecting' && review.photo.blocks.length === 0;
  return hasNothingToCheck ? 'Photo' : MODE_TITLES[review.mode];
}

export function PhotoScreen({ navigation }: ScreenProps<'Photo'>): ReactElement {
  const capture = useCapture();
  const { task, review, dispatch, discardPrompt } = capture;
  const hasPhoto = task !== null || review !== null;
  const visibleReview = getVisibleReview(capture);
  const canAdjustPhoto = visibleReview !== null && visibleReview.mode !== 'cropping';

  useHardwareBack(hasPhoto, capture.stepBack);
  // The iOS back swipe would compete with dragging the photo, and discard it without asking.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasPhoto }), [navigation, hasPhoto]);
  // Back on Reading removes this screen too. Only the edits that were read are safe in History.
  usePreventRemove(review !== null && hasUnselectedEdits(review), ({ data }) => {
    navigation.popTo('Photo');
    capture.confirmDiscard('leave', () => navigation.dispatch(data.action));
  });

  function openReading(text: string): void {
    dispatch({ type: 'readSelection' });
    navigation.navigate('Reading', { text, source: 'photo' });
  }

  const actions = canAdjustPhoto
    ? [
        { label: 'Crop', icon: Crop, onPress: () => dispatch({ type: 'setMode', mode: 'cropping' }) },
        { label: 'Rotate', icon: RotateCw, onPress: () => capture.rotatePhoto(visibleReview.photo) },
      ]
    : [];

  return (
    <ThemeProvider scheme="dark">
      <Screen>
        <TitleBar
          title={getTitle(visibleReview)}
          actions={actions}
          isTransparent
          onBack={hasPhoto ? capture.stepBack : navigation.goBack}
        />
        <CaptureStep capture={capture} onRead={openReading} />
        {discardPrompt !== null && (
          <ConfirmationSheet
            isOpen={discardPrompt.isOpen}
            title="Discard your edits?"
            message={DISCARD_MESSAGES[discardPrompt.reason]}
            confirmLabel="Discard"
            cancelLabel="Keep edits"
            onConfirm={discardPrompt.onConfirm}
            onCancel={discardPrompt.onCancel}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
