import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFontScale } from '../../hooks/common/useFontScale';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

/** On a smaller photo, at the default text size, a label would cover the chin. */
const MIN_LABELLED_PHOTO_SIZE = 270;

interface PhotoActionProps {
  /** Side length in points. */
  photoSize: number;
  icon: IconName;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button over a corner of a photo. */
export function PhotoAction({ photoSize, ...buttonProps }: PhotoActionProps): ReactElement {
  const hasLabel = photoSize >= MIN_LABELLED_PHOTO_SIZE * useFontScale();
  return hasLabel ? <Chip role="button" {...buttonProps} /> : <IconButton {...buttonProps} />;
}
