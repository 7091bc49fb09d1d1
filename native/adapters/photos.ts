import type { CameraOptions, ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import type { PermissionStatus } from 'react-native-permissions';
import type { Photos } from '../../src/services/photos';
import { ServiceError } from '../../src/services/serviceError';
import type { TemporaryImages } from '../module/specs/TemporaryImages.nitro';
import { MAX_IMAGE_SIDE_LENGTH, requireDecodedImage } from './imageFile';

interface CropOptions {
  offset: { x: number; y: number };
  size: { width: number; height: number };
}

interface PhotoLibraries {
  requestCameraPermission(): Promise<PermissionStatus>;
  launchCamera(options: CameraOptions): Promise<ImagePickerResponse>;
  launchImageLibrary(options: ImageLibraryOptions): Promise<ImagePickerResponse>;
  cropImage(uri: string, options: CropOptions): Promise<{ uri: string }>;
}

const CAMERA_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  presentationStyle: 'fullScreen',
  saveToPhotos: false,
};

/** The picker's own scaling and HEIC conversion decode the photo at full size, so neither is requested. */
const LIBRARY_OPTIONS: ImageLibraryOptions = { mediaType: 'photo', assetRepresentationMode: 'current' };

function createPickerError({ errorCode, errorMessage }: ImagePickerResponse): Error {
  const message = `The image picker failed with errorCode ${errorCode}: ${errorMessage ?? 'no errorMessage'}`;
  return errorCode === 'camera_unavailable'
    ? new ServiceError('cameraUnavailable', message)
    : new Error(message);
}

export function createPhotos(images: TemporaryImages, libraries: PhotoLibraries): Photos {
  async function importPickedImage(response: ImagePickerResponse): Promise<string | null> {
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      throw createPickerError(response);
    }
    return images.importImage(uri);
  }

  return {
    async takePhoto() {
      const status = await libraries.requestCameraPermission();
      if (status !== 'granted') {
        const code = status === 'unavailable' ? 'cameraUnavailable' : 'cameraDenied';
        throw new ServiceError(code, `The camera permission status is ${status}`);
      }
      return importPickedImage(await libraries.launchCamera(CAMERA_OPTIONS));
    },
    async pickFromLibrary() {
      return importPickedImage(await libraries.launchImageLibrary(LIBRARY_OPTIONS));
    },
    async rotateImage(uri) {
      return requireDecodedImage(await images.createRotatedCopy(uri, MAX_IMAGE_SIDE_LENGTH), uri).uri;
    },
    async cropImage(uri, { x, y, width, height }) {
      const cropped = await libraries.cropImage(uri, { offset: { x, y }, size: { width, height } });
      return images.importImage(cropped.uri);
    },
    deleteImage: uri => images.deleteImage(uri),
  };
}
