import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import type { Silhouette } from '../parsing/silhouette';
import type { FaceShape } from '../shape/faceShape';
import type { FittedSkull } from './fitSkull';

/** The photo's measurements and the head that the hair grows on. */
export interface HairInput {
  analysis: PhotoAnalysis;
  silhouette: Silhouette;
  shape: FaceShape;
  skull: FittedSkull;
  /** The radii of `skull`, as a field of the head chart. */
  skullRadii: Float32Array;
  /** Height of the centre of the ears. */
  earY: number;
}
