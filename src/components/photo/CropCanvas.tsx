import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getFaceCircle } from '../../core/crop/faceCrop';
import { measureDistance } from '../../core/layout/geometry';
import type { CropEditor } from '../../hooks/photo/useCropEditor';
import { useCropGestures } from '../../hooks/photo/useCropGestures';
import { playSelectionHaptic } from '../../services/common/haptics';
import type { Point } from '../../types/layout';
import type { DecodedPhoto } from '../../types/photo';
import { FaceGuide } from '../common/FaceGuide';
import { PhotoFrame } from '../common/PhotoFrame';
import { CroppedPhoto } from './CroppedPhoto';

interface CropCanvasProps {
  photo: DecodedPhoto;
  editor: CropEditor;
  size: number;
}

export function CropCanvas({ photo, editor, size }: CropCanvasProps): ReactElement {
  const { faces, selectedFaceIndex, selectFace, displayedCrop } = editor;

  const handleTap = (photoPoint: Point): void => {
    const faceIndex = (faces ?? [])
      .map(getFaceCircle)
      .findIndex(({ center, radius }) => measureDistance(center, photoPoint) <= radius);
    if (faceIndex < 0 || faceIndex === selectedFaceIndex) return;
    playSelectionHaptic();
    selectFace(faceIndex);
  };
  const gesture = useCropGestures(editor, photo, size, handleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to crop"
        aria-busy={faces === null}
        collapsable={false}
      >
        <PhotoFrame size={size} isScanning={faces === null}>
          <CroppedPhoto photo={photo} crop={displayedCrop} size={size} />
          <FaceGuide size={size} />
        </PhotoFrame>
      </View>
    </GestureDetector>
  );
}
