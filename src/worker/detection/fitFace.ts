import { MIN_CROP_SIZE } from '../../core/crop/cropEditing';
import { getCropToPhotoMatrix, getPhotoToCropMatrix } from '../../core/crop/cropTransform';
import type { DetectedBox } from '../../core/detection/detectorBoxes';
import {
  FACE_PATCH_SIZE,
  getFacePatchCrop,
  measureHighlightLuma,
} from '../../core/detection/facePatch';
import {
  estimateHeadRotation,
  getLandmarkCrop,
  selectOutlines,
} from '../../core/detection/landmarks';
import {
  averageOutlines,
  getEyeFrame,
  swapOutlineSides,
  transformOutlines,
} from '../../core/detection/outlines';
import { isMouthOpen } from '../../core/detection/refineMouth';
import { refineOutlines } from '../../core/detection/refineOutlines';
import { MIN_EYE_DISTANCE } from '../../core/layout/validation';
import type { DetectedFace, FaceOutlines } from '../../types/detection';
import type { Crop } from '../../types/photo';
import { predictLandmarks, type LandmarkPrediction } from './attentionMesh';
import { convergeLandmarks } from './convergeLandmarks';
import { createCropReader } from './drawCrop';
import { predictFaceBoxes } from './faceDetector';

const FIT_LIMITS = {
  /** A difficult face has a presence logit of 12 to 20, and a dog's is under 10. */
  minPresenceLogit: 11,
  /** A clear face has 21 to 35, and up to 19 when it is upside down. */
  uprightPresenceLogit: 21,
  /** Most photos are upright, so an inverted result must be this much stronger. */
  inversionLogitMargin: 5,
  /** Detector logits: from about 1 for a face, under 0.6 for a smiley. */
  minDetectorLogit: 0.9,
  /** Side of the detector's window for a second opinion, relative to the landmark model's region. */
  confirmationWindowRatio: 1.4,
  /** A weak prediction with a greater roll is usually a misread profile. */
  maxWeakRollDegrees: 60,
  /** The landmarks of a profile are wrong. */
  maxYawDegrees: 50,
};

const readFacePatch = createCropReader(FACE_PATCH_SIZE);

/** The detector reports an upside-down face as upright, so a weak result is tried inverted too. */
async function findUprightLandmarks(bitmap: ImageBitmap, crop: Crop): Promise<LandmarkPrediction> {
  const upright = await convergeLandmarks(bitmap, crop);
  if (upright.presenceLogit >= FIT_LIMITS.uprightPresenceLogit) return upright;
  const inverted = await convergeLandmarks(bitmap, { ...crop, rotation: crop.rotation + 180 });
  return inverted.presenceLogit > upright.presenceLogit + FIT_LIMITS.inversionLogitMargin
    ? inverted
    : upright;
}

/** Both models must agree. A weak box is scored again with the face upright and centred. */
async function isFaceConfirmed(
  bitmap: ImageBitmap,
  box: DetectedBox,
  { landmarks, presenceLogit }: LandmarkPrediction,
): Promise<boolean> {
  if (presenceLogit < FIT_LIMITS.minPresenceLogit) return false;
  const isStrong = presenceLogit >= FIT_LIMITS.uprightPresenceLogit;
  if (isStrong && box.logit >= FIT_LIMITS.minDetectorLogit) return true;
  const crop = getLandmarkCrop(landmarks);
  if (!isStrong && Math.abs(crop.rotation) > FIT_LIMITS.maxWeakRollDegrees) return false;
  const boxes = await predictFaceBoxes(bitmap, {
    ...crop,
    size: FIT_LIMITS.confirmationWindowRatio * crop.size,
  });
  return boxes.some(({ logit }) => logit >= FIT_LIMITS.minDetectorLogit);
}

function analyzeFacePatch(
  bitmap: ImageBitmap,
  rawOutlines: FaceOutlines,
): Omit<DetectedFace, 'yaw' | 'pitch'> {
  const eyeFrame = getEyeFrame(rawOutlines);
  const { data, width, height } = readFacePatch(bitmap, getFacePatchCrop(eyeFrame));
  const patch = { data, width, height };
  const outlines = transformOutlines(rawOutlines, getPhotoToCropMatrix(eyeFrame, 1));
  return {
    outlines: transformOutlines(refineOutlines(patch, outlines), getCropToPhotoMatrix(eyeFrame, 1)),
    hasOpenMouth: isMouthOpen(outlines.mouth),
    highlightLuma: measureHighlightLuma(patch),
  };
}

/** Returns the face in the detector's `box`, or null if there is none that can become a head. */
export async function fitFace(bitmap: ImageBitmap, box: DetectedBox): Promise<DetectedFace | null> {
  const prediction = await findUprightLandmarks(bitmap, box.crop);
  const { landmarks } = prediction;
  const outlines = selectOutlines(landmarks);
  const headRotation = estimateHeadRotation(landmarks);
  if (
    Math.abs(headRotation.yaw) > FIT_LIMITS.maxYawDegrees ||
    getEyeFrame(outlines).size < Math.ceil(MIN_EYE_DISTANCE * MIN_CROP_SIZE) ||
    !(await isFaceConfirmed(bitmap, box, prediction))
  ) {
    return null;
  }
  // The mean with a mirrored prediction cancels the model's left-right bias.
  const mirrored = await predictLandmarks(bitmap, {
    ...getLandmarkCrop(landmarks),
    isMirrored: true,
  });
  const meanOutlines = averageOutlines(
    outlines,
    swapOutlineSides(selectOutlines(mirrored.landmarks)),
  );
  return { ...analyzeFacePatch(bitmap, meanOutlines), ...headRotation };
}
