import { FEATURE_GROUP_IDS } from '../../../src/types/layout';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import { applyActionUnits } from './actionUnits';
import { readBaseSurface } from './baseSurface';
import { clipToBust, createBase, findRim, smoothShoulders } from './bust';
import { lowerPalate, unwrapCavity } from './cavity';
import { roundEarlobes } from './ears';
import { createEyeball } from './eyeballs';
import { rigEyelid } from './eyelids';
import { closeLips } from './lips';
import { refineSkin } from './refine';
import { triangulateFaces, type TexturedFace, type Vertex } from './surface';
import { createTeeth, LOWER_ARCH, UPPER_ARCH } from './teeth';
import { createTongue } from './tongue';
import { unwrapSkin } from './unwrap';

export interface HeadSurface {
  /** Skin, mouth cavity and the underside of the bust. */
  shell: TexturedFace[];
  eyes: TexturedFace[];
  /** Both rows of teeth and the tongue. */
  teeth: TexturedFace[];
  controls: Vertex[];
}

export function createHeadSurface(): HeadSurface {
  const surface = readBaseSurface();
  lowerPalate(surface.faces);
  applyActionUnits(surface.vertices);
  closeLips(surface);
  roundEarlobes(surface.vertices);
  smoothShoulders(surface.faces);
  rigEyelid(surface, 'Left');
  rigEyelid(surface, 'Right');
  const triangles = clipToBust(refineSkin(refineSkin(triangulateFaces(surface.faces))));
  const skin = triangles.filter(({ part }) => part === 'skin');
  const cavity = triangles.filter(({ part }) => part === 'mouthInterior');
  return {
    shell: [...unwrapSkin(skin), ...unwrapCavity(cavity), ...createBase(findRim(skin))],
    eyes: [...createEyeball(1), ...createEyeball(-1)],
    teeth: [...createTeeth(UPPER_ARCH), ...createTeeth(LOWER_ARCH), ...createTongue()],
    controls: FEATURE_GROUP_IDS.flatMap((groupId) =>
      CONTROL_VERTICES[groupId].map((index) => surface.vertices[index]),
    ),
  };
}
