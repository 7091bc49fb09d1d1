import type { ImageFile, TemporaryImages } from '../../../native/module/specs/TemporaryImages.nitro';

export const CORRUPT_URI = 'file:///photos/corrupt.jpg';

/** An in-memory TemporaryImages. `storedUris` is the content of its directory. */
export function createTemporaryImages() {
  const storedUris = new Set<string>();

  function storeCopy(prefix: string, sourceUri: string) {
    const uri = `file:///photos/${prefix}${sourceUri.split('/').pop()}`;
    storedUris.add(uri);
    return uri;
  }

  function decodeImage(prefix: string, sourceUri: string): ImageFile | undefined {
    return sourceUri === CORRUPT_URI
      ? undefined
      : { uri: storeCopy(prefix, sourceUri), width: 400, height: 300 };
  }

  const images: Partial<TemporaryImages> = {
    importImage: async uri => storeCopy('', uri),
    createUprightCopy: async uri => decodeImage('upright-', uri),
    createRotatedCopy: async uri => decodeImage('rotated-', uri),
    async deleteImage(uri) {
      storedUris.delete(uri);
    },
  };
  return { images: images as TemporaryImages, storedUris };
}
