import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';
import { listInteriorPoints, measureFaceColors, readColor, samplePhotoOutline } from './faceColors';
import { LIGHT } from './lightParameters';

const PHOTO_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Each channel becomes `(value - haze) * gain`. */
export interface ToneCorrection {
  haze: number;
  gains: Rgb;
}

function computeChroma([red, green, blue]: Rgb): [redness: number, yellowness: number] {
  return [Math.log((red + 1) / (green + 1)), Math.log((green + 1) / (blue + 1))];
}

function measureExcess(value: number, [min, max]: readonly number[]): number {
  return value - clamp(value, min, max);
}

/**
 * Returns the channel gains that remove a colour cast and keep the luma of `skin`. Only the distance
 * from the range of all skin tones and of all sclerae counts, so no natural tone is changed.
 */
function estimateCastGains(skin: Rgb, sclera: Rgb): number[] {
  const { cast } = LIGHT;
  const [redness, yellowness] = computeChroma(skin);
  const naturalRedness = clamp(redness, ...cast.skinRedness);
  const skinExcesses = [
    redness - naturalRedness,
    measureExcess(
      yellowness,
      cast.skinYellownessPerRedness.map((ratio) => ratio * naturalRedness),
    ),
  ];
  const visibility = applyRamp(
    cast.scleraVisibilityRamp,
    computeLuma(...sclera) / (computeLuma(...skin) + 1),
  );
  const [redCast, yellowCast] = [cast.scleraRedness, cast.scleraYellowness].map((range, axis) => {
    const scleraExcess = visibility * measureExcess(computeChroma(sclera)[axis], range);
    const limit = Math.abs(scleraExcess) + cast.maxUnconfirmed;
    const excess = (scleraExcess + clamp(skinExcesses[axis], -limit, limit)) / 2;
    return excess * applyRamp(cast.colorRamp, Math.hypot(redness, yellowness));
  });
  const gains = [Math.exp(-redCast), 1, Math.exp(yellowCast)];
  const lumaGain =
    (computeLuma(skin[0] * gains[0], skin[1], skin[2] * gains[2]) + 1) / (computeLuma(...skin) + 1);
  return gains.map((gain) => gain / lumaGain);
}

/** Judges exposure by the sclera and highlights and never by the skin, so dark skin stays dark. */
export function estimateToneCorrection(parsed: ParsedPhoto, shape: FaceShape): ToneCorrection {
  const { quantiles, exposure } = LIGHT;
  const readColors = (polygon: Point[], mask = parsed.masks.valid): Rgb[] =>
    listInteriorPoints(polygon)
      .filter(({ x, y }) => sampleMask(mask, x, y) > 0.9)
      .map((point) => readColor(parsed.photo, point));
  const measureLuma = (colors: Rgb[], range: readonly [number, number]): number =>
    computeLuma(...computeTrimmedMean(colors, ...range));
  const eyes = (['eyeL', 'eyeR'] as const).flatMap((id) =>
    readColors(samplePhotoOutline(shape, id)),
  );
  const sclera = computeTrimmedMean(eyes, ...quantiles.sclera);
  const { skin } = measureFaceColors(parsed, shape);

  const scleraLuma = computeLuma(...sclera);
  const highlightLuma = measureLuma(
    readColors(samplePhotoOutline(shape, 'contour')),
    quantiles.highlight,
  );
  const whiteLuma = Math.max(
    scleraLuma,
    (scleraLuma + highlightLuma) / 2,
    highlightLuma * exposure.whitePerHighlight,
  );
  const pictureLuma = measureLuma(readColors(PHOTO_CORNERS), quantiles.pictureWhite);
  const fullGain = clamp(exposure.whiteLuma / whiteLuma, 1, exposure.maxGain);
  const exposureGain = lerp(
    1,
    fullGain,
    applyRamp(exposure.gainRamp, fullGain) * applyRamp(exposure.darkPictureRamp, pictureLuma),
  );

  const skinLuma = computeLuma(...skin) + 1;
  const blackLuma = Math.min(
    measureLuma(eyes, quantiles.black),
    measureLuma(readColors(PHOTO_CORNERS, parsed.masks.person), quantiles.black),
    skinLuma / 2,
  );
  const maxHaze = Math.min(LIGHT.haze.maxLuma, LIGHT.haze.maxSkinShare * Math.min(...skin));
  const haze =
    clamp(blackLuma - LIGHT.haze.maxBlackLuma, 0, maxHaze) *
    applyRamp(LIGHT.haze.blackRamp, blackLuma);
  const gain = (exposureGain * skinLuma) / (skinLuma - haze);
  return { haze, gains: estimateCastGains(skin, sclera).map((value) => value * gain) as Rgb };
}
