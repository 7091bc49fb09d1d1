/** Returns the URL of a file that `createOcrPlugin` serves. */
export function getAssetUrl(fileName: string): string {
  return new URL(`${import.meta.env.BASE_URL}ocr-assets/${fileName}`, location.origin).href;
}
