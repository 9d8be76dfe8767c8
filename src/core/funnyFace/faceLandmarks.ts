import type { FeatureGroupId } from '../../types/layout';
import {
  CONTROL,
  getControlIndex,
  getGroupControls,
  readControls,
  type Point3,
} from '../generation/shape/controls';
import type { HeadAsset } from '../mesh/headAsset';
import type { Triple } from './warpField';

export type ProportionName =
  | 'eyeHeight'
  | 'browHeight'
  | 'noseWidth'
  | 'noseLength'
  | 'mouthWidth'
  | 'lipHeight'
  | 'chinLength'
  | 'jawWidth'
  | 'templeWidth';

/** Positions and lengths in head space. */
export interface FaceLandmarks {
  eyes: Triple[];
  nose: Triple;
  mouth: Triple;
  chin: Triple;
  proportions: Record<ProportionName, number>;
}

function computeCenter(points: Point3[]): Triple {
  const computeMean = (axis: keyof Point3): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [computeMean('x'), computeMean('y'), computeMean('z')];
}

function measureExtent(points: Point3[], axis: keyof Point3): number {
  const values = points.map((point) => point[axis]);
  return Math.max(...values) - Math.min(...values);
}

export function measureFace({ controlIndices }: HeadAsset, positions: Float32Array): FaceLandmarks {
  const controls = readControls(positions, controlIndices);
  const getGroup = (groupId: FeatureGroupId): Point3[] => getGroupControls(controls, groupId);
  const eyes = [getGroup('eyeL'), getGroup('eyeR')];
  const [, eyeY] = computeCenter(eyes.flat());
  const mouth = computeCenter(getGroup('mouth'));
  const jawCorners = [6, 12].map((pointIndex) => controls[getControlIndex('contour', pointIndex)]);
  return {
    eyes: eyes.map(computeCenter),
    nose: computeCenter(
      [CONTROL.alaL, CONTROL.alaR, CONTROL.noseTip].map((index) => controls[index]),
    ),
    mouth,
    chin: computeCenter([controls[CONTROL.chin]]),
    proportions: {
      eyeHeight: (measureExtent(eyes[0], 'y') + measureExtent(eyes[1], 'y')) / 2,
      browHeight: computeCenter([...getGroup('browL'), ...getGroup('browR')])[1] - eyeY,
      noseWidth: measureExtent(getGroup('nose'), 'x'),
      noseLength: eyeY - controls[CONTROL.noseBase].y,
      mouthWidth: measureExtent(getGroup('mouth'), 'x'),
      lipHeight: measureExtent(getGroup('mouth'), 'y'),
      chinLength: mouth[1] - controls[CONTROL.chin].y,
      jawWidth: measureExtent(jawCorners, 'x'),
      templeWidth: controls[CONTROL.templeL].x - controls[CONTROL.templeR].x,
    },
  };
}
