import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { getFaceCircle, proposeCrop } from '../../core/crop/faceCrop';
import type { OutlinedFace } from '../../types/detection';
import type { DecodedPhoto } from '../../types/photo';
import { SpringPressable } from '../common/SpringPressable';
import { CroppedPhoto } from './CroppedPhoto';

const PREVIEW_SIZE = 48;
const RING_WIDTH = 2;
export const FACE_OPTION_SIZE = PREVIEW_SIZE + 4 * RING_WIDTH;

/** The preview's diameter in radii of the face. */
const PREVIEW_SPAN = 2.5;

interface FaceOptionProps {
  photo: DecodedPhoto;
  face: OutlinedFace;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A round preview of one detected face. */
export function FaceOption({
  photo,
  face,
  label,
  isSelected,
  onPress,
}: FaceOptionProps): ReactElement {
  const { center, radius } = getFaceCircle(face);
  const crop = useSharedValue({
    ...proposeCrop(face, photo),
    centerX: center.x,
    centerY: center.y,
    size: radius * PREVIEW_SPAN,
  });
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selected]}
    >
      <View style={styles.preview}>
        <CroppedPhoto photo={photo} crop={crop} size={PREVIEW_SIZE} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_WIDTH,
    borderRadius: PREVIEW_SIZE,
    borderWidth: RING_WIDTH,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.lightAccent },
  preview: { overflow: 'hidden', borderRadius: PREVIEW_SIZE / 2 },
});
