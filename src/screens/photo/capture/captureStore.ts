import { hasErrorCode } from '../../../services/serviceError';
import { recognizePhoto, type CaptureServices, type RecognitionRequest } from './recognizePhoto';
import { createReview, reduceReview, type Review, type ReviewAction } from './review';
import { createTemporaryImages } from './temporaryImages';

export type PhotoSource = 'camera' | 'library';
export type PickerFailure = 'cameraDenied' | 'cameraUnavailable' | 'cameraFailed' | 'libraryFailed';
export type RecognitionFailure = 'unreadableImage' | 'recognizerFailed';

export interface RecognitionTask {
  request: RecognitionRequest;
  previewUri: string;
  /** Null while the task is running. */
  failure: RecognitionFailure | null;
}

export interface CaptureState {
  /** The picker that Retake opens. */
  source: PhotoSource;
  pickerFailure: PickerFailure | null;
  task: RecognitionTask | null;
  /** Kept until `task` succeeds, so that a cancelled task or a failed picker loses nothing. */
  review: Review | null;
}

export interface CaptureStore {
  getState(): CaptureState;
  subscribe(listener: () => void): () => void;
  pickPhoto(source: PhotoSource): Promise<void>;
  /** Starts a task, superseding the current one. `previewUri` is shown until its input is ready. */
  startRecognition(request: RecognitionRequest, previewUri: string): Promise<void>;
  dispatch(action: ReviewAction): void;
  /** Leaves the innermost of: the task, the picker failure, the crop or edit mode, the review. */
  stepBack(): void;
  /** Abandons all pending work and deletes every temporary image. */
  reset(): void;
}

/** An open picker or a running recognition, with the temporary images that it has created. */
interface Operation {
  imageUris: string[];
}

const INITIAL_STATE: CaptureState = { source: 'camera', pickerFailure: null, task: null, review: null };

function classifyPickerError(error: unknown, source: PhotoSource): PickerFailure {
  if (source === 'library') {
    return 'libraryFailed';
  }
  if (hasErrorCode(error, 'cameraDenied')) {
    return 'cameraDenied';
  }
  return hasErrorCode(error, 'cameraUnavailable') ? 'cameraUnavailable' : 'cameraFailed';
}

/** Returns `review` unless a task or a picker failure is displayed instead of it. */
export function getVisibleReview({ task, pickerFailure, review }: CaptureState): Review | null {
  return task === null && pickerFailure === null ? review : null;
}

function listReferencedUris({ task, review }: CaptureState): string[] {
  const reviewUris = review === null ? [] : [review.photo.image.uri, review.photo.crop.fullImage.uri];
  return task === null ? reviewUris : [...reviewUris, task.previewUri];
}

export function createCaptureStore(services: CaptureServices): CaptureStore {
  const listeners = new Set<() => void>();
  const temporaryImages = createTemporaryImages(services.photos);
  let state = INITIAL_STATE;
  /** The only operation whose result may change `state`; any other has been abandoned. */
  let activeOperation: Operation | null = null;

  function deleteUnusedImages(): void {
    temporaryImages.deleteAllExcept([...listReferencedUris(state), ...(activeOperation?.imageUris ?? [])]);
  }

  function registerImage(operation: Operation, uri: string): void {
    temporaryImages.add(uri);
    operation.imageUris.push(uri);
    deleteUnusedImages();
  }

  function updateState(changes: Partial<CaptureState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
    deleteUnusedImages();
  }

  function finishOperation(operation: Operation, changes: Partial<CaptureState>): void {
    if (operation === activeOperation) {
      activeOperation = null;
      updateState(changes);
    }
  }

  async function startRecognition(request: RecognitionRequest, previewUri: string): Promise<void> {
    const operation: Operation = { imageUris: [] };
    let task: RecognitionTask = { request, previewUri, failure: null };
    activeOperation = operation;
    updateState({ task, pickerFailure: null });
    try {
      const photo = await recognizePhoto(services, request, {
        onImageCreated: uri => registerImage(operation, uri),
        onReadStarted(uri) {
          task = { ...task, previewUri: uri };
          if (operation === activeOperation) {
            updateState({ task });
          }
        },
      });
      finishOperation(operation, { task: null, review: createReview(photo) });
    } catch (error) {
      const failure = hasErrorCode(error, 'unreadableImage') ? 'unreadableImage' : 'recognizerFailed';
      finishOperation(operation, { task: { ...task, failure } });
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    if (activeOperation !== null) {
      return;
    }
    const operation: Operation = { imageUris: [] };
    activeOperation = operation;
    let uri: string | null;
    try {
      uri = await (source === 'camera' ? services.photos.takePhoto() : services.photos.pickFromLibrary());
    } catch (error) {
      finishOperation(operation, { task: null, pickerFailure: classifyPickerError(error, source) });
      return;
    }
    if (uri === null) {
      finishOperation(operation, { pickerFailure: null });
      return;
    }
    registerImage(operation, uri);
    if (operation === activeOperation) {
      updateState({ source });
      startRecognition({ kind: 'open', uri }, uri);
    }
  }

  function dispatch(action: ReviewAction): void {
    if (state.review !== null) {
      updateState({ review: reduceReview(state.review, action) });
    }
  }

  function stepBack(): void {
    activeOperation = null;
    if (state.task !== null) {
      updateState({ task: null });
    } else if (state.pickerFailure !== null) {
      updateState({ pickerFailure: null });
    } else if (state.review?.mode === 'selecting') {
      updateState({ review: null });
    } else {
      dispatch({ type: 'setMode', mode: 'selecting' });
    }
  }

  function reset(): void {
    activeOperation = null;
    updateState(INITIAL_STATE);
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, subscribe, pickPhoto, startRecognition, dispatch, stepBack, reset };
}
