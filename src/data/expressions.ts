import type { ExpressionId } from '../types/animation';
import type { VisemeShape } from '../types/speech';
import type { MorphWeights } from './morphTargets';

interface Expression {
  id: ExpressionId;
  morphWeights: MorphWeights;
}

export const EXPRESSIONS: Record<ExpressionId, Expression> = {
  happiness: {
    id: 'happiness',
    morphWeights: {
      mouthSmile: 1,
      upperLipRaise: 0.65,
      lowerLipDrop: 0.35,
      jawOpen: 0.12,
      eyeSquintLeft: 0.6,
      eyeSquintRight: 0.6,
      browRaise: 0.15,
    },
  },
  anger: {
    id: 'anger',
    morphWeights: {
      browLower: 1,
      noseWrinkle: 0.3,
      eyeSquintLeft: 0.45,
      eyeSquintRight: 0.45,
      upperLipRaise: 0.5,
      lowerLipDrop: 0.8,
      mouthFrown: 0.9,
      mouthStretch: 0.25,
      jawOpen: 0.08,
    },
  },
  surprise: {
    id: 'surprise',
    morphWeights: {
      browRaise: 1,
      eyeWideLeft: 0.8,
      eyeWideRight: 0.8,
      jawOpen: 0.9,
      mouthPucker: 0.25,
      upperLipRaise: 0.3,
    },
  },
  sadness: {
    id: 'sadness',
    morphWeights: {
      browInnerRaise: 1,
      browLower: 0.3,
      mouthFrown: 1,
      eyeCloseLeft: 0.18,
      eyeCloseRight: 0.18,
    },
  },
  fear: {
    id: 'fear',
    morphWeights: {
      browInnerRaise: 1,
      browRaise: 0.5,
      browLower: 0.25,
      eyeWideLeft: 1,
      eyeWideRight: 1,
      mouthStretch: 0.7,
      mouthFrown: 0.7,
      jawOpen: 0.5,
      lowerLipDrop: 0.5,
    },
  },
  disgust: {
    id: 'disgust',
    morphWeights: {
      noseWrinkle: 1,
      browLower: 0.55,
      eyeSquintLeft: 1,
      eyeSquintRight: 0.8,
      upperLipRaise: 0.7,
      mouthFrown: 0.95,
      cheekRaiseLeft: 0.35,
      jawOpen: 0.14,
    },
  },
};

export const VISEME_WEIGHTS: Record<VisemeShape, MorphWeights> = {
  rest: {},
  A: { jawOpen: 0.7, upperLipRaise: 0.35, lowerLipDrop: 0.2 },
  E: { jawOpen: 0.25, mouthStretch: 0.5, upperLipRaise: 0.4, lowerLipDrop: 0.4 },
  O: { jawOpen: 0.6, mouthPucker: 0.8, upperLipRaise: 0.3 },
  U: { jawOpen: 0.14, mouthPucker: 1 },
  MBP: { mouthPress: 1 },
  FV: { lowerLipTuck: 0.9, upperLipRaise: 0.45 },
};

/** At full weight, each closes its eye if the other targets of that eyelid are 0. */
export const WINK_WEIGHTS: Record<'left' | 'right', MorphWeights> = {
  left: { eyeCloseLeft: 1, cheekRaiseLeft: 1 },
  right: { eyeCloseRight: 1, cheekRaiseRight: 1 },
};

export const BLINK_WEIGHTS: MorphWeights = { eyeCloseLeft: 1, eyeCloseRight: 1 };
