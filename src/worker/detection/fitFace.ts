import { MIN_CROP_SIZE } from '../../core/crop/cropEditing';
import { getCropToPhotoMatrix, getPhotoToCropMatrix } from '../../core/crop/cropTransform';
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
import { detectOpenMouth } from '../../core/detection/openMouth';
import {
  averageOutlines,
  getEyeFrame,
  swapOutlineSides,
  transformOutlines,
} from '../../core/detection/outlines';
import { refineOutlines } from '../../core/detection/refineOutlines';
import { MIN_EYE_DISTANCE } from '../../core/layout/validation';
import type { DetectedFace, FaceOutlines } from '../../types/detection';
import type { Crop } from '../../types/photo';
import { predictLandmarks, type LandmarkPrediction } from './attentionMesh';
import { convergeLandmarks } from './convergeLandmarks';
import { createCropReader } from './drawCrop';
import { predictFaceBoxes } from './faceDetector';

/** Upright faces score about 25. Upside-down faces, profiles and smileys score up to about 19. */
const MIN_PRESENCE_LOGIT = 10;
const UPRIGHT_PRESENCE_LOGIT = 21;
/** Most photos are upright, so an inverted result must be this much stronger. */
const INVERSION_LOGIT_MARGIN = 5;
/** The landmarks of a profile are wrong. */
const MAX_YAW_DEGREES = 50;

/** The detector scores upright faces from about 1.6 and smileys under 1. */
const MIN_CONFIRMATION_LOGIT = 1.3;
const CONFIRMATION_WINDOW_RATIO = 1.4;

const readFacePatch = createCropReader(FACE_PATCH_SIZE);

/** The detector reports an upside-down face as upright, so a weak result is tried inverted too. */
async function findUprightLandmarks(bitmap: ImageBitmap, crop: Crop): Promise<LandmarkPrediction> {
  const upright = await convergeLandmarks(bitmap, crop);
  if (upright.presenceLogit >= UPRIGHT_PRESENCE_LOGIT) return upright;
  const inverted = await convergeLandmarks(bitmap, { ...crop, rotation: crop.rotation + 180 });
  return inverted.presenceLogit > upright.presenceLogit + INVERSION_LOGIT_MARGIN
    ? inverted
    : upright;
}

/** A weak prediction counts only if the detector agrees when it sees the face upright and centred. */
async function isFaceConfirmed(
  bitmap: ImageBitmap,
  { landmarks, presenceLogit }: LandmarkPrediction,
): Promise<boolean> {
  if (presenceLogit >= UPRIGHT_PRESENCE_LOGIT) return true;
  if (presenceLogit < MIN_PRESENCE_LOGIT) return false;
  const crop = getLandmarkCrop(landmarks);
  const boxes = await predictFaceBoxes(bitmap, {
    ...crop,
    size: CONFIRMATION_WINDOW_RATIO * crop.size,
  });
  return boxes.some(({ logit }) => logit >= MIN_CONFIRMATION_LOGIT);
}

function analyzeFacePatch(
  bitmap: ImageBitmap,
  rawOutlines: FaceOutlines,
): Omit<DetectedFace, 'yaw' | 'pitch'> {
  const eyeFrame = getEyeFrame(rawOutlines);
  const patch = readFacePatch(bitmap, getFacePatchCrop(eyeFrame)).data;
  const outlines = transformOutlines(rawOutlines, getPhotoToCropMatrix(eyeFrame, 1));
  const hasOpenMouth = detectOpenMouth(patch, outlines.mouth);
  return {
    outlines: transformOutlines(
      refineOutlines(patch, outlines, hasOpenMouth),
      getCropToPhotoMatrix(eyeFrame, 1),
    ),
    hasOpenMouth,
    highlightLuma: measureHighlightLuma(patch),
  };
}

/** Returns the face in the detector's `crop`, or null if there is none that can become a head. */
export async function fitFace(bitmap: ImageBitmap, crop: Crop): Promise<DetectedFace | null> {
  const prediction = await findUprightLandmarks(bitmap, crop);
  const { landmarks } = prediction;
  const outlines = selectOutlines(landmarks);
  const headRotation = estimateHeadRotation(landmarks);
  if (
    !(await isFaceConfirmed(bitmap, prediction)) ||
    Math.abs(headRotation.yaw) > MAX_YAW_DEGREES ||
    getEyeFrame(outlines).size < Math.ceil(MIN_EYE_DISTANCE * MIN_CROP_SIZE)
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
