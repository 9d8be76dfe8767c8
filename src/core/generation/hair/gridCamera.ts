import type { Point } from '../../../types/layout';
import { applyRamp, lerp } from '../../math';
import { computeCameraRotation, unprojectFromView, type PhotoCamera } from '../camera/photoCamera';
import type { Point3 } from '../shape/controls';
import { HAIR } from './hairParameters';
import { getGridColumn, getGridRow, getViewX, getViewY, type GridPoint } from './viewGrid';

/** Bounds the magnification of a point near the camera. */
const MIN_PERSPECTIVE_DIVISOR = 0.2;

/**
 * Relates head space, the view grid and the photo. It changes from the head's camera to the body's
 * below the chin, so that hair on the shoulders does not take on the head's tilt and turn.
 */
export interface GridCamera {
  /** Every call overwrites the previous result. */
  project(x: number, y: number, z: number): GridPoint;
  /** Inverts `project`; approximately where the two cameras blend. */
  unproject(point: GridPoint): Point3;
  /** Returns crop coordinates. Every call overwrites the previous result. */
  locateInPhoto(column: number, row: number): Point;
}

export function createGridCamera(head: PhotoCamera, body: PhotoCamera): GridCamera {
  const rotation = Float64Array.from(computeCameraRotation(head));
  const [bodySine, bodyCosine] = [Math.sin(body.yaw), Math.cos(body.yaw)];
  const gridPoint = { column: 0.5, row: 0.5, depth: 0.5 };
  const photoPoint = { x: 0.5, y: 0.5 };
  /** The photo position of X = 0 in `row`, and its step per unit of X. */
  const line = { row: NaN, x: 0.5, y: 0.5, stepX: 0.5, stepY: 0.5 };
  return {
    project(x, y, z) {
      const weight = applyRamp(HAIR.bodyYRamp, y);
      const depth = rotation[6] * x + rotation[7] * y + rotation[8] * z;
      const scale = 1 / Math.max(MIN_PERSPECTIVE_DIVISOR, 1 - head.perspective * depth);
      const viewX = (rotation[0] * x + rotation[2] * z) * scale;
      const viewY = (rotation[3] * x + rotation[4] * y + rotation[5] * z) * scale;
      gridPoint.column = getGridColumn(lerp(viewX, bodyCosine * x + bodySine * z, weight));
      gridPoint.row = getGridRow(lerp(viewY, y, weight));
      gridPoint.depth = lerp(depth, bodyCosine * z - bodySine * x, weight);
      return gridPoint;
    },

    unproject({ column, row, depth }) {
      const view = { x: getViewX(column), y: getViewY(row), z: depth };
      const [upper, lower] = [head, body].map((camera) => unprojectFromView(camera, view));
      const weight = applyRamp(HAIR.bodyYRamp, view.y);
      const [x, y, z] = (['x', 'y', 'z'] as const).map((axis) =>
        lerp(upper[axis], lower[axis], weight),
      );
      return { x, y, z };
    },

    locateInPhoto(column, row) {
      if (row !== line.row) {
        const y = getViewY((line.row = row));
        const weight = applyRamp(HAIR.bodyYRamp, y);
        line.stepX = lerp(head.axisX.x, body.axisX.x, weight);
        line.stepY = lerp(head.axisX.y, body.axisX.y, weight);
        line.x = lerp(head.origin.x, body.origin.x, weight) + line.stepY * y;
        line.y = lerp(head.origin.y, body.origin.y, weight) - line.stepX * y;
      }
      photoPoint.x = line.x + line.stepX * getViewX(column);
      photoPoint.y = line.y + line.stepY * getViewX(column);
      return photoPoint;
    },
  };
}
