import { createPhotos } from '../../../native/adapters/photos';
import { ServiceError } from '../../../src/services/serviceError';
import { CORRUPT_URI, createTemporaryImages } from './temporaryImages';

function createFixture({
  permission = 'granted',
  response = { assets: [{ uri: 'file:///tmp/sign.jpg' }] },
} = {}) {
  const libraries = {
    requestCameraPermission: jest.fn().mockResolvedValue(permission),
    launchCamera: jest.fn().mockResolvedValue(response),
    launchImageLibrary: jest.fn().mockResolvedValue(response),
    cropImage: jest.fn().mockResolvedValue({ uri: 'file:///cache/cropped.jpg' }),
  };
  return { photos: createPhotos(createTemporaryImages().images, libraries), libraries };
}

describe.each(['takePhoto', 'pickFromLibrary'] as const)('%s', method => {
  test('moves the photo into the temporary directory', async () => {
    const { photos } = createFixture();
    expect(await photos[method]()).toBe('file:///photos/sign.jpg');
  });

  test('resolves with null on cancellation', async () => {
    const { photos } = createFixture({ response: { didCancel: true } });
    expect(await photos[method]()).toBeNull();
  });

  test('rejects with a generic error that names the cause of another picker failure', async () => {
    const { photos } = createFixture({ response: { errorCode: 'others', errorMessage: 'Activity error' } });
    const result = photos[method]();
    await expect(result).rejects.toThrow('others: Activity error');
    await expect(result).rejects.not.toBeInstanceOf(ServiceError);
  });
});

test.each([
  ['denied', 'cameraDenied'],
  ['blocked', 'cameraDenied'],
  ['unavailable', 'cameraUnavailable'],
])('the permission status %s rejects with %s without launching the camera', async (permission, code) => {
  const { photos, libraries } = createFixture({ permission });
  await expect(photos.takePhoto()).rejects.toMatchObject({ code });
  expect(libraries.launchCamera).not.toHaveBeenCalled();
});

test('a device without a camera rejects with cameraUnavailable', async () => {
  const { photos } = createFixture({ response: { errorCode: 'camera_unavailable' } });
  await expect(photos.takePhoto()).rejects.toMatchObject({ code: 'cameraUnavailable' });
});

test('the library does not request the camera permission', async () => {
  const { photos, libraries } = createFixture({ permission: 'blocked' });
  await photos.pickFromLibrary();
  expect(libraries.requestCameraPermission).not.toHaveBeenCalled();
});

test("the camera does not save to the user's library", async () => {
  const { photos, libraries } = createFixture();
  await photos.takePhoto();
  expect(libraries.launchCamera).toHaveBeenCalledWith(expect.objectContaining({ saveToPhotos: false }));
});

test('a crop of the given region is moved into the temporary directory', async () => {
  const { photos, libraries } = createFixture();
  const uri = await photos.cropImage('file:///photos/menu.jpg', { x: 10, y: 20, width: 30, height: 40 });
  expect(libraries.cropImage).toHaveBeenCalledWith('file:///photos/menu.jpg', {
    offset: { x: 10, y: 20 },
    size: { width: 30, height: 40 },
  });
  expect(uri).toBe('file:///photos/cropped.jpg');
});

test('a rotation resolves with the rotated copy', async () => {
  const { photos } = createFixture();
  expect(await photos.rotateImage('file:///photos/menu.jpg')).toBe('file:///photos/rotated-menu.jpg');
});

test('rotating a corrupt file rejects with unreadableImage', async () => {
  const { photos } = createFixture();
  await expect(photos.rotateImage(CORRUPT_URI)).rejects.toMatchObject({ code: 'unreadableImage' });
});
