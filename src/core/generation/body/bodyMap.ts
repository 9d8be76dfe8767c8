import type { Rgb } from '../../../types/model';
import { smoothstep } from '../../math';
import { computeNeckBaseY } from '../../mesh/torsoSurface';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { mapViewToPhoto } from '../camera/photoCamera';
import { sampleFrameImage, type ParsedPhoto } from '../parsing/parsedPhoto';
import { CLOTHES } from './bodyParameters';
import { findLimbs } from './findLimbs';
import { getMapX, getMapY } from './mapCoordinates';
import { sampleViewMask } from './bodyView';
import type { FittedBody } from './fitBody';

const { size, cellSize } = CLOTHES.map;

/** What the photo shows of the body, as fields over `CLOTHES.map`. */
export interface BodyMap {
  /** Red, green and blue. */
  colors: Float32Array[];
  /** 1 well inside the clothes and the skin of the neck and chest; 0 on hair, hands and background. */
  known: Float32Array;
  /** The parts of `known` that are purely one or the other. */
  cloth: Float32Array;
  skin: Float32Array;
  /** 1 where a T-shirt leaves the skin bare. */
  crewNeck: Float32Array;
  /** The height at which the shoulders meet the neck. */
  shoulderY: number;
  hasCollar: boolean;
}

export function measureMapArea(field: Float32Array): number {
  return field.reduce((sum, value) => sum + value, 0) * cellSize ** 2;
}

export function readMapColor([red, green, blue]: Float32Array[], cell: number): Rgb {
  return [red[cell], green[cell], blue[cell]];
}

function createCrewNeck({ camera, photoShape: { neckRadius, lift } }: FittedBody): Float32Array {
  const { margin, drop } = CLOTHES.crewNeck;
  const sideY = computeNeckBaseY(lift, 0);
  const height = sideY - computeNeckBaseY(lift, 1) + drop;
  return createField(size, (_, column, row) => {
    const depth = Math.max(0, sideY - getMapY(row)) / height;
    const x = (getMapX(column) - depth * neckRadius * Math.sin(camera.yaw)) / (neckRadius + margin);
    return smoothstep(1.2, 0.8, x * x + depth * depth);
  });
}

function erodeField(field: Float32Array): Float32Array {
  const { min, full } = CLOTHES.knownShare;
  return blurField(field, 1).map((share) => smoothstep(min, full, share));
}

export function createBodyMap(parsed: ParsedPhoto, body: FittedBody): BodyMap {
  const { clothes, bodySkin, accessory } = parsed.masks;
  const [cloth, skin, accessories] = [clothes, bodySkin, accessory].map((mask) =>
    createField(size, (_, column, row) =>
      sampleViewMask(body.camera, mask, getMapX(column), getMapY(row)),
    ),
  );
  const crewNeck = createCrewNeck(body);
  const clothArea = measureMapArea(erodeField(cloth));
  const colors = [0, 1, 2].map(() => new Float32Array(size * size));
  const color = new Float64Array(3);
  const coverages = createField(size, (cell, column, row) => {
    const y = getMapY(row);
    const coverage = cloth[cell] + skin[cell] + (y < CLOTHES.maxAccessoryY ? accessories[cell] : 0);
    if (coverage === 0) return 0;
    const point = mapViewToPhoto(body.camera, { x: getMapX(column), y });
    sampleFrameImage(parsed, point.x, point.y, color);
    for (let channel = 0; channel < 3; channel++) colors[channel][cell] = color[channel];
    return smoothstep(0.4, 0.85, coverage);
  });
  const limbs = blurField(findLimbs(skin, cloth, body.photoShape), 1);
  const known = erodeField(
    createField(size, (cell) =>
      limbs[cell] > 0.01 || clothArea < CLOTHES.minClothArea ? 0 : coverages[cell],
    ),
  );
  const selectKnown = (field: Float32Array): Float32Array =>
    erodeField(field).map((value, cell) => value * known[cell]);
  return {
    colors,
    known,
    cloth: selectKnown(cloth),
    skin: selectKnown(skin),
    crewNeck,
    hasCollar: Math.max(...body.shape.collarHeights) > CLOTHES.raisedCollarRange[1],
    shoulderY: computeNeckBaseY(body.photoShape.lift, 0),
  };
}
