import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedPhoto } from './photo';

export type RouteParams = {
  Projects: undefined;
  PhotoSource: undefined;
  Crop: { photo: PickedPhoto };
  /** `notice` is one sentence for the user about the automatic fit. */
  FeatureEditor: { projectId: string; notice?: string };
  Scene: { projectId: string };
  Hair: { projectId: string };
  Export: { projectId: string };
  About: undefined;
  Help: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;
