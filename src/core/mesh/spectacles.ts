import type { Point } from '../../types/layout';
import type { Rgb } from '../../types/model';

/** The left half of the person's own spectacles, in head space units from the midpoint of the eyes. */
export interface Spectacles {
  /** The rim's centre line, counter-clockwise from the temple. */
  rim: Point[];
  rimHalfWidths: [bottom: number, top: number];
  rimColors: [bottom: Rgb, top: Rgb];
  bridge: { y: number; halfHeight: number };
  hingeY: number;
  /** Null if the lenses are clear. */
  lensColor: Rgb | null;
}
