import type { GlassesId } from '../../constants/accessories';
import { createAccessory, RENDER_ORDER, type HeadAccessory } from '../accessory';
import type { ShadedMesh } from '../shaderMaterial';
import { createSolidMesh } from '../solids/solidMesh';
import { addMirrorImages } from '../solids/surface';
import { FRAME_DESIGNS } from './frameDesigns';
import type { GlassesFit } from './glassesFit';
import { createPixelFrame } from './pixelFrame';
import { createRimmedFrame } from './rimmedFrame';

function createMeshes(glassesId: GlassesId, fit: GlassesFit): ShadedMesh[] {
  if (glassesId === 'pixel') {
    return [createSolidMesh('glassesFrame', createPixelFrame(fit), RENDER_ORDER.solid)];
  }
  const { frame, lens } = createRimmedFrame(fit, FRAME_DESIGNS[glassesId]);
  return [
    createSolidMesh('glassesFrame', addMirrorImages(frame), RENDER_ORDER.solid),
    createSolidMesh('glassesLenses', addMirrorImages([lens]), RENDER_ORDER.lenses),
  ];
}

/** Returns the glasses `glassesId` in head space. They take at most two draw calls. */
export function createGlasses(glassesId: GlassesId, fit: GlassesFit): HeadAccessory {
  const meshes = createMeshes(glassesId, fit);
  for (const { geometry } of meshes) {
    geometry.rotateZ(fit.roll).translate(fit.center.x, fit.center.y, 0);
  }
  return createAccessory('glasses', meshes);
}
