import type { Rgb } from '../../types/model';
import { measureDistance } from '../layout/geometry';
import { HEAD_PART, listVertices } from '../mesh/headAsset';
import { projectToPhoto, type PhotoCamera } from './camera/photoCamera';
import type { FittedPortrait } from './fittedPortrait';
import type { OwnHair } from './hair/buildOwnHair';
import type { PaintedTorso } from './texture/bakeAtlas';

/** Lengths are in head space units. */
const REUSE = {
  /** A camera is kept while a new fit would move the corners of the head's bounding cube by less than this. */
  maxCameraShift: 0.06,
  /** The features lie in front of `minZ` and between these heights on the generic head. */
  features: { minZ: 0.5, minY: -1.25, maxY: 0.5 },
  /** Half the clearance between the skin and the shortest hair. */
  maxDistance: 0.01,
  /** In 8-bit levels. */
  maxColorDifference: 2,
} as const;

/** All that the hair and the torso depend on: the camera, the head apart from its features, and the light. */
interface Surroundings {
  camera: PhotoCamera;
  /** XYZ of the vertices outside the features. */
  positions: Float32Array;
  skinColor: Rgb;
}

/** The results of one photo's stages that an edit of the eyes, the nose or the mouth leaves valid. */
export interface StageCache {
  camera?: PhotoCamera;
  surroundings?: Surroundings;
  hair?: OwnHair;
  torso?: PaintedTorso;
}

const CUBE_CORNERS = [-1, 1].flatMap((x) =>
  [-1, 1].flatMap((y) => [-1, 1].map((z) => ({ x, y, z }))),
);

/**
 * Returns the cached camera if `fitted` hardly differs from it, and otherwise caches `fitted`. The
 * outlines decide the shape through either, but a new camera would move the skull and the body too.
 */
export function selectCamera(cache: StageCache, fitted: PhotoCamera): PhotoCamera {
  const { camera = fitted } = cache;
  const tolerance = REUSE.maxCameraShift * Math.hypot(fitted.axisX.x, fitted.axisX.y);
  const isClose = CUBE_CORNERS.every(
    (corner) =>
      measureDistance(projectToPhoto(camera, corner), projectToPhoto(fitted, corner)) < tolerance,
  );
  return (cache.camera = isClose ? camera : fitted);
}

function measureSurroundings({ asset, head, camera, colors }: FittedPortrait): Surroundings {
  const { minZ, minY, maxY } = REUSE.features;
  const vertices = listVertices(asset, (vertex) => {
    const [y, z] = [asset.positions[3 * vertex + 1], asset.positions[3 * vertex + 2]];
    return asset.parts[vertex] <= HEAD_PART.torso && (z < minZ || y < minY || y > maxY);
  });
  const positions = new Float32Array(3 * vertices.length).map(
    (_, offset) => head.positions[3 * vertices[(offset / 3) | 0] + (offset % 3)],
  );
  return { camera, positions, skinColor: colors.skin };
}

function areClose(first: ArrayLike<number>, second: ArrayLike<number>, tolerance: number): boolean {
  for (let index = 0; index < first.length; index++) {
    if (!(Math.abs(first[index] - second[index]) <= tolerance)) return false;
  }
  return true;
}

/** Clears the stages in `cache` unless they were built for the surroundings of `portrait`. */
export function invalidateStages(cache: StageCache, portrait: FittedPortrait): void {
  const [previous, current] = [cache.surroundings, measureSurroundings(portrait)];
  const isValid =
    previous?.camera === current.camera &&
    areClose(previous.positions, current.positions, REUSE.maxDistance) &&
    areClose(previous.skinColor, current.skinColor, REUSE.maxColorDifference);
  if (!isValid) Object.assign(cache, { surroundings: current, hair: undefined, torso: undefined });
}
