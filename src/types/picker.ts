import type { PickedPhoto } from './photo';

export type PhotoSource = PickedPhoto['source'];

export type PickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'failed' };

/** No method rejects. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Returns, once, the photo that the camera took while Android destroyed the activity or the process. */
  takePendingPhoto(): Promise<PickedPhoto | null>;
}

export interface PickerServices {
  photoPicker: PhotoPicker;
  /** Opens the app's page in the system settings. Never rejects. */
  openSettings: () => Promise<void>;
}
