import type { GlassesId } from '../../constants/accessories';
import type { Spectacles } from '../../core/mesh/spectacles';
import { createAccessory, RENDER_ORDER, type HeadAccessory } from '../accessory';
import type { ShadedMesh } from '../shaderMaterial';
import { createSolidMesh } from '../solids/solidMesh';
import { addMirrorImages } from '../solids/surface';
import { FRAME_DESIGNS, type FrameDesign } from './frameDesigns';
import type { GlassesFit } from './glassesFit';
import { designOwnSpectacles } from './ownSpectacles';
import { createPixelFrame } from './pixelFrame';
import { createRimmedFrame } from './rimmedFrame';

function createMeshes(design: FrameDesign | 'pixel', fit: GlassesFit): ShadedMesh[] {
  if (design === 'pixel') {
    return [createSolidMesh('glassesFrame', createPixelFrame(fit), RENDER_ORDER.solid)];
  }
  const { frame, lens } = createRimmedFrame(fit, design);
  return [
    createSolidMesh('glassesFrame', addMirrorImages(frame), RENDER_ORDER.solid),
    createSolidMesh('glassesLenses', addMirrorImages([lens]), RENDER_ORDER.lenses),
  ];
}

function assembleGlasses(design: FrameDesign | 'pixel', fit: GlassesFit): HeadAccessory {
  const meshes = createMeshes(design, fit);
  for (const { geometry } of meshes) {
    geometry.rotateZ(fit.roll).translate(fit.center.x, fit.center.y, 0);
  }
  return createAccessory('glasses', meshes);
}

/** Returns bundled glasses or the person's own, in head space. They take at most two draw calls. */
export function createGlasses(source: GlassesId | Spectacles, headFit: GlassesFit): HeadAccessory {
  if (typeof source === 'string')
    return assembleGlasses(source === 'pixel' ? source : FRAME_DESIGNS[source], headFit);
  const { design, fit } = designOwnSpectacles(source, headFit);
  return assembleGlasses(design, fit);
}
