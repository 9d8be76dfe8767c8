import type { ExpressionId, EyeSide, HeadRotation } from '../types/animation';
import type { VisemeShape } from '../types/viseme';
import { mirrorWeights, type MorphWeights } from './morphTargets';

interface Expression {
  id: ExpressionId;
  morphWeights: MorphWeights;
  /** The head posture that accompanies the expression. */
  rotation: HeadRotation;
}

export const EXPRESSIONS: Record<ExpressionId, Expression> = {
  happiness: {
    id: 'happiness',
    rotation: { yaw: 0, pitch: -1.5, roll: 3.5 },
    morphWeights: mirrorWeights({
      mouthSmile: 1,
      mouthUpperUp: 0.65,
      mouthLowerDown: 0.35,
      jawOpen: 0.12,
      eyeSquint: 0.57,
      cheekSquint: 0.8,
    }),
  },
  anger: {
    id: 'anger',
    rotation: { yaw: 0, pitch: 2, roll: 0 },
    morphWeights: mirrorWeights({
      browDown: 1,
      noseSneer: 0.18,
      eyeSquint: 0.57,
      eyeWide: 0.2,
      mouthUpperUp: 0.5,
      mouthLowerDown: 0.7,
      mouthFunnel: 0.5,
      mouthPress: 0.4,
      mouthFrown: 0.8,
      mouthShrugLower: 0.5,
      jawOpen: 0.08,
    }),
  },
  surprise: {
    id: 'surprise',
    rotation: { yaw: 0, pitch: -3.5, roll: 0 },
    morphWeights: mirrorWeights({
      browOuterUp: 1,
      browInnerUp: 0.6,
      eyeWide: 1,
      jawOpen: 1,
      mouthPucker: 0.4,
      mouthFunnel: 0.5,
    }),
  },
  sadness: {
    id: 'sadness',
    // A lowered chin would curve the lips upwards in the picture and hide the frown.
    rotation: { yaw: -2, pitch: 1, roll: -4 },
    morphWeights: mirrorWeights({
      browInnerUp: 1,
      browDown: 0.3,
      mouthFrown: 1,
      mouthShrugLower: 0.8,
      mouthStretch: 0.3,
      eyeSquint: 0.6,
    }),
  },
  fear: {
    id: 'fear',
    rotation: { yaw: -5, pitch: -1.5, roll: 1 },
    morphWeights: mirrorWeights({
      browInnerUp: 1,
      browOuterUp: 0.5,
      browDown: 0.3,
      eyeWide: 1,
      mouthStretch: 0.9,
      mouthFrown: 0.55,
      mouthUpperUp: 0.15,
      mouthLowerDown: 0.6,
      jawOpen: 0.45,
    }),
  },
  disgust: {
    id: 'disgust',
    rotation: { yaw: 6, pitch: -2.5, roll: -2 },
    morphWeights: mirrorWeights({
      noseSneer: 1,
      browDown: 0.42,
      browInnerUp: 0.07,
      eyeSquint: 1,
      cheekSquint: 0.85,
      mouthUpperUpLeft: 0.48,
      mouthUpperUpRight: 0.27,
      mouthPucker: 0.1,
      mouthFrown: 1,
      mouthShrugLower: 1,
      mouthShrugUpper: 0.5,
      jawOpen: 0.16,
    }),
  },
};

export const VISEME_WEIGHTS: Record<VisemeShape, MorphWeights> = {
  rest: {},
  A: mirrorWeights({ jawOpen: 0.7, mouthUpperUp: 0.35, mouthLowerDown: 0.2 }),
  E: mirrorWeights({ jawOpen: 0.25, mouthStretch: 0.5, mouthUpperUp: 0.4, mouthLowerDown: 0.4 }),
  O: mirrorWeights({ jawOpen: 0.55, mouthPucker: 0.55, mouthFunnel: 0.6 }),
  U: mirrorWeights({ jawOpen: 0.14, mouthPucker: 0.85, mouthFunnel: 0.4 }),
  MBP: mirrorWeights({ mouthPress: 1 }),
  FV: mirrorWeights({ mouthRollLower: 0.9, mouthUpperUp: 0.6 }),
  TH: mirrorWeights({ jawOpen: 0.25, tongueOut: 0.35, mouthUpperUp: 0.35, mouthLowerDown: 0.25 }),
  DD: mirrorWeights({ jawOpen: 0.2, tongueOut: 0.12, mouthUpperUp: 0.3, mouthLowerDown: 0.3 }),
  SS: mirrorWeights({ jawOpen: 0.05, mouthStretch: 0.35, mouthUpperUp: 0.4, mouthLowerDown: 0.55 }),
  CH: mirrorWeights({ jawOpen: 0.06, mouthFunnel: 0.8, mouthUpperUp: 0.3, mouthLowerDown: 0.35 }),
};

/** A closed eye, squeezed by the cheek and the brow of its side. */
export const WINK_WEIGHTS: Record<EyeSide, MorphWeights> = {
  left: {
    eyeBlinkLeft: 1,
    cheekSquintLeft: 1,
    browDownLeft: 0.3,
    mouthSmileLeft: 0.7,
    mouthSmileRight: 0.15,
  },
  right: {
    eyeBlinkRight: 1,
    cheekSquintRight: 1,
    browDownRight: 0.3,
    mouthSmileRight: 0.7,
    mouthSmileLeft: 0.15,
  },
};

export const BLINK_WEIGHTS = mirrorWeights({ eyeBlink: 1 });
