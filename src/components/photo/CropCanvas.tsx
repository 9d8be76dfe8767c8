import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getFaceCircle } from '../../core/crop/faceCrop';
import { measureDistance } from '../../core/layout/geometry';
import { useAnimatedCrop } from '../../hooks/photo/useAnimatedCrop';
import { useCropGestures } from '../../hooks/photo/useCropGestures';
import { playSelectionHaptic } from '../../services/common/haptics';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import type { Point } from '../../types/layout';
import { FaceGuide } from '../common/FaceGuide';
import { PhotoFrame } from '../common/PhotoFrame';
import { CroppedPhoto } from './CroppedPhoto';
import { TapMarker } from './TapMarker';

interface CropCanvasProps {
  session: ReadyCropSession;
  actions: CropActions;
  size: number;
  /** True marks the frame's centre while the user places taps. */
  isFineTuning: boolean;
}

export function CropCanvas({
  session,
  actions,
  size,
  isFineTuning,
}: CropCanvasProps): ReactElement {
  const { photo } = session.opened;
  const { tapping } = session;
  const isSearching = tapping ? tapping.status === 'fitting' : session.search.status === 'running';
  const animatedCrop = useAnimatedCrop(session.crop);

  const handleTap = (photoPoint: Point): void => {
    if (tapping) {
      playSelectionHaptic();
      return void actions.addTap(photoPoint);
    }
    const faceIndex = session.faces
      .map(getFaceCircle)
      .findIndex(({ center, radius }) => measureDistance(center, photoPoint) <= radius);
    if (faceIndex < 0 || faceIndex === session.faceIndex) return;
    playSelectionHaptic();
    actions.selectFace(faceIndex);
  };
  const gesture = useCropGestures(animatedCrop, photo, size, {
    onTap: handleTap,
    onEnd: actions.endGesture,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to crop"
        aria-busy={isSearching}
        collapsable={false}
      >
        <PhotoFrame size={size} isScanning={isSearching}>
          <CroppedPhoto photo={photo} crop={animatedCrop.displayedCrop} size={size} />
          {!tapping && !session.faces[0]?.isCharacter && <FaceGuide size={size} />}
          {tapping &&
            [...tapping.taps, ...(isFineTuning ? [null] : [])].map((point, index) => (
              <TapMarker key={index} point={point} crop={animatedCrop.displayedCrop} size={size} />
            ))}
        </PhotoFrame>
      </View>
    </GestureDetector>
  );
}
