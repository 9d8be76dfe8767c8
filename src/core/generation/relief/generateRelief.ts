import type { AffineMatrix } from '../../../types/photo';
import type { Steps } from '../../../types/steps';
import { EYE_SIDES } from '../../mesh/eyeballs';
import type { HeadAsset } from '../../mesh/headAsset';
import { RELIEF_TILES, type ReliefModel } from '../../mesh/reliefModel';
import type { RgbaImage } from '../../raster/image';
import { createFieldImage } from '../../raster/imageFields';
import { fitCamera } from '../camera/fitCamera';
import { computeCameraRotation } from '../camera/photoCamera';
import { createCharacterMasks, fitCharacterCamera } from '../character/characterMasks';
import { inflateHead } from '../character/inflateHead';
import type { HeadSource } from '../generateHead';
import { estimateFaceShape } from '../shape/faceShape';
import { fillBackground } from './fillBackground';
import { createViewField, measureInsets, measureMaskBounds, resizeField } from './frameFields';
import { createDepths, createHeadWeights } from './headFields';
import { listMorphHandles } from './morphHandles';
import { packSheet } from './packSheet';
import { createPersonMasks, detectSpectacles } from './personMasks';
import { placeFace, placeSkull } from './placeAccessories';
import { placePicture, type PictureGeometry } from './placePicture';
import { createReliefEye } from './reliefEyes';
import { createReliefMouth } from './reliefMouth';
import type { ReliefSubject } from './reliefSubject';
import { createSheetGrid, listGridTriangles } from './sheetGrid';

/** The sheet extends this far beyond the matte, in view space units, and so covers all of the fill. */
const SHEET_MARGIN = 0.3;

export interface GeneratedRelief {
  model: ReliefModel;
  /** The caller draws the picture itself, through `tileMatrix`. */
  tiles: Record<Exclude<keyof typeof RELIEF_TILES, 'picture'>, RgbaImage>;
  tileMatrix: AffineMatrix;
  /** The colour and the matte of `model.headSheet`; empty for a person. */
  rearTiles: RgbaImage[];
}

function createSubject(asset: HeadAsset, { parsed, fit, landmarks }: HeadSource): ReliefSubject {
  const { isCharacter = false } = fit;
  const camera = isCharacter
    ? fitCharacterCamera(fit)
    : fitCamera(asset, fit, landmarks, parsed.masks);
  const shape = estimateFaceShape(asset, fit, camera);
  const masks = isCharacter
    ? createCharacterMasks(parsed, shape)
    : createPersonMasks(parsed.masks, shape);
  return {
    asset,
    parsed,
    shape,
    isCharacter,
    hasSpectacles: !isCharacter && detectSpectacles(parsed.masks, shape),
    ...masks,
  };
}

/** Builds the relief of a picture. The result depends only on the arguments, which are not modified. */
export function* generateReliefInSteps(
  asset: HeadAsset,
  source: HeadSource,
  picture: PictureGeometry,
): Steps<GeneratedRelief> {
  const subject = createSubject(asset, source);
  const { parsed, matte, headMask } = subject;
  const { camera, viewPoints } = subject.shape;
  const { placement, tileMatrix, pictureAngle } = placePicture(picture, camera, parsed.masks.valid);
  yield;
  const { mouth, opening } = createReliefMouth(subject);
  const eyes = EYE_SIDES.map((side) => createReliefEye(subject, side));
  const handles = listMorphHandles(subject, opening);
  const insets = measureInsets(camera, matte);
  const [getHeadWeight, getDepth] = [createHeadWeights(subject), createDepths(subject)];
  const headBounds = measureMaskBounds(camera, headMask, 0);
  const grid = createSheetGrid(opening, headBounds, measureMaskBounds(camera, matte, SHEET_MARGIN));
  const vertexInsets = grid.vertices.map(createViewField(camera, insets));
  const sheet = packSheet(
    grid.vertices.map((vertex) => ({
      ...vertex,
      z: getDepth(vertex),
      headWeight: getHeadWeight(vertex),
    })),
    listGridTriangles(grid, (vertex) => vertexInsets[vertex] > -SHEET_MARGIN),
    handles,
  );
  yield;
  const fill = fillBackground(subject, insets, getHeadWeight, pictureAngle);
  yield;
  const head = subject.isCharacter ? inflateHead(subject, opening, handles) : null;
  const getFaceDepth = head?.getDepth ?? getDepth;
  const { origin, axisX } = camera;

  return {
    model: {
      ...placement,
      sheet,
      headSheet: head?.sheet ?? null,
      headBounds,
      photoMatrix: [axisX.x, axisX.y, axisX.y, -axisX.x, origin.x, origin.y],
      cameraRotation: computeCameraRotation(camera),
      eyes: eyes.map(({ eye }) => eye),
      mouth,
      controls: new Float32Array(
        viewPoints.flatMap((point) => [point.x, point.y, getFaceDepth(point)]),
      ),
      facePlacement: placeFace(subject, getDepth),
      headFacePlacement: placeFace(subject, getFaceDepth),
      skullPlacement: placeSkull(subject),
      furContrast: head?.furContrast ?? 0,
    },
    tiles: {
      photo: parsed.photo,
      fill: createFieldImage(fill.channels),
      fillMask: createFieldImage([resizeField(fill.mask, RELIEF_TILES.fillMask.width)]),
      matte: createFieldImage([matte]),
      leftLid: eyes[0].lid,
      rightLid: eyes[1].lid,
    },
    tileMatrix,
    rearTiles: head?.tiles ?? [],
  };
}
