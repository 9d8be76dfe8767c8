import { centerParting } from '../../../src/core/generation/hair/centerParting';
import {
  getCellAt,
  getCellX,
  getCellY,
  getGridColumn,
  getGridRow,
  GRID_SIZE,
} from '../../../src/core/generation/hair/viewGrid';
import { CHART_SIZE } from '../../../src/core/mesh/headChart';
import { createField } from '../../../src/core/raster/field';

const camera = {
  project: (x, y, z) => ({ column: getGridColumn(x), row: getGridRow(y), depth: z }),
};
const body = { skullRadii: new Float32Array(CHART_SIZE ** 2).fill(1) };
const getPartedY = (x) => 0.8 - Math.abs(x + 0.25);

test.each([
  { name: 'a side parting after a strong turn', getHairlineY: getPartedY, yaw: 0.6, expected: 0 },
  { name: 'a side parting after a slight turn', getHairlineY: getPartedY, yaw: 0.2, expected: 1 },
  { name: 'a level fringe', getHairlineY: () => 0.4, yaw: 0.6, expected: 1 },
])(
  'the middle of the forehead has hair=$expected under $name',
  ({ getHairlineY, yaw, expected }) => {
    const hair = createField(GRID_SIZE, (cell) =>
      Number(Math.abs(getCellX(cell)) > 0.7 || getCellY(cell) > getHairlineY(getCellX(cell))),
    );
    centerParting(hair, camera, body, yaw);
    expect([hair[getCellAt(0, 0.65)], hair[getCellAt(0, 0.9)]]).toEqual([expected, 1]);
  },
);
