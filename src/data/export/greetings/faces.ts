import { EXPRESSIONS } from '../../expressions';

export const GRIN = EXPRESSIONS.happiness.morphWeights;
export const GASP = EXPRESSIONS.surprise.morphWeights;
/** Leaves the lips to the speech. */
export const SMILE = { mouthSmile: 0.5, cheekSquint: 0.4, eyeSquint: 0.25 };
export const CHEER = {
  ...GRIN,
  jawOpen: 0.45,
  browOuterUp: 0.8,
  browInnerUp: 0.5,
  eyeSquint: 0,
  eyeWide: 0.4,
};
export const LAUGH = { ...GRIN, jawOpen: 0.45, eyeSquint: 1, cheekSquint: 1, browInnerUp: 0.35 };
export const TOUCHED = { mouthSmile: 0.65, cheekSquint: 0.5, eyeSquint: 0.3, browInnerUp: 0.7 };
export const POUT = { browInnerUp: 1, browDown: 0.2, mouthFrown: 0.9, mouthShrugLower: 0.7 };
export const GLARE = { browDown: 0.85, eyeSquint: 0.8, mouthFrown: 0.3 };
export const SMIRK = {
  mouthSmileLeft: 0.75,
  mouthSmileRight: 0.15,
  mouthDimpleLeft: 0.5,
  cheekSquintLeft: 0.4,
  browOuterUpLeft: 0.7,
  eyeBlink: 0.15,
};
