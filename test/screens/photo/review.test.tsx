import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { createDictionaryStandIn } from '../../stand-ins/dictionary';
import { createRecognizerStandIn } from '../../stand-ins/recognizer';
import { pressButton } from '../support/renderApp';
import {
  dragCropCorner,
  editFirstBlock,
  fireGesture,
  layOutReview,
  listSelectedTexts,
  queryHeading,
  renderReview,
  SIGN_LINES,
  tapPhoto,
} from './support';

function queryRowText(rowName: string, text: string) {
  return within(screen.getByRole('checkbox', { name: rowName })).queryByText(text, {
    includeHiddenElements: true,
  });
}

function createUnlocatedLines(texts: string[]) {
  return texts.map(text => ({ text, quad: null, confidence: 1 }));
}

describe('selection', () => {
  test('a tap on the photo selects the block under it', async () => {
    await renderReview();
    await tapPhoto(150, 150);
    expect(listSelectedTexts()).toEqual(['明日は営業します。']);
  });

  test('a tap away from any block changes nothing', async () => {
    await renderReview();
    await tapPhoto(380, 100);
    expect(listSelectedTexts()).toHaveLength(3);
  });

  test('a tap follows the zoom of a pinch', async () => {
    await renderReview();
    await fireGesture(
      'photo-pinch',
      [1, 1, 2].map(scale => ({ state: State.ACTIVE, scale, focalX: 0, focalY: 0 })),
    );
    await tapPhoto(150, 135);
    expect(listSelectedTexts()).toEqual(['本日休業']);
  });

  test('Select all restores a row that was unticked', async () => {
    await renderReview();
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: '本日休業' })));
    expect(listSelectedTexts()).toEqual(['明日は営業します。', '山田商店より']);
    await pressButton('Select all');
    expect(listSelectedTexts()).toEqual(SIGN_LINES.map(line => line.text));
  });

  test('Read this is disabled without a selection', async () => {
    await renderReview();
    await pressButton('Deselect all');
    expect(screen.getByRole('button', { name: 'Read this' })).toBeDisabled();
  });

  test('text without boxes is listed in its own order, with a suggestion to crop', async () => {
    const texts = ['枝豆', '焼き鳥', '日本酒'];
    await renderReview({ recognizer: createRecognizerStandIn(createUnlocatedLines(texts)) });
    expect(listSelectedTexts()).toEqual(texts);
    await pressButton('Crop photo');
    expect(queryHeading('Crop')).toBeOnTheScreen();
  });

  test('only the first rows of a page with hundreds of blocks are mounted', async () => {
    const texts = Array.from({ length: 400 }, (_, index) => `第${index}話です。`);
    await renderReview({ recognizer: createRecognizerStandIn(createUnlocatedLines(texts)) });
    expect(screen.getByText('400 of 400 blocks')).toBeOnTheScreen();
    expect(listSelectedTexts().length).toBeLessThan(20);
  });
});

describe('meanings', () => {
  test('a block shows the meaning of its edited text', async () => {
    await renderReview();
    expect(queryRowText('本日休業', 'book')).not.toBeNull();
    await editFirstBlock('読む');
    await pressButton('Done');
    expect(queryRowText('読む', 'to read')).not.toBeNull();
  });

  test('a failed dictionary leaves the list usable', async () => {
    const summarizeBlock = () => Promise.reject(new Error('Dictionary is missing'));
    await renderReview({ dictionary: { ...createDictionaryStandIn(), summarizeBlock } });
    expect(listSelectedTexts()).toHaveLength(3);
  });
});

describe('editing', () => {
  test('typed text is not written back to the field, so that IME composition is not disturbed', async () => {
    await renderReview();
    await editFirstBlock('ほんじ');
    const { value, defaultValue, maxLength } = screen.getByLabelText('Text of block 1').props;
    expect([value, defaultValue, maxLength]).toEqual([undefined, '本日休業', undefined]);
  });

  test('text over the limit gets an inline error and cannot be read', async () => {
    await renderReview();
    await editFirstBlock('あ'.repeat(5000));
    expect(screen.getByText(/Too long.*5,000/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read this' })).toBeDisabled();
  });
});

describe('cropping', () => {
  test('the dragged frame is cropped in image pixels', async () => {
    const { photos } = await renderReview();
    jest.spyOn(photos, 'cropImage');
    await pressButton('Crop');
    await dragCropCorner(100, 50);
    await pressButton('Apply');
    expect(photos.cropImage).toHaveBeenCalledWith('file:///camera.jpg.upright', {
      x: 200,
      y: 100,
      width: 600,
      height: 500,
    });
  });

  test('an unchanged frame keeps the edits without asking', async () => {
    await renderReview();
    await editFirstBlock('本日開店');
    await pressButton('Crop');
    await pressButton('Apply');
    await layOutReview();
    expect(listSelectedTexts()[0]).toBe('本日開店');
  });
});
