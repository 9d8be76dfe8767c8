import { blurField } from '../../raster/blur';
import { findComponents } from '../../raster/components';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT } from './viewGrid';

interface Selection {
  /** The parts are the components of this field above `threshold`. */
  cores: Float32Array;
  threshold: number;
  minAnchorArea: number;
  isAnchor(cell: number): boolean;
}

/** Returns the view grid's `field` on and near the parts that have `minAnchorArea` of anchors. */
export function selectAnchoredParts(
  field: Float32Array,
  { cores, threshold, minAnchorArea, isAnchor }: Selection,
): Float32Array {
  const selection = new Float32Array(field.length);
  for (const { cells } of findComponents(cores, threshold)) {
    if (cells.filter(isAnchor).length < minAnchorArea * CELLS_PER_UNIT ** 2) continue;
    for (const cell of cells) selection[cell] = 1;
  }
  const { edgeRadius } = HAIR.regions;
  const proximity = blurField(selection, edgeRadius);
  for (let cell = 0; cell < field.length; cell++) {
    selection[cell] = field[cell] * Math.min(1, 3 * edgeRadius * proximity[cell]);
  }
  return selection;
}
