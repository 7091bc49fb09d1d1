import type { RecognizedLine } from '../../engine/layout/types';
import { containsJapanese } from '../../engine/text/script';
import type { Recognizer } from '../../src/services/recognizer';
import type { DetectedLine, SystemRecognizer } from '../module/specs/SystemRecognizer.nitro';
import type { TemporaryImages } from '../module/specs/TemporaryImages.nitro';
import { MAX_IMAGE_SIDE_LENGTH, requireDecodedImage } from './imageFile';
import { orderCorners } from './orderCorners';

/** A transcript has no geometry, so it replaces the detected lines only above this character count ratio. */
const MIN_TRANSCRIPT_RATIO = 1.25;

function countJapaneseCharacters(lines: RecognizedLine[]): number {
  return lines.flatMap(line => [...line.text]).filter(containsJapanese).length;
}

function convertDetectedLine({ text, corners, confidence }: DetectedLine): RecognizedLine {
  return { text, quad: corners === undefined ? null : orderCorners(corners), confidence };
}

/** Live Text reports neither geometry nor confidence. */
function splitTranscript(transcript: string): RecognizedLine[] {
  return transcript
    .split('\n')
    .filter(text => text.trim() !== '')
    .map(text => ({ text, quad: null, confidence: 1 }));
}

async function recognizeLines(systemRecognizer: SystemRecognizer, uri: string): Promise<RecognizedLine[]> {
  const [detectedLines, transcript] = await Promise.all([
    systemRecognizer.detectLines(uri),
    // A Live Text failure must not discard the detected lines.
    systemRecognizer.readTranscript(uri).catch(() => ''),
  ]);
  const boxedLines = detectedLines.map(convertDetectedLine);
  const transcriptLines = splitTranscript(transcript);
  const hasUndetectedText =
    countJapaneseCharacters(transcriptLines) > countJapaneseCharacters(boxedLines) * MIN_TRANSCRIPT_RATIO;
  return hasUndetectedText ? transcriptLines : boxedLines;
}

export function createRecognizer(systemRecognizer: SystemRecognizer, images: TemporaryImages): Recognizer {
  return {
    async read(imageUri) {
      const image = requireDecodedImage(
        await images.createUprightCopy(imageUri, MAX_IMAGE_SIDE_LENGTH),
        imageUri,
      );
      try {
        const lines = await recognizeLines(systemRecognizer, image.uri);
        return { image, lines, supportsVerticalText: systemRecognizer.supportsVerticalText };
      } catch (error) {
        // The caller never receives this URI, so it cannot delete the copy.
        await images.deleteImage(image.uri);
        throw error;
      }
    },
  };
}
