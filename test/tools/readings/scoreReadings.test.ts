import { findMisreadSpans } from '../../../tools/readings/scoreReadings';
import { parseLabelledText } from '../../../tools/readings/trainingData';

function listMisreadWords(goldLine: string, predictedLine: string) {
  const { text, gold } = parseLabelledText(goldLine);
  const predicted = parseLabelledText(predictedLine).gold.map(({ start, end, readings }) => ({
    start,
    end,
    reading: readings[0],
  }));
  return findMisreadSpans(text, gold, predicted).map(span => text.slice(span.start, span.end));
}

test('a different segmentation with the same kana is right', () => {
  expect(listMisreadWords('{図書館|としょかん}', '{図書|としょ}{館|かん}')).toEqual([]);
});

test('any listed reading is right', () => {
  expect(listMisreadWords('{明日|あした|あす}', '{明日|あす}')).toEqual([]);
});

test('a long ruby with one wrong word costs one error', () => {
  expect(listMisreadWords('{株式|かぶしき}{市場|しじょう}', '{株式市場|かぶしきいちば}')).toEqual(['市場']);
});

test('a missing ruby is an error', () => {
  expect(listMisreadWords('{山|やま}と川', '山と{川|かわ}')).toEqual(['山']);
});
