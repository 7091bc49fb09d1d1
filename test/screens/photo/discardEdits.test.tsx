import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressButton } from '../support/renderApp';
import {
  dragCropCorner,
  editFirstBlock,
  layOutReview,
  listSelectedTexts,
  queryHeading,
  renderReview,
  tapPhoto,
} from './support';

/** Uses the system's back action on Android, and the title bar on iOS. */
function goBack() {
  return Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : pressButton('Back');
}

async function cropPhoto() {
  await pressButton('Crop');
  await dragCropCorner(50, 50);
  await pressButton('Apply');
}

async function renderEditedReview() {
  await renderReview();
  await editFirstBlock('本日開店');
  await pressButton('Done');
}

test.each([
  ['Rotate', () => pressButton('Rotate')],
  ['Retake', () => pressButton('Retake')],
  ['Crop', cropPhoto],
])('%s replaces edits after a confirmation', async (_actionName, performAction) => {
  await renderEditedReview();
  await performAction();
  await pressButton('Discard');
  await layOutReview();
  expect(listSelectedTexts()[0]).toBe('本日休業');
});

test('declining the confirmation keeps the edits', async () => {
  await renderEditedReview();
  await pressButton('Rotate');
  await pressButton('Keep edits');
  expect(listSelectedTexts()[0]).toBe('本日開店');
});

test('Back steps from Crop to the review, to the chooser, to Home', async () => {
  await renderReview();
  await pressButton('Crop');
  await goBack();
  expect(queryHeading('Check the text')).toBeOnTheScreen();
  await goBack();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  await goBack();
  expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
});

test('Back from editing keeps the edits', async () => {
  await renderReview();
  await editFirstBlock('本日開店');
  await goBack();
  expect(listSelectedTexts()[0]).toBe('本日開店');
});

test('Back asks before closing an edited photo', async () => {
  await renderEditedReview();
  await goBack();
  expect(queryHeading('Discard your edits?')).toBeOnTheScreen();
  await (Platform.OS === 'android' ? goBack() : pressButton('Keep edits'));
  expect(listSelectedTexts()[0]).toBe('本日開店');
});

test('Back from Reading goes Home without asking when every edit was read', async () => {
  await renderEditedReview();
  await pressButton('Read this');
  await goBack();
  expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
});

test('Back from Reading asks before discarding an edit that was not read', async () => {
  await renderEditedReview();
  await tapPhoto(150, 150);
  await pressButton('Read this');
  await goBack();
  expect(queryHeading('Discard your edits?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
});
