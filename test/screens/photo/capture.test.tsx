import { act, screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/serviceError';
import { reopenStore } from '../../app/store/support';
import { createRecognizerStandIn } from '../../stand-ins/recognizer';
import { pressButton } from '../support/renderApp';
import {
  layOutReview,
  listSelectedTexts,
  queryHeading,
  renderPhotoScreen,
  renderReview,
  tapPhoto,
} from './support';

test('a denied camera offers the system settings', async () => {
  const { photos, system } = await renderPhotoScreen();
  jest.spyOn(photos, 'takePhoto').mockRejectedValue(new ServiceError('cameraDenied', 'Permission denied'));
  jest.spyOn(system, 'openAppSettings');
  await pressButton('Camera');
  await pressButton('Open settings');
  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a failed Retake keeps the current photo', async () => {
  const { photos } = await renderReview();
  jest.spyOn(photos, 'takePhoto').mockRejectedValue(new ServiceError('cameraDenied', 'Permission denied'));
  await pressButton('Retake');
  expect(queryHeading('Camera permission is off')).toBeOnTheScreen();
  await pressButton('Back');
  expect(queryHeading('Check the text')).toBeOnTheScreen();
});

test('a device without a camera suggests the library', async () => {
  const { photos } = await renderPhotoScreen();
  jest.spyOn(photos, 'takePhoto').mockRejectedValue(new ServiceError('cameraUnavailable', 'No camera'));
  await pressButton('Camera');
  expect(queryHeading('No camera available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

test('recognition shows the photo and can be cancelled', async () => {
  await renderPhotoScreen({ recognizer: { read: () => new Promise(() => {}) } });
  await pressButton('Camera');
  expect(screen.getByText('Reading photo…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your photo').props.source).toEqual({ uri: 'file:///camera.jpg' });
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test.each([
  ['Camera', 'takePhoto'],
  ['Library', 'pickFromLibrary'],
] as const)('a photo without text offers a retake from the %s', async (buttonName, methodName) => {
  const { photos } = await renderPhotoScreen({ recognizer: createRecognizerStandIn([]) });
  await pressButton(buttonName);
  expect(queryHeading('No Japanese text found')).toBeOnTheScreen();
  jest.spyOn(photos, methodName);
  await pressButton('Retake');
  expect(photos[methodName]).toHaveBeenCalledTimes(1);
});

test('an empty result on iOS 16 says that vertical text needs a newer iOS', async () => {
  const image = { uri: 'file:///upright.jpg', width: 800, height: 600 };
  await renderPhotoScreen({
    recognizer: { read: async () => ({ image, lines: [], supportsVerticalText: false }) },
  });
  await pressButton('Camera');
  expect(screen.getByText(/Vertical text needs iOS 17 or newer/)).toBeOnTheScreen();
});

test.each([
  ["Couldn't open this photo", new ServiceError('unreadableImage', 'Decoding failed')],
  ["Couldn't read the text", new Error('Recognizer failed')],
])('"%s" offers a retry', async (expectedTitle, error) => {
  const { recognizer } = await renderPhotoScreen();
  jest.spyOn(recognizer, 'read').mockRejectedValueOnce(error);
  await pressButton('Library');
  expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  await pressButton('Try again');
  await layOutReview();
  expect(listSelectedTexts()).toHaveLength(3);
});

test('going Home from Reading deletes the temporary images', async () => {
  const { photos } = await renderReview();
  jest.spyOn(photos, 'deleteImage');
  await pressButton('Read this');
  expect(photos.deleteImage).not.toHaveBeenCalled();
  await pressButton('Back');
  expect(photos.deleteImage).toHaveBeenCalledWith('file:///camera.jpg.upright');
});

test('Read this saves the selected text with the source photo', async () => {
  const { storage } = await renderReview();
  await tapPhoto(150, 45);
  await pressButton('Read this');
  await act(async () => jest.runOnlyPendingTimers());
  expect(reopenStore(storage).listSummaries('all', 10)).toMatchObject([
    { preview: '本日休業', source: 'photo' },
  ]);
});
