/** Pixel coordinates with the origin at the image's top left. */
export type Point = readonly [x: number, y: number];

/** Four corners, clockwise from the visual top left. */
export type Quad = readonly [Point, Point, Point, Point];

export interface RecognizedLine {
  text: string;
  /** Null when the recognizer reports text without geometry. */
  quad: Quad | null;
  /** In the range 0–1. */
  confidence: number;
}

export interface RecognizedPage {
  width: number;
  height: number;
  lines: readonly RecognizedLine[];
}

export type TextDirection = 'horizontal' | 'vertical';

/** A paragraph, a speech bubble, or a dish with its price. */
export interface TextBlock {
  text: string;
  /** One for each column or tier that the block runs through; none when its lines have no geometry. */
  outlines: Quad[];
  direction: TextDirection;
  /** False for page numbers, running heads, low-confidence fragments and small kana beside a heading. */
  isSelectedByDefault: boolean;
}
