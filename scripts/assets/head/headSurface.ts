import { FEATURE_GROUP_IDS } from '../../../src/types/layout';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import { applyActionUnits } from './actionUnits';
import { readBaseSurface } from './baseSurface';
import { clipToBust, smoothShoulders, straightenNeck } from './bust';
import { detachPalateFromJaw, lowerPalate, unwrapCavity } from './cavity';
import { roundEarlobes } from './ears';
import { createEyeball } from './eyeballs';
import { rigEyelid } from './eyelids';
import { closeLips } from './lips';
import { refineSkin } from './refine';
import { triangulateFaces, type GridNode, type TexturedFace, type Vertex } from './surface';
import { createTeeth, LOWER_ARCH, UPPER_ARCH } from './teeth';
import { createTongue } from './tongue';
import { createTorso, type TorsoSurface } from './torso';
import { unwrapSkin } from './unwrap';

export interface HeadSurface {
  /** Skin and mouth cavity. */
  shell: TexturedFace[];
  eyes: TexturedFace[];
  /** Both rows of teeth and the tongue. */
  teeth: TexturedFace[];
  /** The nodes of both rows of teeth, in the order of `ARCH_GRID`. */
  archNodes: GridNode[];
  torso: TorsoSurface;
  controls: Vertex[];
}

export function createHeadSurface(): HeadSurface {
  const surface = readBaseSurface();
  lowerPalate(surface.faces);
  applyActionUnits(surface.vertices);
  detachPalateFromJaw(surface.faces);
  closeLips(surface);
  roundEarlobes(surface.vertices);
  smoothShoulders(surface.faces);
  rigEyelid(surface, 'Left');
  rigEyelid(surface, 'Right');
  const triangles = clipToBust(refineSkin(refineSkin(triangulateFaces(surface.faces))));
  const skin = unwrapSkin(triangles.filter(({ part }) => part === 'skin'));
  straightenNeck(skin);
  const cavity = triangles.filter(({ part }) => part === 'mouthInterior');
  const arches = [UPPER_ARCH, LOWER_ARCH].map(createTeeth);
  return {
    shell: [...skin, ...unwrapCavity(cavity)],
    eyes: [...createEyeball(1), ...createEyeball(-1)],
    teeth: [...arches.flatMap((arch) => arch.triangles), ...createTongue()],
    archNodes: arches.flatMap((arch) => arch.nodes),
    torso: createTorso(),
    controls: FEATURE_GROUP_IDS.flatMap((groupId) =>
      CONTROL_VERTICES[groupId].map((index) => surface.vertices[index]),
    ),
  };
}
