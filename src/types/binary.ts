/**
 * Binary data in base64. The native file API and the media worker both accept it, so the app's
 * JavaScript thread never converts file contents.
 */
export type Base64 = string;

export interface EncodedImage {
  data: Base64;
  mimeType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}
