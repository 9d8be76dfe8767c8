import type { EncodedImage } from './binary';

/** A picker result that has not been decoded. */
export interface PickedPhoto {
  uri: string;
  source: 'camera' | 'library';
  /** Values that the picker reports; null or 0 when it does not know them. */
  byteCount: number | null;
  width: number;
  height: number;
}

/** An upright, downsampled copy of a picked photo, without metadata. */
export type DecodedPhoto = EncodedImage;

export interface PhotoServices {}
