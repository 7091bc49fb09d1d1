import { clamp, type Size } from './viewport';

// In points.
const MIN_SIDE_BY_SIDE_WIDTH = 600;
const MIN_PHOTO_HEIGHT = 64;
// Fractions of the available height.
const MIN_PHOTO_SHARE = 0.3;
const MAX_PHOTO_SHARE = 0.52;

interface ReviewLayout {
  isSideBySide: boolean;
  panelWidth: number;
  /** Null when the keyboard leaves room only for the text panel. */
  photoView: Size | null;
}

/** Divides the `available` area between the photo and the text panel. */
export function getReviewLayout(image: Size, available: Size, minPanelHeight: number): ReviewLayout {
  const { width, height } = available;
  if (width >= MIN_SIDE_BY_SIDE_WIDTH && width > height) {
    return { isSideBySide: true, panelWidth: width / 2, photoView: { width: width / 2, height } };
  }
  const fullWidthHeight = (width * image.height) / image.width;
  const preferredHeight = clamp(fullWidthHeight, height * MIN_PHOTO_SHARE, height * MAX_PHOTO_SHARE);
  const photoHeight = Math.round(Math.min(preferredHeight, height - minPanelHeight));
  return {
    isSideBySide: false,
    panelWidth: width,
    photoView: photoHeight < MIN_PHOTO_HEIGHT ? null : { width, height: photoHeight },
  };
}
