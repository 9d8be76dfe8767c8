import { EllipseCurve, Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { ARCH_HEIGHT, ROOT_DIRECTIONS, type ArchName } from '../../../src/core/mesh/dentalArches';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { createJawVertex } from './jaw';
import { createVertex, triangulateGrid, type GridNode, type TexturedFace } from './surface';

export interface DentalArch {
  name: ArchName;
  frontZ: number;
  edgeY: number;
  halfWidth: number;
  /** Distances along the arch from the midline to the borders between teeth. */
  borders: number[];
  /** Per tooth, the distance by which its edge falls short of `edgeY`. */
  edgeInsets: number[];
  /** Per border, the distance from `edgeY` to the point where the two teeth touch. */
  contactInsets: number[];
  /** Per tooth, the exponent of its edge's curve: 2 is a cusp and more is a chisel. */
  edgeExponents: number[];
}

export const UPPER_ARCH: DentalArch = {
  name: 'upper',
  frontZ: 0.98,
  edgeY: -0.716,
  halfWidth: 0.325,
  borders: [0, 0.084, 0.152, 0.229, 0.299, 0.367, 0.467, 0.56],
  edgeInsets: [0, 0.008, 0.008, 0.018, 0.024, 0.03, 0.038],
  contactInsets: [0.009, 0.019, 0.026, 0.034, 0.039, 0.043, 0.048, 0.052],
  edgeExponents: [5, 3.5, 1.8, 2, 2, 3, 3],
};

export const LOWER_ARCH: DentalArch = {
  name: 'lower',
  frontZ: 0.95,
  edgeY: -0.7,
  halfWidth: 0.295,
  borders: [0, 0.054, 0.113, 0.181, 0.251, 0.322, 0.428, 0.53],
  edgeInsets: [0, 0, -0.005, -0.009, -0.015, -0.022, -0.03],
  contactInsets: [0.005, 0.005, 0.008, 0.008, 0.002, -0.006, -0.014, -0.02],
  edgeExponents: [5, 5, 2, 2, 2, 3, 3],
};

const ARCH_DEPTH = 0.42;
/** Puckered lips hide the teeth. The lips' mesh cannot lengthen that much, so the teeth recede. */
const PUCKER_RETREAT = 0.04;
/** The columns of each tooth; `ARCH_GRID` counts them. */
const COLUMN_RATIOS = [0, 0.07, 0.22, 0.5, 0.78, 0.93];
/** Above 1, the front teeth get more of the tile than the molars. */
const TEXEL_DENSITY_EXPONENT = 1.6;

interface ToothLocation {
  toothIndex: number;
  /** From -1 at the tooth's front border to 1 at its back border. */
  offset: number;
  /** The distance by which the biting edge falls short of `edgeY` here. */
  edgeInset: number;
}

/** Returns the tooth at `distance` along the arch from the midline. */
export function locateTooth(arch: DentalArch, distance: number): ToothLocation {
  const { borders } = arch;
  const toothIndex = Math.min(
    borders.findLastIndex((border) => border <= distance),
    borders.length - 2,
  );
  const [start, end] = borders.slice(toothIndex);
  const offset = Math.min(1, (2 * (distance - start)) / (end - start) - 1);
  const edgeInset = lerp(
    arch.edgeInsets[toothIndex],
    arch.contactInsets[toothIndex + Number(offset > 0)],
    Math.abs(offset) ** arch.edgeExponents[toothIndex],
  );
  return { toothIndex, offset, edgeInset };
}

/** Returns the distance along `arch` from the midline of the tile coordinate `u`. */
export function mapTileToDistance({ borders }: DentalArch, u: number): number {
  return (
    borders.at(-1)! * (1 - Math.max(0, 1 - Math.abs(2 * u - 1)) ** (1 / TEXEL_DENSITY_EXPONENT))
  );
}

/** Returns one row of teeth with its gum as a strip with a scalloped edge, in the order of `ARCH_GRID`. */
export function createTeeth(arch: DentalArch): { nodes: GridNode[]; triangles: TexturedFace[] } {
  const { borders, name } = arch;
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
  const rightDistances = distances.slice(1).map((distance) => -distance);
  const columns = [...rightDistances.reverse(), ...distances].map((signedDistance) => {
    const [distance, sign] = [Math.abs(signedDistance), Math.sign(signedDistance)];
    const point = outline.getPointAt(distance / outline.getLength());
    const tangent = outline.getTangentAt(distance / outline.getLength());
    const { edgeInset } = locateTooth(arch, distance);
    const thickness = lerp(0.018, 0.07, smoothstep(0.15, 0.35, distance));
    const u = 0.5 + (sign / 2) * (1 - (1 - distance / archLength) ** TEXEL_DENSITY_EXPONENT);
    const profile = [
      { height: ARCH_HEIGHT, inset: 0.035 },
      { height: 0.055, inset: 0 },
      { height: 0, inset: 0.003 },
      { height: 0.004, inset: thickness },
      { height: ARCH_HEIGHT, inset: thickness + 0.07 },
    ];
    return profile.map(({ height, inset }) => {
      const position = new Vector3(
        sign * (point.x + inset * tangent.y),
        arch.edgeY + ROOT_DIRECTIONS[name] * (edgeInset + height),
        point.y - inset * tangent.x,
      );
      const vertex = name === 'upper' ? createVertex(position) : createJawVertex(position);
      vertex.deltas.mouthPucker.y = ROOT_DIRECTIONS[name] * PUCKER_RETREAT;
      return {
        vertex,
        texel: mapToAtlas(ATLAS_TILES[`${name}Teeth`], u, height / ARCH_HEIGHT),
      };
    });
  });
  const rows = columns[0].map((_, rowIndex) => columns.map((column) => column[rowIndex]));
  return {
    nodes: columns.flat(),
    triangles: triangulateGrid(name === 'upper' ? rows : rows.reverse(), 'mouthInterior'),
  };
}
