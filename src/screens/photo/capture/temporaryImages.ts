import type { Photos } from '../../../services/photos';

interface TemporaryImages {
  add(uri: string): void;
  deleteAllExcept(retainedUris: readonly string[]): void;
}

export function createTemporaryImages(photos: Photos): TemporaryImages {
  const uris = new Set<string>();
  return {
    add: uri => uris.add(uri),
    deleteAllExcept(retainedUris) {
      for (const uri of uris) {
        if (!retainedUris.includes(uri)) {
          uris.delete(uri);
          // The user cannot act on a failure, and the system purges the cache directory.
          photos.deleteImage(uri).catch(() => {});
        }
      }
    },
  };
}
