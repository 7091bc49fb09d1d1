import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { RecognizedLine } from '../../../engine/layout/types';
import type { Services } from '../../../src/services/services';
import { createQuad } from '../../app/photo/fixtures';
import { createRecognizerStandIn } from '../../stand-ins/recognizer';
import { pressButton, renderApp } from '../support/renderApp';

/** Three separate blocks on the stand-in's 800 by 600 image. */
export const SIGN_LINES: RecognizedLine[] = [
  { text: '本日休業', quad: createQuad(100, 40, 400, 100), confidence: 1 },
  { text: '明日は営業します。', quad: createQuad(100, 280, 450, 50), confidence: 1 },
  { text: '山田商店より', quad: createQuad(100, 450, 420, 70), confidence: 1 },
];

function fireLayout(testId: string, width: number, height: number) {
  return act(async () =>
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } }),
  );
}

export async function renderPhotoScreen(overrides: Partial<Services> = {}) {
  const services = await renderApp({ recognizer: createRecognizerStandIn(SIGN_LINES), ...overrides });
  await pressButton(/^Photo/);
  return services;
}

/** Lays out a newly mounted review with the image at half size. */
export function layOutReview() {
  return fireLayout('photo-review', 400, 700);
}

export async function renderReview(overrides: Partial<Services> = {}) {
  const services = await renderPhotoScreen(overrides);
  await pressButton('Camera');
  await layOutReview();
  return services;
}

export async function fireGesture(testId: string, events: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    jest.runAllTicks();
  });
}

export function tapPhoto(x: number, y: number) {
  return fireGesture('photo-tap', [{ state: State.ACTIVE, x, y }]);
}

export function listSelectedTexts() {
  return screen.queryAllByRole('checkbox', { checked: true }).map(row => row.props.accessibilityLabel);
}

export async function editFirstBlock(text: string) {
  await pressButton('Edit text');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Text of block 1'), text));
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

/** Lays out the crop editor with the image at half size and drags the frame's top left corner. */
export async function dragCropCorner(distanceX: number, distanceY: number) {
  const margin = 28;
  await fireLayout('crop-editor', 400 + 2 * margin, 300 + 2 * margin);
  await fireGesture('crop-pan', [
    { state: State.BEGAN, x: margin, y: margin },
    { state: State.ACTIVE, x: margin, y: margin },
    { state: State.ACTIVE, x: margin + distanceX, y: margin + distanceY },
  ]);
}
