import { ServiceError } from '../../src/services/serviceError';
import type { ImageFile } from '../module/specs/TemporaryImages.nitro';

/** Keeps a 12-megapixel photo unscaled and fits every GPU's texture size limit. */
export const MAX_IMAGE_SIDE_LENGTH = 4096;

export function requireDecodedImage(image: ImageFile | undefined, sourceUri: string): ImageFile {
  if (image === undefined) {
    throw new ServiceError('unreadableImage', `Cannot decode the image at ${sourceUri}`);
  }
  return image;
}
