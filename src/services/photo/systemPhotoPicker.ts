import * as ImagePicker from 'expo-image-picker';
import type { PickedPhoto } from '../../types/photo';
import type { PhotoSource, PickResult } from '../../types/picker';
import { logError } from '../common/logger';

/** `quality: 1` and the current representation make both platforms copy the file without decoding. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** The codes of Android's and iOS's exceptions for a refused permission. */
const DENIAL_ERROR_CODES: unknown[] = [
  'ERR_USER_REJECTED_PERMISSIONS',
  'ERR_MISSING_CAMERA_PERMISSION',
];

function createPickedPhoto(asset: ImagePicker.ImagePickerAsset, source: PhotoSource): PickedPhoto {
  return {
    uri: asset.uri,
    source,
    byteCount: asset.fileSize ?? null,
    // Android reports -1 for a file whose header it cannot decode.
    width: Math.max(0, asset.width),
    height: Math.max(0, asset.height),
  };
}

/**
 * The system picker needs no permission, so the status is read and never requested. Add-only access
 * is all that the app asks for, so it is no refusal, although it withholds read access.
 */
async function isLibraryDenied(): Promise<boolean> {
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync(false);
  return (
    status === ImagePicker.PermissionStatus.DENIED &&
    !(await ImagePicker.getMediaLibraryPermissionsAsync(true)).granted
  );
}

/** Resolves to null if the permission for `source` is denied. */
async function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult | null> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    const cameraType = ImagePicker.CameraType.front;
    return granted ? ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType }) : null;
  }
  return (await isLibraryDenied()) ? null : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
}

/** Opens the system's camera or photo picker; in a browser, a file input. Never rejects. */
export async function pickSystemPhoto(source: PhotoSource): Promise<PickResult> {
  try {
    const result = await launchPicker(source);
    if (result === null) return { status: 'denied' };
    const asset = result.assets?.[0];
    return asset
      ? { status: 'picked', photo: createPickedPhoto(asset, source) }
      : { status: 'cancelled' };
  } catch (error) {
    logError('pickPhoto', error);
    const isDenied = DENIAL_ERROR_CODES.includes((error as { code?: unknown } | null)?.code);
    return { status: isDenied ? 'denied' : 'failed' };
  }
}
