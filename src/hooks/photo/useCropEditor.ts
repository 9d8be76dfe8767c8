import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createCenteredCrop, isCropSharp } from '../../core/crop/cropEditing';
import { proposeCrop } from '../../core/crop/faceCrop';
import { lerp } from '../../core/math';
import type { DetectedFace } from '../../types/detection';
import type { Crop, ImageSize } from '../../types/photo';
import { useSharedTransition } from '../common/useSharedTransition';

const PROPOSAL_DURATION_MS = 450;
const EDIT_DURATION_MS = 240;

export interface CropEditor {
  displayedCrop: DerivedValue<Crop>;
  /** Gestures write to it and set `hasUserEdit`. */
  targetCrop: SharedValue<Crop>;
  /** Once it is true, the result of the face search does not change the crop. */
  hasUserEdit: SharedValue<boolean>;
  /** Null while the search runs. */
  faces: DetectedFace[] | null;
  selectedFaceIndex: number;
  isSharp: boolean;
  editCrop: (update: (crop: Crop) => Crop) => void;
  /** Animates to the proposal for that face, or to the centred crop if there is no such face. */
  selectFace: (faceIndex: number) => void;
  /** Returns the crop to store. Without an edit, it waits for the proposal. */
  resolveCrop: () => Promise<{ crop: Crop; faces: DetectedFace[] }>;
}

function interpolateCrop(start: Crop, end: Crop, ratio: number): Crop {
  'worklet';
  const turnCount = Math.round((end.rotation - start.rotation) / 360);
  return {
    centerX: lerp(start.centerX, end.centerX, ratio),
    centerY: lerp(start.centerY, end.centerY, ratio),
    size: lerp(start.size, end.size, ratio),
    rotation: lerp(start.rotation + 360 * turnCount, end.rotation, ratio),
    isMirrored: end.isMirrored,
  };
}

function createDefaultCrop(face: DetectedFace | undefined, photo: ImageSize): Crop {
  return face ? proposeCrop(face, photo) : createCenteredCrop(photo);
}

export function useCropEditor(photo: ImageSize, faceSearch: Promise<DetectedFace[]>): CropEditor {
  const { displayed, target, startTransition } = useSharedTransition(
    createCenteredCrop(photo),
    interpolateCrop,
  );
  const hasUserEdit = useSharedValue(false);
  const [faces, setFaces] = useState<DetectedFace[] | null>(null);
  const [selectedFaceIndex, setSelectedFaceIndex] = useState(0);
  const [isSharp, setIsSharp] = useState(true);

  useEffect(() => {
    void faceSearch.then((foundFaces) => {
      setFaces(foundFaces);
      if (hasUserEdit.get()) return;
      scheduleOnUI(startTransition, createDefaultCrop(foundFaces[0], photo), PROPOSAL_DURATION_MS);
    });
  }, [faceSearch, hasUserEdit, photo, startTransition]);

  useAnimatedReaction(
    () => isCropSharp(target.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsSharp, current);
    },
  );

  return {
    displayedCrop: displayed,
    targetCrop: target,
    hasUserEdit,
    faces,
    selectedFaceIndex,
    isSharp,

    editCrop(update) {
      hasUserEdit.set(true);
      scheduleOnUI(startTransition, update(target.get()), EDIT_DURATION_MS);
    },

    selectFace(faceIndex) {
      hasUserEdit.set(false);
      setSelectedFaceIndex(faceIndex);
      scheduleOnUI(
        startTransition,
        createDefaultCrop(faces?.[faceIndex], photo),
        PROPOSAL_DURATION_MS,
      );
    },

    async resolveCrop() {
      if (hasUserEdit.get()) return { crop: target.get(), faces: faces ?? [] };
      const foundFaces = await faceSearch;
      return { crop: createDefaultCrop(foundFaces[selectedFaceIndex], photo), faces: foundFaces };
    },
  };
}
