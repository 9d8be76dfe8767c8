import defaultFit from '../../assets/default_face/default_fit.json';
import type { FaceFit } from '../types/layout';

/** The outlines of the bundled photo. */
export const DEFAULT_FACE_FIT = defaultFit as FaceFit;
