/** A 4-connected set of cells of a field. */
export interface Component {
  cells: Int32Array;
  /** The centroid, in cells. */
  column: number;
  row: number;
}

/**
 * Extends `queue[start..end)` breadth-first over the unlabelled cells of `field` above `threshold`,
 * which take the label of the cell that reaches them. Returns the queue's new end.
 */
export function propagateLabels(
  field: Float32Array,
  threshold: number,
  labels: Uint8Array,
  queue: Int32Array,
  [start, initialEnd]: [number, number],
): number {
  const size = Math.sqrt(field.length);
  let end = initialEnd;
  const visitCell = (cell: number, label: number): void => {
    if (labels[cell] !== 0 || field[cell] <= threshold) return;
    labels[cell] = label;
    queue[end++] = cell;
  };
  for (let index = start; index < end; index++) {
    const cell = queue[index];
    if (cell % size > 0) visitCell(cell - 1, labels[cell]);
    if (cell % size < size - 1) visitCell(cell + 1, labels[cell]);
    if (cell >= size) visitCell(cell - size, labels[cell]);
    if (cell + size < field.length) visitCell(cell + size, labels[cell]);
  }
  return end;
}

/** Returns the connected components of the cells of `field` above `threshold`. */
export function findComponents(field: Float32Array, threshold: number): Component[] {
  const size = Math.sqrt(field.length);
  const labels = new Uint8Array(field.length);
  const queue = new Int32Array(field.length);
  const components: Component[] = [];
  for (let cell = 0, start = 0; cell < field.length; cell++) {
    if (labels[cell] !== 0 || field[cell] <= threshold) continue;
    labels[cell] = 1;
    queue[start] = cell;
    const end = propagateLabels(field, threshold, labels, queue, [start, start + 1]);
    const component = { cells: queue.subarray(start, end), column: 0, row: 0 };
    for (const member of component.cells) {
      component.column += (member % size) / (end - start);
      component.row += Math.floor(member / size) / (end - start);
    }
    components.push(component);
    start = end;
  }
  return components;
}
