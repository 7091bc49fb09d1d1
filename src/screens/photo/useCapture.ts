import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ImageRegion } from '../../services/photos';
import { useServices } from '../../services/ServicesContext';
import {
  createCaptureStore,
  getVisibleReview,
  type CaptureState,
  type CaptureStore,
  type RecognitionTask,
} from './capture/captureStore';
import type { RecognizedPhoto } from './capture/recognizePhoto';
import { isSameRegion } from './geometry/cropRegion';
import type { DiscardReason } from './messages';

export interface Capture extends CaptureState, Pick<CaptureStore, 'pickPhoto' | 'dispatch'> {
  retakePhoto(): void;
  retryTask(task: RecognitionTask): void;
  rotatePhoto(photo: RecognizedPhoto): void;
  cropPhoto(photo: RecognizedPhoto, region: ImageRegion): void;
  stepBack(): void;
  /** Runs `action` at once when there are no edits, otherwise after a confirmation. */
  confirmDiscard(reason: DiscardReason, action: () => void): void;
  discardPrompt: { isOpen: boolean; reason: DiscardReason; onConfirm(): void; onCancel(): void } | null;
}

/** The Photo screen's state and actions. An action that would discard edits opens `discardPrompt` first. */
export function useCapture(): Capture {
  const services = useServices();
  const [store] = useState(() => createCaptureStore(services));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  // Kept after closing, so that the sheet's text stays during its closing animation.
  const [prompt, setPrompt] = useState<{ isOpen: boolean; reason: DiscardReason; action(): void } | null>(
    null,
  );

  useEffect(() => store.reset, [store]);

  function confirmDiscard(reason: DiscardReason, action: () => void): void {
    if (state.review !== null && state.review.edits.size > 0) {
      setPrompt({ isOpen: true, reason, action });
    } else {
      action();
    }
  }

  function retakePhoto(): void {
    confirmDiscard('retake', () => store.pickPhoto(state.source));
  }

  function retryTask({ request, previewUri }: RecognitionTask): void {
    store.startRecognition(request, previewUri);
  }

  function rotatePhoto({ crop, image }: RecognizedPhoto): void {
    confirmDiscard('rotate', () => store.startRecognition({ kind: 'rotate', crop }, image.uri));
  }

  function cropPhoto({ crop }: RecognizedPhoto, region: ImageRegion): void {
    if (isSameRegion(region, crop.region)) {
      store.dispatch({ type: 'setMode', mode: 'selecting' });
    } else {
      confirmDiscard('crop', () =>
        store.startRecognition({ kind: 'crop', crop: { ...crop, region } }, crop.fullImage.uri),
      );
    }
  }

  function stepBack(): void {
    if (getVisibleReview(state)?.mode === 'selecting') {
      confirmDiscard('leave', store.stepBack);
    } else {
      store.stepBack();
    }
  }

  function closePrompt(): void {
    setPrompt(prompt && { ...prompt, isOpen: false });
  }

  function confirmPrompt(): void {
    if (prompt?.isOpen) {
      closePrompt();
      prompt.action();
    }
  }

  return {
    ...state,
    pickPhoto: store.pickPhoto,
    dispatch: store.dispatch,
    retakePhoto,
    retryTask,
    rotatePhoto,
    cropPhoto,
    stepBack,
    confirmDiscard,
    discardPrompt: prompt && {
      isOpen: prompt.isOpen,
      reason: prompt.reason,
      onConfirm: confirmPrompt,
      onCancel: closePrompt,
    },
  };
}
