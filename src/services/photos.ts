/** A rectangle in image pixels. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Every returned URI is a temporary file that the caller passes to `deleteImage`. */
export interface Photos {
  /** Resolves with null on cancellation. Rejects with `cameraDenied` or `cameraUnavailable`. */
  takePhoto(): Promise<string | null>;
  /** Resolves with null on cancellation. */
  pickFromLibrary(): Promise<string | null>;
  /** Rotates by 90 degrees clockwise. */
  rotateImage(uri: string): Promise<string>;
  cropImage(uri: string, region: ImageRegion): Promise<string>;
  deleteImage(uri: string): Promise<void>;
}
