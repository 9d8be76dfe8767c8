import { Vector3 } from 'three';
import { HAIR_FIXED_POINT, type HairMesh } from '../../../src/core/hair/hairMesh';
import { clamp, lerp, smoothstep } from '../../../src/core/math';
import { sampleRange } from '../../../src/rendering/solids/surface';
import { measureHeight, measureScalpDepth, projectToSkull, SKULL_MAP } from './referenceHead';
import { getTangent, measureDistances, type RandomRange, type Strand } from './strand';
import { ATLAS_SIZE, STRAND_ZONES, TILES } from './textures';

/** Lengths are in head space units. */
const SCALP_HEIGHT = 0.011;
const STUBBLE_REPEATS_PER_UNIT = 1.05;
const ROOT_LENGTH = 0.05;
const DEFAULT_TIP_LENGTH = 0.6;

/** The layer of stubble under the strands, which hides the skin. */
export interface Scalp {
  columnCount: number;
  brightness: number;
  /** Distances from the hairline between which it fades in. */
  fadeRange: [start: number, end: number];
  /** Stretches the stubble into long hairs that run from the crown. */
  hasStreaks?: boolean;
  getOpacity?(point: Vector3): number;
  getHeight?(point: Vector3): number;
}

interface Vertex {
  position: Vector3;
  normal: Vector3;
  tangent: Vector3;
  uv: number[];
  shade: number;
  alpha: number;
  layer: number;
  isLoose: boolean;
}

function createScalpGrid({
  columnCount,
  brightness,
  fadeRange,
  hasStreaks,
  getOpacity,
  getHeight,
}: Scalp): Vertex[][] {
  return sampleRange(Math.round(0.42 * columnCount), (rowRatio) =>
    sampleRange(columnCount, (columnRatio) => {
      const [arc, azimuth] = [0.001 + 2.4 * rowRatio, Math.PI * (2 * columnRatio - 1)];
      const direction = new Vector3().setFromSphericalCoords(
        1,
        Math.min(arc, Math.PI / 2),
        azimuth,
      );
      const point = projectToSkull(
        direction.clone().setY(direction.y - Math.max(0, arc - Math.PI / 2)),
      );
      const uvRadius = STUBBLE_REPEATS_PER_UNIT * 2.2 * Math.sin(arc / 2.4);
      return {
        position: projectToSkull(point, SCALP_HEIGHT + (getHeight?.(point) ?? 0)),
        normal: direction,
        tangent: new Vector3(Math.cos(azimuth), 0, -Math.sin(azimuth)).cross(direction),
        uv: hasStreaks
          ? [azimuth, 0.07 * arc]
          : [uvRadius * Math.sin(azimuth), uvRadius * Math.cos(azimuth)],
        shade: brightness,
        alpha: smoothstep(...fadeRange, measureScalpDepth(point)) * (getOpacity?.(point) ?? 1),
        layer: 0,
        isLoose: false,
      };
    }),
  );
}

/** Returns V in the strand's tile, so that roots and tips have one length on strands of any length. */
function computeTileV(
  { tile, sideCount, tipLength = DEFAULT_TIP_LENGTH }: Strand,
  distance: number,
  length: number,
): number {
  const { rootEnd, tipStart } = STRAND_ZONES;
  if (!['dense', 'medium', 'sparse'].includes(tile)) return distance / length;
  if (sideCount) return lerp(rootEnd, tipStart, distance / length);
  const rootRatio = Math.min(1, distance / Math.min(ROOT_LENGTH, rootEnd * length));
  const tipRatio = Math.max(0, 1 - (length - distance) / Math.min(tipLength, length / 2));
  return (
    rootEnd * rootRatio + ((tipStart - rootEnd) * distance) / length + (1 - tipStart) * tipRatio
  );
}

function createStrandGrid(strand: Strand, getBetween: RandomRange): Vertex[][] {
  const { points, normals, width, layer, brightness, isLoose, twist = 0, sideCount } = strand;
  const tiles = TILES.filter(({ kind }) => kind === strand.tile);
  const tile = tiles[Math.floor(getBetween(0, tiles.length))];
  const uSign = Math.sign(getBetween(-1, 1));
  const highlightShift = getBetween(-0.07, 0.07);
  const distances = measureDistances(points);
  const length = distances[points.length - 1];

  return points.map((point, index) => {
    const distance = distances[index];
    const tangent = getTangent(points, index);
    const outward = normals[index].clone().projectOnPlane(tangent).normalize();
    const rootWeight =
      strand.tile === 'coils' ? 1 : smoothstep(0, Math.min(0.55, 0.7 * length), distance);
    const facing = outward.clone().applyAxisAngle(tangent, twist * rootWeight);
    const side = tangent.clone().cross(facing);
    // Inner hair is shaded by the rest. Roots are darker and tips lighter, as the sun bleaches them.
    const shade =
      brightness *
      lerp(0.42, 1.1, smoothstep(-0.1, 0.85, layer)) *
      lerp(strand.hasSoftRoot ? 0.72 : 0.5, 1, rootWeight) *
      lerp(0.92, 1.2, distance / Math.max(length, 1.5));
    const v = (tile.top + tile.height * computeTileV(strand, distance, length)) / ATLAS_SIZE.height;

    return sampleRange(sideCount ?? 1, (ratio) => {
      const uRange = sideCount ? (strand.tile === 'loc' ? 0.85 : 0.66) : 1;
      const u =
        (tile.left + tile.width * (0.5 + uSign * uRange * (ratio - 0.5))) / ATLAS_SIZE.width;
      const vertex = {
        uv: [u, v],
        shade,
        alpha: index === 0 && strand.hasSoftRoot ? 0 : 1,
        layer,
        isLoose,
        tangent: tangent.clone().addScaledVector(outward, highlightShift).normalize(),
      };
      if (!sideCount) {
        const position = point.clone().addScaledVector(side, width * (ratio - 0.5));
        const normal = normals[index]
          .clone()
          .lerp(facing, 0.3)
          .addScaledVector(side, 0.5 * (ratio - 0.5))
          .normalize();
        return {
          ...vertex,
          normal,
          position: projectToSkull(position, Math.max(measureHeight(position), 1.3 * SCALP_HEIGHT)),
        };
      }
      const normal = outward.clone().applyAxisAngle(tangent, Math.PI * (2 * ratio - 1));
      const radius =
        (width / 2) * (index === points.length - 1 ? 0.6 : lerp(1.08, 0.85, distance / length));
      const position = point.clone().addScaledVector(normal, radius);
      return { ...vertex, normal, position, shade: shade * (0.72 + 0.4 * normal.dot(outward)) };
    });
  });
}

/** Returns the mesh of `scalp` and `strands`. `gloss` scales the highlights. */
export function createHairMesh(
  scalp: Scalp,
  strands: Strand[],
  gloss: number,
  getBetween: RandomRange,
): HairMesh {
  const vertexIndices = new Map<Vertex, number>();
  const getIndex = (vertex: Vertex): number => {
    if (!vertexIndices.has(vertex)) vertexIndices.set(vertex, vertexIndices.size);
    return vertexIndices.get(vertex) as number;
  };
  const triangulateGrid = (rows: Vertex[][]): number[] =>
    rows
      .slice(1)
      .flatMap((row, rowIndex) =>
        row.slice(1).flatMap((vertex, column) => [
          [rows[rowIndex][column], row[column], vertex],
          [rows[rowIndex][column], vertex, rows[rowIndex][column + 1]],
        ]),
      )
      .filter((corners) => corners.some(({ alpha }) => alpha > 0))
      .flatMap((corners) => corners.map(getIndex));
  const triangulateStrands = (isInner: boolean): number[] =>
    strands
      .filter(
        ({ tile, layer, sideCount }) =>
          isInner ===
          (Boolean(sideCount) || (tile !== 'medium' && tile !== 'short' && layer < 0.45)),
      )
      .sort((first, second) => first.layer - second.layer)
      .flatMap((strand) => triangulateGrid(createStrandGrid(strand, getBetween)));

  const scalpIndices = triangulateGrid(createScalpGrid(scalp));
  const [innerIndices, outerIndices] = [true, false].map(triangulateStrands);
  const quantize = (scale: number, getValues: (vertex: Vertex) => number | number[]): number[] =>
    [...vertexIndices.keys()].flatMap(getValues).map((value) => Math.round(scale * value));
  return {
    gloss,
    skullMap: SKULL_MAP,
    positions: Int16Array.from(quantize(HAIR_FIXED_POINT, ({ position }) => position.toArray())),
    uvs: Int16Array.from(quantize(HAIR_FIXED_POINT, ({ uv }) => uv)),
    normals: Int8Array.from(quantize(127, ({ normal }) => normal.toArray())),
    tangents: Int8Array.from(quantize(127, ({ tangent }) => tangent.toArray())),
    shades: Uint8Array.from(quantize(128, ({ shade }) => clamp(shade, 0, 1.99))),
    alphas: Uint8Array.from(quantize(255, ({ alpha }) => alpha)),
    looseLayers: Uint8Array.from(
      quantize(1, ({ isLoose, layer }) => (isLoose ? 1 + 254 * layer : 0)),
    ),
    indices: Uint16Array.from([...scalpIndices, ...innerIndices, ...outerIndices]),
    innerStart: scalpIndices.length,
    outerStart: scalpIndices.length + innerIndices.length,
  };
}
