import { Vector3 } from 'three';
import type { MeshStyleId } from '../../../src/constants/hair';
import { lerp, smoothstep } from '../../../src/core/math';
import { createCoilTufts, createCombedStrands, type CombedHair } from './combedHair';
import { createGuidedStrands, type GuidedHair } from './guidedHair';
import {
  extendGuides,
  FULL_FRINGE_GUIDES,
  joinGuides,
  LONG_GUIDES,
  mirrorGuides,
  PARTED_GUIDES,
  SWEPT_FRINGE_GUIDES,
  TIED_GUIDES,
} from './guides';
import type { Scalp } from './hairGeometry';
import { measureScalpDepth } from './referenceHead';
import type { RandomRange, Strand } from './strand';
import { createPlait, createTail } from './tiedHair';

type HairSection = (getBetween: RandomRange) => Strand[];

/** Lengths are in head space units. */
interface StyleDesign {
  scalp: Scalp;
  sections: HairSection[];
  /** A factor for the highlights. */
  gloss: number;
}

const COVERED_SCALP: Scalp = {
  columnCount: 48,
  brightness: 0.45,
  fadeRange: [-0.06, 0.12],
  hasStreaks: true,
};
const WHORL = new Vector3(0.1, 0.98, -0.5);

function createCombedSection(hair: CombedHair): HairSection {
  // Extra short strands make the hairline dense and fine.
  const hairline = { ...hair, count: 310, segmentCount: 3, width: 0.11, maxRootDepth: 0.09 };
  const getLength = (root: Vector3): number => Math.min(0.4, hair.getLength(root));
  return (getBetween) =>
    [hair, { ...hairline, getLength }].flatMap((part) => createCombedStrands(part, getBetween));
}

function createGuidedSection(
  guideLists: number[][][],
  hair: Omit<GuidedHair, 'guides'>,
): HairSection {
  return (getBetween) =>
    guideLists.flatMap((guides) => createGuidedStrands({ ...hair, guides }, getBetween));
}

/** Returns a function that gives `sideValue` around the ears and `topValue` on top of the head. */
function blendByHeight(sideValue: number, topValue: number): (point: Vector3) => number {
  return ({ y }) => lerp(sideValue, topValue, smoothstep(0.15, 0.85, y));
}

function getGrowthDirection(point: Vector3): Vector3 {
  const sideWeight = smoothstep(0.4, 0.75, Math.abs(point.x));
  return point
    .clone()
    .sub(WHORL)
    .normalize()
    .addScaledVector(new Vector3(0, -0.6, -0.75), sideWeight);
}

/** Returns hair that is pulled flat over the ears to the point `tie`. */
function createPulledSection(tie: Vector3, count: number): HairSection {
  return createCombedSection({
    count,
    segmentCount: 6,
    width: 0.16,
    getDirection: (point) =>
      tie
        .clone()
        .sub(point)
        .normalize()
        .add(new Vector3(0, 0.55 * smoothstep(-0.1, 0.8, point.z), 0)),
    getLength: (root) => Math.min(1.1, root.distanceTo(tie)),
    getThickness: blendByHeight(0.045, 0.02),
    maxDeviation: 0.05,
    overhang: 0.07,
  });
}

function getAfroHeight(point: Vector3): number {
  const depth = Math.max(0, measureScalpDepth(point) - 0.03);
  const height =
    lerp(0.28, 0.43, smoothstep(-0.6, 0.4, point.y)) +
    0.08 * Math.abs(point.x) -
    0.17 * point.z ** 2;
  return height * (1 - Math.exp(-depth / 0.17));
}

const CENTER_PARTING = [PARTED_GUIDES.center, mirrorGuides(PARTED_GUIDES.center)];
const SIDE_PARTING = [PARTED_GUIDES.narrow, mirrorGuides(PARTED_GUIDES.wide)];

const LONG_HAIR = [
  joinGuides(PARTED_GUIDES.center.slice(0, 3), LONG_GUIDES.front),
  joinGuides(PARTED_GUIDES.center.slice(2), LONG_GUIDES.back),
].flatMap((guides) => [guides, mirrorGuides(guides)]);

/** Returns `parting` continued through two levels, each given as Y and a factor for the radius. */
function extendParting(
  parting: number[][][],
  ...levels: [y: number, radiusScale: number][]
): number[][][] {
  return parting.map((guides) =>
    extendGuides(
      guides,
      levels.map(([y, radiusScale], index) => ({ y, radiusScale, forwardTurn: 6 * index - 2 })),
    ),
  );
}

export const STYLE_DESIGNS: Record<MeshStyleId, StyleDesign> = {
  buzz: {
    scalp: {
      columnCount: 112,
      brightness: 0.85,
      fadeRange: [-0.04, 0.09],
      getOpacity: ({ y }) => lerp(0.5, 0.88, smoothstep(-0.2, 0.75, y)),
      getHeight: (point) => 0.025 * smoothstep(0, 0.3, measureScalpDepth(point)),
    },
    sections: [],
    gloss: 0.15,
  },
  crop: {
    scalp: {
      ...COVERED_SCALP,
      columnCount: 56,
      brightness: 0.65,
      fadeRange: [-0.03, 0.14],
      getOpacity: blendByHeight(0.75, 1),
    },
    sections: [
      createCombedSection({
        count: 1340,
        segmentCount: 3,
        width: 0.13,
        getDirection: getGrowthDirection,
        getLength: blendByHeight(0.18, 0.34),
        getThickness: blendByHeight(0.025, 0.12),
        maxDeviation: 0.35,
        overhang: 0.06,
      }),
    ],
    gloss: 0.6,
  },
  tousled: {
    scalp: COVERED_SCALP,
    sections: [
      createCombedSection({
        count: 860,
        segmentCount: 5,
        width: 0.15,
        getDirection: (point) =>
          getGrowthDirection(point).add(new Vector3(-0.5 * smoothstep(0.3, 0.9, point.z), 0, 0)),
        getLength: blendByHeight(0.3, 0.68),
        getThickness: blendByHeight(0.08, 0.21),
        maxDeviation: 0.65,
        overhang: 0.26,
      }),
    ],
    gloss: 0.8,
  },
  slick: {
    scalp: COVERED_SCALP,
    sections: [
      createCombedSection({
        count: 720,
        segmentCount: 6,
        width: 0.15,
        getDirection: ({ y, z }) => new Vector3(-0.3 * smoothstep(0.5, 0.9, y), 0.9 * z - 0.25, -1),
        getLength: blendByHeight(0.55, 1),
        getThickness: (point) =>
          blendByHeight(0.04, 0.13 + 0.13 * smoothstep(0, 0.8, point.z))(point),
        maxDeviation: 0.08,
        overhang: 0.07,
      }),
    ],
    gloss: 1.3,
  },
  afro: {
    scalp: {
      columnCount: 72,
      brightness: 0.45,
      fadeRange: [-0.05, 0.04],
      getHeight: getAfroHeight,
    },
    sections: [(getBetween) => createCoilTufts(3600, getAfroHeight, getBetween)],
    gloss: 0.25,
  },
  curls: {
    scalp: COVERED_SCALP,
    sections: [
      createGuidedSection(extendParting(SIDE_PARTING, [-0.45, 1], [-0.85, 0.92]), {
        count: 30,
        segmentCount: 10,
        width: 0.26,
        thickness: 0.05,
        clumpCount: 12,
        endRange: [0.85, 1],
        tipJitter: 0,
        overrides: { tile: 'dense', layer: 0, brightness: 0.7 },
      }),
      createGuidedSection(extendParting(SIDE_PARTING, [-0.6, 1.08], [-1.3, 1.05]), {
        count: 460,
        segmentCount: 5,
        width: 0.19,
        thickness: 0.32,
        drift: 0.06,
        clumpCount: 40,
        endRange: [0.2, 1],
        length: 0.95,
        tipJitter: 0.09,
        maxTwist: 1.1,
        overrides: { tile: 'ringlet' },
      }),
    ],
    gloss: 0.45,
  },
  locs: {
    scalp: { ...COVERED_SCALP, fadeRange: [-0.03, 0.12] },
    sections: [
      createGuidedSection(LONG_HAIR, {
        count: 27,
        segmentCount: 12,
        width: 0.105,
        thickness: 0.2,
        clumpCount: 27,
        endRange: [0.58, 0.92],
        maxStart: 0.25,
        drift: 0.06,
        tipJitter: 0.09,
        overrides: { tile: 'loc', sideCount: 4 },
      }),
    ],
    gloss: 0.25,
  },
  pixie: {
    scalp: COVERED_SCALP,
    sections: [
      createCombedSection({
        count: 720,
        segmentCount: 4,
        width: 0.15,
        getDirection: getGrowthDirection,
        getLength: blendByHeight(0.34, 0.6),
        getThickness: blendByHeight(0.06, 0.13),
        maxDeviation: 0.2,
        overhang: 0.12,
      }),
      createGuidedSection([SWEPT_FRINGE_GUIDES], {
        count: 160,
        segmentCount: 9,
        width: 0.14,
        thickness: 0.17,
        clumpCount: 13,
        endRange: [0.7, 1],
        tipJitter: 0.05,
        overrides: { isLoose: false },
      }),
    ],
    gloss: 0.9,
  },
  bob: {
    scalp: COVERED_SCALP,
    sections: [
      createGuidedSection(extendParting(SIDE_PARTING, [-0.6, 1.02], [-1.12, 0.8]), {
        count: 175,
        segmentCount: 15,
        width: 0.16,
        thickness: 0.12,
        clumpCount: 18,
        endRange: [0.93, 1],
        tipJitter: 0.025,
        overrides: { tipLength: 0.45 },
      }),
    ],
    gloss: 1,
  },
  layered: {
    scalp: COVERED_SCALP,
    sections: [
      createGuidedSection(extendParting(CENTER_PARTING, [-0.7, 0.97], [-1.45, 0.9]), {
        count: 160,
        segmentCount: 14,
        width: 0.16,
        thickness: 0.17,
        clumpCount: 16,
        endRange: [0.62, 1],
        wave: { amplitude: 0.035, length: 1.3 },
        tipJitter: 0.09,
      }),
      createGuidedSection([FULL_FRINGE_GUIDES], {
        count: 60,
        segmentCount: 7,
        width: 0.13,
        thickness: 0.09,
        clumpCount: 9,
        endRange: [0.85, 1],
        tipJitter: 0.03,
        maxTwist: 0.2,
      }),
    ],
    gloss: 0.9,
  },
  long: {
    scalp: COVERED_SCALP,
    sections: [
      createGuidedSection(LONG_HAIR, {
        count: 62,
        segmentCount: 21,
        width: 0.19,
        thickness: 0.12,
        clumpCount: 8,
        endRange: [0.86, 1],
        wave: { amplitude: 0.05, length: 1.25 },
        tipJitter: 0.06,
      }),
    ],
    gloss: 1,
  },
  ponytail: {
    scalp: COVERED_SCALP,
    sections: [
      createPulledSection(new Vector3(0, 0.72, -0.82), 170),
      createGuidedSection([TIED_GUIDES, mirrorGuides(TIED_GUIDES)], {
        count: 68,
        segmentCount: 13,
        width: 0.14,
        thickness: 0.08,
        clumpCount: 10,
        endRange: [0.97, 1],
        tipJitter: 0,
        drift: 0.01,
        maxTwist: 0,
        overrides: { isLoose: false },
      }),
      (getBetween) =>
        createTail(
          {
            axisPoints: [
              0, 0.7, -0.8, -0.05, 0.92, -1.15, -0.25, 0.45, -1.42, -0.55, -0.45, -1.15, -0.85,
              -1.5, -0.95,
            ],
            radius: 0.33,
            count: 105,
            segmentCount: 14,
          },
          getBetween,
        ),
    ],
    gloss: 1,
  },
  braid: {
    scalp: COVERED_SCALP,
    sections: [
      createPulledSection(new Vector3(0.52, -0.5, -0.42), 340),
      createGuidedSection([SWEPT_FRINGE_GUIDES], {
        count: 100,
        segmentCount: 9,
        width: 0.15,
        thickness: 0.13,
        clumpCount: 10,
        endRange: [0.85, 1],
        tipJitter: 0.03,
        overrides: { isLoose: false },
      }),
      () =>
        createPlait([0.48, -0.3, -0.45, 0.72, -0.85, -0.08, 0.74, -1.4, 0.42, 0.66, -2.05, 0.84]),
      (getBetween) =>
        createTail(
          {
            axisPoints: [0.66, -2, 0.81, 0.64, -2.25, 0.93, 0.62, -2.6, 1.02],
            radius: 0.15,
            count: 40,
            segmentCount: 5,
          },
          getBetween,
        ),
    ],
    gloss: 0.9,
  },
};
