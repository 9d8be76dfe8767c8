import { BufferGeometry, CatmullRomCurve3, Float32BufferAttribute, Vector3 } from 'three';
import { lerp, smoothstep } from '../../core/math';
import { computeSetback, EAR_DEPTH, HINGE_Y, TEMPLE_DEPTHS, type GlassesFit } from './glassesFit';

/** The centre line of the left rim, counter-clockwise, in units of `GlassesFit.halfWidth`. */
const RIM_KNOTS = [
  [0.95, 0.19],
  [0.8, 0.265],
  [0.5, 0.275],
  [0.22, 0.235],
  [0.115, 0.11],
  [0.16, -0.12],
  [0.29, -0.31],
  [0.54, -0.37],
  [0.79, -0.31],
  [0.92, -0.09],
];
const RIM_SEGMENT_COUNT = 32;
const LENS_CENTER = new Vector3(0.53, -0.03, 0);
const LENS_RING_RADII = [1, 0.6, 0];
const LENS_BULGE = 0.03;

/** A chamfered rectangle, as factors of a bar's two half extents. */
const BAR_SECTION = [
  [1, -0.55],
  [1, 0.55],
  [0.55, 1],
  [-0.55, 1],
  [-1, 0.55],
  [-1, -0.55],
  [-0.55, -1],
  [0.55, -1],
];

/** Closed rings with the same number of points; consecutive rings are joined by quads. */
type Loft = Vector3[][];

function createSection(center: Vector3, firstAxis: Vector3, secondAxis: Vector3): Vector3[] {
  return BAR_SECTION.map(([first, second]) =>
    center.clone().addScaledVector(firstAxis, first).addScaledVector(secondAxis, second),
  );
}

function createRimCurve(): CatmullRomCurve3 {
  return new CatmullRomCurve3(
    RIM_KNOTS.map(([x, y]) => new Vector3(x, y, 0)),
    true,
  );
}

function projectToFront({ halfWidth, frontZ }: GlassesFit, x: number, y: number): Vector3 {
  return new Vector3(
    x * halfWidth,
    y * halfWidth,
    frontZ - computeSetback(x * halfWidth, y * halfWidth),
  );
}

function createRim(fit: GlassesFit): Loft {
  const curve = createRimCurve();
  const sections = Array.from({ length: RIM_SEGMENT_COUNT }, (_, index) => {
    const { x, y } = curve.getPoint(index / RIM_SEGMENT_COUNT);
    const tangent = curve.getTangent(index / RIM_SEGMENT_COUNT);
    const outward = new Vector3(tangent.y, -tangent.x, 0).setLength(
      lerp(0.017, 0.03, smoothstep(-0.1, 0.26, y)),
    );
    return createSection(projectToFront(fit, x, y), new Vector3(0, 0, 0.02), outward);
  });
  return [...sections, sections[0]];
}

function createHalfBridge(fit: GlassesFit): Loft {
  return [0, 0.05, 0.1, 0.15].map((x) =>
    createSection(
      projectToFront(fit, x, 0.15 + x * x),
      new Vector3(0, 0.028 + 0.9 * x * x, 0),
      new Vector3(0, 0, 0.019),
    ),
  );
}

function createTemple(fit: GlassesFit): Loft {
  const { templeHalfWidths, earTopY } = fit;
  const hinge = projectToFront(fit, 1.01, HINGE_Y);
  const earHalfWidth = templeHalfWidths[templeHalfWidths.length - 1];
  const createTempleSection = (
    center: Vector3,
    halfHeight: number,
    halfThickness = 0.014,
  ): Vector3[] =>
    createSection(center, new Vector3(0, halfHeight, 0), new Vector3(halfThickness, 0, 0));
  return [
    createTempleSection(hinge.clone().setZ(hinge.z + 0.03), 0, 0),
    createTempleSection(hinge.clone().setZ(hinge.z + 0.025), 0.036, 0.032),
    createTempleSection(hinge.clone().add(new Vector3(0.012, 0, -0.05)), 0.04, 0.02),
    ...TEMPLE_DEPTHS.map((depth, index) => {
      const ratio = (hinge.z - depth) / (hinge.z - EAR_DEPTH);
      const center = new Vector3(templeHalfWidths[index], lerp(hinge.y, earTopY, ratio), depth);
      return createTempleSection(center, lerp(0.042, 0.02, ratio));
    }),
    createTempleSection(new Vector3(earHalfWidth - 0.015, earTopY - 0.05, -0.18), 0.026),
    createTempleSection(new Vector3(earHalfWidth - 0.06, earTopY - 0.17, -0.29), 0.036),
    createTempleSection(new Vector3(earHalfWidth - 0.07, earTopY - 0.2, -0.31), 0, 0),
  ];
}

/** Returns the surfaces `leftLofts` together with their mirror images in the YZ plane. */
function createSymmetricGeometry(leftLofts: Loft[]): BufferGeometry {
  const positions: number[] = [];
  const indices: number[] = [];
  for (const sign of [1, -1]) {
    for (const loft of leftLofts) {
      loft.forEach((ring, ringIndex) => {
        const ringStart = positions.length / 3;
        ring.forEach(({ x, y, z }, index) => {
          positions.push(sign * x, y, z);
          if (ringIndex === 0) return;
          const current = ringStart + index;
          const next = ringStart + ((index + ring.length + sign) % ring.length);
          indices.push(
            current - ring.length,
            next - ring.length,
            next,
            current - ring.length,
            next,
            current,
          );
        });
      });
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setIndex(indices);
}

/** Returns both rims, the bridge and both temples. */
export function createFrameGeometry(fit: GlassesFit): BufferGeometry {
  const geometry = createSymmetricGeometry([
    createRim(fit),
    createHalfBridge(fit),
    createTemple(fit),
  ]);
  geometry.computeVertexNormals();
  const colors = new Float32Array(4 * geometry.attributes.position.count).fill(1);
  return geometry.setAttribute('color', new Float32BufferAttribute(colors, 4));
}

/** Returns both lenses, with a vertex alpha that falls towards their lower edge. */
export function createLensGeometry(fit: GlassesFit): BufferGeometry {
  const outline = createRimCurve().getPoints(RIM_SEGMENT_COUNT).slice(1);
  const geometry = createSymmetricGeometry([
    LENS_RING_RADII.map((radius) =>
      outline.map((rimPoint) => {
        const { x, y } = LENS_CENTER.clone().lerp(rimPoint, radius);
        return projectToFront(fit, x, y).add(new Vector3(0, 0, LENS_BULGE * (1 - radius * radius)));
      }),
    ),
  ]);
  const positions = geometry.getAttribute('position');
  const normals: number[] = [];
  const colors: number[] = [];
  for (let vertex = 0; vertex < positions.count; vertex++) {
    const x = positions.getX(vertex) / fit.halfWidth;
    const y = positions.getY(vertex) / fit.halfWidth;
    new Vector3(0.6 * x - 0.22 * Math.sign(x), 0.5 * y, 1).normalize().toArray(normals, vertex * 3);
    colors.push(1, 1, 1, lerp(0.72, 0.95, smoothstep(-0.45, 0.15, y)));
  }
  return geometry
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4));
}
