import type { FeatureGroupId } from '../../../src/types/layout';

/** Base mesh indices of the control vertices, in the point order of `POINT_COUNTS`. */
export const CONTROL_VERTICES: Record<FeatureGroupId, readonly number[]> = {
  eyeL: [13360, 13359, 13352, 6790, 11472, 13373, 7761, 7763],
  eyeR: [4854, 6, 6756, 6763, 6764, 1071, 1069, 6777],
  browL: [6983, 6997, 6998, 6999, 11870],
  browR: [5262, 225, 224, 223, 208],
  nose: [134, 11673, 7055, 317, 286, 5056, 294],
  mouth: [422, 5354, 450, 455, 7210, 11956, 7182, 7235, 492, 480, 470, 474, 7226, 518, 523, 7265],
  contour: [
    5192, 7010, 11843, 7033, 7573, 11851, 7457, 10363, 7615, 747, 913, 3695, 737, 5242, 868, 264,
    5234, 239,
  ],
};
