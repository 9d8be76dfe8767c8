import { Raycaster, Vector3 } from 'three';
import { HAT_IDS } from '../../../src/constants/accessories';
import { createSkullMap } from '../../../src/core/mesh/headRadii';
import { convertToCapsule, sampleRadius } from '../../../src/core/mesh/radiusMap';
import { getOpeningPoint, pressHairUnderHat } from '../../../src/rendering/hats/hatFit';
import { createHat } from '../../../src/rendering/hats/hats';
import { sampleCircle } from '../../../src/rendering/solids/surface';
import { asset } from '../generation/headFixtures';

const skullMap = createSkullMap(asset, asset.positions);

function createTestHat(hatId, hairThickness) {
  return createHat(hatId, { skullMap, hairMap: skullMap.map((radius) => radius + hairThickness) });
}

function measureHeight({ x, y, z }) {
  const { column, row, radius } = convertToCapsule(x, y, z);
  return radius - sampleRadius(skullMap, column, row);
}

describe.each(HAT_IDS)('%s', (hatId) => {
  test.each([0, 0.12, 0.5])(
    'rests within 15 mm of hair of thickness %d, outside the skull',
    (hairThickness) => {
      const { fit, meshes } = createTestHat(hatId, hairThickness);
      const heights = sampleCircle(16, (angle) =>
        measureHeight(getOpeningPoint(fit, angle, 0).applyMatrix4(fit.matrix)),
      );
      expect(Math.min(...heights)).toBeGreaterThan(Math.max(0, hairThickness - 0.2));
      expect(Math.max(...heights)).toBeLessThan(hairThickness + 0.15);
      expect(meshes[0].geometry.index.count / 3).toBeLessThanOrEqual(3_000);
    },
  );
});

test.each([-0.3, 0, 0.3, 0.6])(
  'a spike of hair at z=%d is pressed under the board of the cap',
  (z) => {
    const { fit, meshes } = createTestHat('graduationCap', 0.1);
    const hangingPoint = [1, -1, 0];
    const pressed = pressHairUnderHat(Float32Array.of(0.1, 2, z, ...hangingPoint), fit, skullMap);
    const spike = new Vector3().fromArray(pressed);
    expect(measureHeight(spike)).toBeGreaterThan(0);
    const boardHits = new Raycaster(spike, new Vector3(0, 1, 0)).intersectObjects(meshes);
    expect(boardHits.length).toBeGreaterThanOrEqual(2);
    expect([...pressed.subarray(3)]).toEqual(hangingPoint);
  },
);
