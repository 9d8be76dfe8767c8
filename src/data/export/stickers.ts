import type { GlassesId } from '../../constants/accessories';
import type { StillPoseId } from '../../types/export';
import type { Emitter, ShapeId } from '../../types/sprite';
import { BLUSH } from './effects';

export interface StickerDesign {
  /** The accessible name, and part of the file name. */
  label: string;
  poseId: StillPoseId;
  word: string;
  wordColors: readonly [string, string];
  emitters: readonly Emitter[];
  /** Replaces the project's glasses. */
  glassesId?: GlassesId;
}

const YELLOW = ['#FFF27A', '#FFB81F'] as const;
const PINK = ['#FFB3D1', '#FF4F93'] as const;
const RED = ['#FF9A6B', '#FF3B30'] as const;
const BLUE = ['#C4EEFF', '#45B5FF'] as const;
const GREEN = ['#D6FF8A', '#4FD65C'] as const;
const VIOLET = ['#EBD1FF', '#B578FF'] as const;

/** Returns one shape for each `[x, y, width, angle]`, in head units and degrees. */
function placeShapes(shapeId: ShapeId, color: string, ...placements: number[][]): Emitter[] {
  return placements.map(([x, y, width, angle = 0]) => ({
    shapeId,
    layer: 'face',
    colors: [color],
    x,
    y,
    width,
    angle,
  }));
}

export const STICKER_DESIGNS: readonly StickerDesign[] = [
  {
    label: 'Hi',
    poseId: 'happiness',
    word: 'Hi!',
    wordColors: YELLOW,
    emitters: placeShapes('sparkle', '#FFC21F', [1.05, -0.6, 0.75], [-1.05, 0.25, 0.55]),
  },
  {
    label: 'Laugh',
    poseId: 'laugh',
    word: 'LOL',
    wordColors: YELLOW,
    emitters: placeShapes('drop', '#3DB2FF', [-0.74, 0.2, 0.36, 58], [0.74, 0.2, 0.36, -58]),
  },
  {
    label: 'Love',
    poseId: 'happiness',
    word: 'Love it',
    wordColors: PINK,
    emitters: placeShapes('heart', '#FF1F4F', [-0.33, 0.02, 0.66, -10], [0.33, 0.02, 0.66, 10]),
  },
  {
    label: 'Kiss',
    poseId: 'kiss',
    word: 'Mwah',
    wordColors: PINK,
    emitters: [
      ...BLUSH,
      ...placeShapes('heart', '#FF1F5A', [0.6, 0.66, 0.4, 15], [1.08, 0.22, 0.66, 20]),
    ],
  },
  {
    label: 'Surprise',
    poseId: 'surprise',
    word: 'OMG',
    wordColors: VIOLET,
    emitters: placeShapes('bolt', '#FFC21F', [-1.12, -0.5, 0.55, -35], [1.12, -0.5, 0.55, 15]),
  },
  {
    label: 'Cry',
    poseId: 'cry',
    word: 'Nooo',
    wordColors: BLUE,
    emitters: placeShapes(
      'drop',
      '#3DB2FF',
      [-0.4, 0.28, 0.24],
      [0.4, 0.28, 0.24],
      [-0.85, 0.3, 0.3, 50],
      [0.85, 0.3, 0.3, -50],
      [-1.12, 0.72, 0.24, 25],
      [1.12, 0.72, 0.24, -25],
    ),
  },
  {
    label: 'Sorry',
    poseId: 'sadness',
    word: 'Sorry',
    wordColors: BLUE,
    emitters: placeShapes('drop', '#3DB2FF', [0.39, 0.3, 0.24]),
  },
  {
    label: 'Angry',
    poseId: 'anger',
    word: 'Grrr',
    wordColors: RED,
    emitters: [
      ...placeShapes('anger', '#FF2A1F', [0.62, -0.68, 0.62, 15]),
      ...placeShapes('cloud', '#D5D9E3', [-1.14, 0.1, 0.66, 25], [1.14, 0.1, 0.66, -25]),
    ],
  },
  {
    label: 'Fear',
    poseId: 'fear',
    word: 'Yikes',
    wordColors: VIOLET,
    emitters: placeShapes('drop', '#6CC8FF', [0.62, -0.42, 0.32], [1.05, -0.62, 0.22, -30]),
  },
  { label: 'Disgust', poseId: 'disgust', word: 'Eww', wordColors: GREEN, emitters: [] },
  { label: 'Eye roll', poseId: 'eyeRoll', word: 'Whatever', wordColors: VIOLET, emitters: [] },
  { label: 'Doubt', poseId: 'raisedEyebrow', word: 'Really?', wordColors: YELLOW, emitters: [] },
  {
    label: 'Tongue out',
    poseId: 'tongueOut',
    word: 'Hehe',
    wordColors: PINK,
    emitters: placeShapes('star', '#FFC21F', [-1.05, -0.45, 0.55, -15], [1.05, 0.3, 0.42, 20]),
  },
  {
    label: 'Wink',
    poseId: 'wink',
    word: 'You got it',
    wordColors: GREEN,
    emitters: placeShapes('star', '#FFC21F', [0.88, -0.2, 0.5, 15]),
  },
  {
    label: 'Cool',
    poseId: 'nod',
    word: 'Cool',
    wordColors: BLUE,
    glassesId: 'sunglasses',
    emitters: placeShapes('sparkle', '#FFE45C', [0.66, -0.16, 0.62]),
  },
];
