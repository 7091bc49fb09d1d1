import type { RecognizedLine } from '../../engine/layout/types';
import type { Recognizer } from '../../src/services/recognizer';

const FIXED_LINES: RecognizedLine[] = [
  {
    text: '本日休業',
    confidence: 0.98,
    quad: [
      [100, 100],
      [500, 100],
      [500, 200],
      [100, 200],
    ],
  },
  {
    text: '新しい本あります',
    confidence: 0.95,
    quad: [
      [100, 400],
      [420, 400],
      [420, 440],
      [100, 440],
    ],
  },
];

/** Returns `lines` for every image. */
export function createRecognizerStandIn(lines: RecognizedLine[] = FIXED_LINES): Recognizer {
  return {
    read: async imageUri => ({
      image: { uri: `${imageUri}.upright`, width: 800, height: 600 },
      lines,
      supportsVerticalText: true,
    }),
  };
}
