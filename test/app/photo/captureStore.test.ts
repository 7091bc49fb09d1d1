import { createCaptureStore } from '../../../src/screens/photo/capture/captureStore';
import { getSelectedText } from '../../../src/screens/photo/capture/review';
import { ServiceError } from '../../../src/services/serviceError';
import { createQuad } from './fixtures';

const REGION = { x: 0, y: 0, width: 300, height: 100 };

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a store whose recognizer stays pending until the test settles the entry in `reads`. */
function createFixture() {
  const files = new Set();
  const reads = [];
  let fileCount = 0;
  function createFile() {
    fileCount += 1;
    files.add(`file:///${fileCount}.jpg`);
    return `file:///${fileCount}.jpg`;
  }
  const photos = {
    takePhoto: jest.fn(async () => createFile()),
    pickFromLibrary: jest.fn(async () => createFile()),
    rotateImage: jest.fn(async () => createFile()),
    cropImage: jest.fn(async () => createFile()),
    deleteImage: jest.fn(async uri => files.delete(uri)),
  };
  const store = createCaptureStore({
    photos,
    analyzer: { analyze: async () => [], loadTextScorer: async () => () => 0 },
    recognizer: { read: uri => new Promise((resolve, reject) => reads.push({ uri, resolve, reject })) },
  });

  async function pickPhoto(source = 'camera') {
    store.pickPhoto(source);
    await flushPromises();
  }
  async function finishRead(text, read = reads.at(-1)) {
    const lines = [{ text, quad: createQuad(100, 300, text.length * 50, 50), confidence: 1 }];
    read.resolve({
      image: { uri: createFile(), width: 1000, height: 800 },
      lines,
      supportsVerticalText: true,
    });
    await flushPromises();
  }
  async function failRead(error, read = reads.at(-1)) {
    read.reject(error);
    await flushPromises();
  }
  async function adjustPhoto(kind, region = store.getState().review.photo.crop.region) {
    const { crop, image } = store.getState().review.photo;
    store.startRecognition({ kind, crop: { ...crop, region } }, image.uri);
    await flushPromises();
  }
  return { store, photos, files, reads, pickPhoto, finishRead, failRead, adjustPhoto };
}

async function createReviewFixture() {
  const fixture = createFixture();
  await fixture.pickPhoto();
  await fixture.finishRead('非常口');
  return fixture;
}

describe('picking a photo', () => {
  test('starts recognition with the photo as its preview', async () => {
    const { store, reads, pickPhoto } = createFixture();
    await pickPhoto('library');
    expect(store.getState()).toMatchObject({
      source: 'library',
      task: { previewUri: reads[0].uri, failure: null },
    });
  });

  test('a double tap opens one picker', async () => {
    const { photos, pickPhoto } = createFixture();
    await Promise.all([pickPhoto(), pickPhoto()]);
    expect(photos.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('a cancelled retake keeps the review', async () => {
    const { store, photos, pickPhoto } = await createReviewFixture();
    const previousState = store.getState();
    photos.takePhoto.mockResolvedValue(null);
    await pickPhoto();
    expect(store.getState()).toEqual(previousState);
  });

  test.each([
    ['cameraDenied', 'camera', new ServiceError('cameraDenied', 'Permission denied')],
    ['cameraUnavailable', 'camera', new ServiceError('cameraUnavailable', 'No camera')],
    ['cameraFailed', 'camera', new Error('Picker failed')],
    ['libraryFailed', 'library', new Error('Picker failed')],
  ])('reports %s', async (expectedFailure, source, error) => {
    const { store, photos, pickPhoto } = createFixture();
    photos.takePhoto.mockRejectedValue(error);
    photos.pickFromLibrary.mockRejectedValue(error);
    await pickPhoto(source);
    expect(store.getState().pickerFailure).toBe(expectedFailure);
  });
});

describe('recognition', () => {
  test('text without Japanese yields no blocks', async () => {
    const { store, pickPhoto, finishRead } = createFixture();
    await pickPhoto();
    await finishRead('EXIT');
    expect(store.getState().review.photo.blocks).toEqual([]);
  });

  test('a late result for an earlier photo does not replace the current one', async () => {
    const { store, reads, pickPhoto, finishRead } = createFixture();
    await pickPhoto();
    store.stepBack();
    await pickPhoto();
    await finishRead('営業中', reads[1]);
    await finishRead('準備中', reads[0]);
    expect(getSelectedText(store.getState().review)).toBe('営業中');
  });

  test('a late failure for an earlier photo does not fail the current one', async () => {
    const { store, reads, pickPhoto, failRead } = createFixture();
    await pickPhoto();
    store.stepBack();
    await pickPhoto();
    await failRead(new Error('File was deleted'), reads[0]);
    expect(store.getState().task.failure).toBeNull();
  });

  test('cancelling a rotation restores the review with its edits', async () => {
    const { store, adjustPhoto } = await createReviewFixture();
    store.dispatch({ type: 'editBlock', blockIndex: 0, text: '非常階段' });
    await adjustPhoto('rotate');
    store.stepBack();
    expect(getSelectedText(store.getState().review)).toBe('非常階段');
  });

  test('a second crop is taken from the uncropped photo', async () => {
    const { store, photos, files, adjustPhoto, finishRead } = await createReviewFixture();
    const uncroppedUri = store.getState().review.photo.image.uri;
    await adjustPhoto('crop', REGION);
    await finishRead('非常');
    await adjustPhoto('crop', { ...REGION, x: 600 });
    expect(photos.cropImage).toHaveBeenLastCalledWith(uncroppedUri, { ...REGION, x: 600 });
    expect(files).toContain(uncroppedUri);
  });

  test('rotating a cropped photo keeps the same part of it', async () => {
    const { photos, adjustPhoto, finishRead } = await createReviewFixture();
    await adjustPhoto('crop', REGION);
    await finishRead('非常');
    await adjustPhoto('rotate');
    const rotatedUri = await photos.rotateImage.mock.results[0].value;
    expect(photos.cropImage).toHaveBeenLastCalledWith(rotatedUri, { x: 700, y: 0, width: 100, height: 300 });
  });
});

describe('temporary images', () => {
  test('only the displayed image and the uncropped photo are kept', async () => {
    const { store, files, adjustPhoto, finishRead } = await createReviewFixture();
    await adjustPhoto('rotate', REGION);
    await finishRead('非常');
    const { image, crop } = store.getState().review.photo;
    expect(files).toEqual(new Set([image.uri, crop.fullImage.uri]));
  });

  test('the photo of a failed task is kept for a retry', async () => {
    const { files, reads, pickPhoto, failRead } = createFixture();
    await pickPhoto();
    await failRead(new Error('Recognizer failed'));
    expect([...files]).toEqual([reads[0].uri]);
  });

  test('reset deletes all of them, even during recognition', async () => {
    const { store, files, adjustPhoto } = await createReviewFixture();
    await adjustPhoto('rotate', REGION);
    store.reset();
    expect(files.size).toBe(0);
  });

  test('a result that arrives after reset is deleted', async () => {
    const { store, files, pickPhoto, finishRead } = createFixture();
    await pickPhoto();
    store.reset();
    await finishRead('非常口');
    expect(files.size).toBe(0);
  });

  test('a photo that is picked after reset is deleted without being read', async () => {
    const { store, files, reads, pickPhoto } = createFixture();
    const picking = pickPhoto();
    store.reset();
    await picking;
    expect(files.size).toBe(0);
    expect(reads).toEqual([]);
  });

  test('a failed deletion does not fail recognition', async () => {
    const { store, photos, pickPhoto, finishRead } = createFixture();
    photos.deleteImage.mockRejectedValue(new Error('File is locked'));
    await pickPhoto();
    await finishRead('非常口');
    expect(getSelectedText(store.getState().review)).toBe('非常口');
  });
});
