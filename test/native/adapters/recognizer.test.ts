import { createRecognizer } from '../../../native/adapters/recognizer';
import { CORRUPT_URI, createTemporaryImages } from './temporaryImages';

const PHOTO_URI = 'file:///photos/menu.jpg';
const VERTICAL_LINE_CORNERS = {
  topLeft: { x: 30, y: 0 },
  topRight: { x: 30, y: 90 },
  bottomRight: { x: 10, y: 90 },
  bottomLeft: { x: 10, y: 0 },
};

function createFixture(lineTexts: string[], transcript = '') {
  const systemRecognizer = {
    supportsVerticalText: true,
    detectLines: jest.fn(async () =>
      lineTexts.map(text => ({ text, corners: VERTICAL_LINE_CORNERS, confidence: 0.5 })),
    ),
    readTranscript: jest.fn(async () => transcript),
  };
  const { images, storedUris } = createTemporaryImages();
  return { recognizer: createRecognizer(systemRecognizer, images), systemRecognizer, storedUris };
}

async function readLineTexts(recognizer) {
  return (await recognizer.read(PHOTO_URI)).lines.map(line => line.text);
}

test('recognition runs on the upright copy that it returns', async () => {
  const { recognizer, systemRecognizer } = createFixture(['冷奴']);
  const { image } = await recognizer.read(PHOTO_URI);
  expect(image).toEqual({ uri: 'file:///photos/upright-menu.jpg', width: 400, height: 300 });
  expect(systemRecognizer.detectLines).toHaveBeenCalledWith(image.uri);
});

test("a vertical line's quad starts at the visual top left", async () => {
  const { recognizer } = createFixture(['冷奴']);
  expect((await recognizer.read(PHOTO_URI)).lines).toEqual([
    {
      text: '冷奴',
      confidence: 0.5,
      quad: [
        [10, 0],
        [30, 0],
        [30, 90],
        [10, 90],
      ],
    },
  ]);
});

test('a line without corners has no quad', async () => {
  const { recognizer, systemRecognizer } = createFixture([]);
  systemRecognizer.detectLines.mockResolvedValue([{ text: '冷奴', confidence: 0.5 }]);
  expect((await recognizer.read(PHOTO_URI)).lines).toEqual([{ text: '冷奴', confidence: 0.5, quad: null }]);
});

test('a transcript with much more Japanese replaces the detected lines, in its own order', async () => {
  const { recognizer } = createFixture(['目次'], '目次\n吾輩は猫である。\n\n名前はまだ無い。');
  expect((await recognizer.read(PHOTO_URI)).lines).toEqual(
    ['目次', '吾輩は猫である。', '名前はまだ無い。'].map(text => ({ text, quad: null, confidence: 1 })),
  );
});

test('a transcript with slightly more Japanese does not replace the detected lines', async () => {
  const { recognizer } = createFixture(['ここにゴミを捨てないで'], 'ここにゴミを捨てないでね');
  expect(await readLineTexts(recognizer)).toEqual(['ここにゴミを捨てないで']);
});

test('additional Latin text in the transcript does not replace the detected lines', async () => {
  const { recognizer } = createFixture(['出口'], '出口\nEmergency exit, second floor');
  expect(await readLineTexts(recognizer)).toEqual(['出口']);
});

test('a transcript failure keeps the detected lines', async () => {
  const { recognizer, systemRecognizer } = createFixture(['出口']);
  systemRecognizer.readTranscript.mockRejectedValue(new Error('Live Text failed'));
  expect(await readLineTexts(recognizer)).toEqual(['出口']);
});

test('an empty result reports that the system cannot read vertical text', async () => {
  const { recognizer, systemRecognizer } = createFixture([]);
  systemRecognizer.supportsVerticalText = false;
  expect(await recognizer.read(PHOTO_URI)).toMatchObject({ lines: [], supportsVerticalText: false });
});

test('a corrupt file rejects with unreadableImage', async () => {
  const { recognizer } = createFixture([]);
  await expect(recognizer.read(CORRUPT_URI)).rejects.toMatchObject({ code: 'unreadableImage' });
});

test('a recognition failure deletes the upright copy', async () => {
  const { recognizer, systemRecognizer, storedUris } = createFixture([]);
  systemRecognizer.detectLines.mockRejectedValue(new Error('Vision failed'));
  await expect(recognizer.read(PHOTO_URI)).rejects.toThrow('Vision failed');
  expect(storedUris.size).toBe(0);
});
