import type { FaceMesh } from '../../mesh/faceMesh';
import { computeLuma } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { CONTROL } from '../shape/controls';
import type { Atlas } from '../texture/atlas';
import { findTeeth } from './findTeeth';
import { fitEyes, type FittedEye } from './fitEyes';
import { fitSmile } from './fitSmile';
import { fitTeeth, type OwnTeeth } from './fitTeeth';
import { createViewSampler } from './opening';
import { paintEyes } from './paintEyes';
import { paintMouth, type MouthLight } from './paintMouth';
import { createMouthOpening, measureLipColor } from './photoMouth';
import { fitFaceMask } from './fitFaceMask';

interface RiggedFeatures {
  eyes: FittedEye[];
  ownTeeth: OwnTeeth | null;
  light: MouthLight;
  shading: Pick<FaceMesh, 'photoSmileWeight' | 'hasOwnTeeth'>;
}

/** Modifies the positions and the targets of `portrait.head`: its rest and smile, eyeballs and teeth. */
export function rigHead(portrait: FittedPortrait): RiggedFeatures {
  const { photo, camera, shape } = portrait;
  const sampleView = createViewSampler(photo, camera);
  const lipColor = measureLipColor(sampleView, shape);
  const opening = createMouthOpening(shape);
  const teeth =
    shape.mouthGap > 0
      ? findTeeth(sampleView, opening, shape.viewPoints[CONTROL.lipLine].x, lipColor)
      : null;
  const smile = fitSmile(portrait, teeth?.opening ?? opening);
  const ownTeeth = fitTeeth(portrait, smile, teeth);
  const eyes = fitEyes(portrait);
  fitFaceMask(portrait);
  const [scleraColor] = eyes
    .map((eye) => eye.scleraColor)
    .sort((first, second) => computeLuma(...second) - computeLuma(...first));
  return {
    eyes,
    ownTeeth,
    light: { scleraColor, lipColor },
    shading: { photoSmileWeight: smile.photoSmileWeight, hasOwnTeeth: ownTeeth !== null },
  };
}

/** Paints the atlas's strip of the eyes and the mouth. */
export function paintFeatures(
  atlas: Atlas,
  { asset, photo, camera }: FittedPortrait,
  { eyes, light, ownTeeth }: RiggedFeatures,
): void {
  const sampleView = createViewSampler(photo, camera);
  paintEyes(atlas, sampleView, eyes);
  paintMouth(atlas, asset, sampleView, light, ownTeeth);
}
