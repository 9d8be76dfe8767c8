import { Box3, Group, Matrix3, Matrix4, Mesh, SphereGeometry, Vector3 } from 'three';
import type { HeadAsset } from '../../core/mesh/headAsset';
import type { HeadPlacement, ReliefModel } from '../../core/mesh/reliefModel';
import type { HeadAppearance } from '../../types/appearance';
import { RENDER_ORDER } from '../accessory';
import { createAccessorySet } from '../accessorySet';
import type { Person } from '../person';
import { createShaderMaterial } from '../shaderMaterial';
import { createSkinning } from '../skinning';

/**
 * A picture has no depth to hide the far side of glasses or of a hat, so two ellipsoids do. Their
 * radii are in the generic head's space, and `polarAngle` ends the crown's above the eyes.
 * That one is drawn after the glasses and before the hat.
 */
const OCCLUDERS = [
  { radii: [0.83, 0.55, 0.88], polarAngle: Math.PI, renderOrder: RENDER_ORDER.solid - 0.5 },
  { radii: [0.76, 1.08, 0.95], polarAngle: 1.25, renderOrder: RENDER_ORDER.lenses + 1 },
] as const;

interface ReliefAccessories {
  /** Children of the head. */
  objects: Group[];
  /** From the generic head's space to view space, at the eyes. */
  faceMatrix: Matrix4;
  /** Returns the bounds in view space of the hat and the hairstyle, which are empty without them. */
  applyAppearance(appearance: HeadAppearance): Box3;
  dispose(): void;
}

function createPlacedGroup(
  { cameraRotation }: ReliefModel,
  { scale, origin, target }: HeadPlacement,
): Group {
  const group = new Group();
  group.setRotationFromMatrix(
    new Matrix4().setFromMatrix3(new Matrix3().fromArray(cameraRotation).transpose()),
  );
  group.scale.setScalar(scale);
  group.position
    .fromArray(target)
    .addScaledVector(new Vector3(...origin).applyQuaternion(group.quaternion), -scale);
  group.updateMatrix();
  return group;
}

/** Fits accessories to `plainPerson`, the generic head, and places that on the relief. */
export function createReliefAccessories(
  asset: HeadAsset,
  plainPerson: Person,
  model: ReliefModel,
  isClosedHead: boolean,
): ReliefAccessories {
  const objects = [
    isClosedHead ? model.headFacePlacement : model.facePlacement,
    model.skullPlacement,
  ].map((placement) => createPlacedGroup(model, placement));
  const [face, skull] = objects;
  const worn = new Group();
  skull.add(worn);
  const accessories = createAccessorySet(worn, asset, [plainPerson]);
  // Never posed, so a hairstyle moves rigidly with the head.
  createSkinning(worn).bindMaterials(worn);

  const material = createShaderMaterial({
    colorWrite: false,
    transparent: true,
    vertexShader:
      'void main() { gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, 1.0)); }',
    fragmentShader: 'void main() { fragmentColor = vec4(0.0); }',
  });
  const geometries = (isClosedHead ? [] : OCCLUDERS).map(({ radii: [x, y, z], polarAngle }) =>
    new SphereGeometry(1, 24, 10, 0, 2 * Math.PI, 0, polarAngle).scale(x, y, z),
  );
  geometries.forEach((geometry, index) =>
    objects[index].add(
      Object.assign(new Mesh(geometry, material), { renderOrder: OCCLUDERS[index].renderOrder }),
    ),
  );
  const bounds = new Box3();

  return {
    objects,
    faceMatrix: face.matrix,

    applyAppearance(appearance) {
      if (!accessories.applyAppearance(appearance)) return bounds;
      const glasses = worn.getObjectByName('glasses');
      if (glasses) face.add(glasses);
      for (const mesh of isClosedHead ? [] : (worn.getObjectByName('hat')?.children ?? []))
        mesh.renderOrder = OCCLUDERS[1].renderOrder + 1;
      material.visible = appearance.glassesOn || appearance.hatId !== null;
      // Without its parents, so that the pose does not count.
      bounds.setFromObject(worn.removeFromParent(), true).applyMatrix4(skull.matrix);
      skull.add(worn);
      return bounds;
    },

    dispose() {
      for (const resource of [accessories, material, ...geometries]) resource.dispose();
    },
  };
}
