import { EllipseCurve, Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { ATLAS_TILES, mapToAtlas, type AtlasTile } from './atlasLayout';
import { createJawVertex } from './jaw';
import { createVertex, triangulateGrid, type TexturedFace } from './surface';

export interface DentalArch {
  tile: AtlasTile;
  /** The direction along Y from the biting edge to the gum. */
  rootDirection: 1 | -1;
  frontZ: number;
  edgeY: number;
  halfWidth: number;
  /** Distances along the arch from the midline to the borders between teeth. */
  borders: number[];
  /** Per tooth, the distance by which its edge falls short of `edgeY`. */
  edgeInsets: number[];
  /** Per tooth, the height of its rounded corners. */
  cornerHeights: number[];
}

export const UPPER_ARCH: DentalArch = {
  tile: ATLAS_TILES.upperTeeth,
  rootDirection: 1,
  frontZ: 0.975,
  edgeY: -0.712,
  halfWidth: 0.285,
  borders: [0, 0.085, 0.152, 0.228, 0.298, 0.366, 0.466, 0.56],
  edgeInsets: [0, 0.009, 0.007, 0.017, 0.022, 0.028, 0.036],
  cornerHeights: [0.008, 0.011, 0.02, 0.018, 0.016, 0.012, 0.012],
};

export const LOWER_ARCH: DentalArch = {
  tile: ATLAS_TILES.lowerTeeth,
  rootDirection: -1,
  frontZ: 0.94,
  edgeY: -0.7,
  halfWidth: 0.258,
  borders: [0, 0.054, 0.113, 0.181, 0.251, 0.322, 0.428, 0.53],
  edgeInsets: [0, 0, -0.004, -0.006, -0.012, -0.018, -0.026],
  cornerHeights: [0.005, 0.006, 0.014, 0.014, 0.014, 0.01, 0.01],
};

/** The distance from the biting edge that an arch's tile covers, from V = 0 to V = 1. */
export const ARCH_HEIGHT = 0.17;

const ARCH_DEPTH = 0.42;
const PUCKER_RETREAT = 0.04;
const COLUMN_RATIOS = [0, 0.12, 0.5, 0.88];

interface ToothLocation {
  toothIndex: number;
  /** From -1 at the tooth's front border to 1 at its back border. */
  offset: number;
}

/** Returns the tooth at `distance` along the arch from the midline. */
export function locateTooth({ borders }: DentalArch, distance: number): ToothLocation {
  const toothIndex = Math.min(
    borders.findLastIndex((border) => border <= distance),
    borders.length - 2,
  );
  const [start, end] = borders.slice(toothIndex);
  return { toothIndex, offset: Math.min(1, (2 * (distance - start)) / (end - start) - 1) };
}

/** Returns one row of teeth with its gum as a single strip with a scalloped biting edge. */
export function createTeeth(arch: DentalArch): TexturedFace[] {
  const { borders, rootDirection } = arch;
  const archLength = borders.at(-1)!;
  const outline = new EllipseCurve(
    0,
    arch.frontZ - ARCH_DEPTH,
    arch.halfWidth,
    ARCH_DEPTH,
    Math.PI / 2,
    -Math.PI / 2,
    true,
  );
  const distances = [
    ...borders
      .slice(1)
      .flatMap((end, index) => COLUMN_RATIOS.map((ratio) => lerp(borders[index], end, ratio))),
    archLength,
  ];
  const signedDistances = [
    ...distances
      .slice(1)
      .map((distance) => -distance)
      .reverse(),
    ...distances,
  ];
  const columns = signedDistances.map((signedDistance) => {
    const distance = Math.abs(signedDistance);
    const point = outline.getPointAt(distance / outline.getLength());
    const tangent = outline.getTangentAt(distance / outline.getLength());
    const { toothIndex, offset } = locateTooth(arch, distance);
    const edgeHeight = arch.edgeInsets[toothIndex] + arch.cornerHeights[toothIndex] * offset ** 4;
    const thickness = lerp(0.018, 0.07, smoothstep(0.15, 0.35, distance));
    const profile = [
      { height: ARCH_HEIGHT, inset: 0.035 },
      { height: 0.06, inset: 0 },
      { height: edgeHeight, inset: 0.003 },
      { height: edgeHeight + 0.004, inset: thickness },
      { height: ARCH_HEIGHT, inset: thickness + 0.07 },
    ];
    return profile.map(({ height, inset }) => {
      const position = new Vector3(
        Math.sign(signedDistance) * (point.x + inset * tangent.y),
        arch.edgeY + rootDirection * height,
        point.y - inset * tangent.x,
      );
      const vertex = rootDirection > 0 ? createVertex(position) : createJawVertex(position);
      // Puckered lips shade the teeth. The material is unlit, so the teeth recede instead.
      vertex.deltas.mouthPucker.y = rootDirection * PUCKER_RETREAT;
      return {
        vertex,
        texel: mapToAtlas(
          arch.tile,
          0.5 + signedDistance / (2 * archLength),
          Math.max(0, height) / ARCH_HEIGHT,
        ),
      };
    });
  });
  const rows = columns[0].map((_, rowIndex) => columns.map((column) => column[rowIndex]));
  return triangulateGrid(rootDirection > 0 ? rows : rows.reverse(), 'mouthInterior');
}
