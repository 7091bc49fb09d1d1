import type { RecognizedLine } from '../../engine/layout/types';

export interface PhotoImage {
  uri: string;
  width: number;
  height: number;
}

export interface Recognition {
  /** A new temporary copy, upright and size-capped, whose pixels are the coordinates of `lines`. */
  image: PhotoImage;
  lines: RecognizedLine[];
  /** False where the system recognizer cannot read vertical text (iOS 16). */
  supportsVerticalText: boolean;
}

export interface Recognizer {
  /** Rejects with `unreadableImage` if the file at `imageUri` cannot be decoded. */
  read(imageUri: string): Promise<Recognition>;
}
