import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FitNotice } from './detection';
import type { CropInput } from './photo';

export type RouteParams = {
  Projects: undefined;
  PhotoSource: undefined;
  Crop: CropInput;
  /** `isNewFace` shows the editor as step 3. */
  FeatureEditor: { projectId: string; isNewFace?: boolean; notice?: FitNotice | null };
  Scene: { projectId: string };
  CopyMe: { projectId: string };
  Hair: { projectId: string };
  /** `view` is the scene's orbit in degrees, which a picture keeps. */
  Export: { projectId: string; view: { yaw: number; pitch: number } };
  About: undefined;
  Help: undefined;
  Privacy: undefined;
  Licences: undefined;
  PhoneCheck: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;
