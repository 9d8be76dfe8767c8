/** The product of the two step sizes must not exceed 1/8. */
const STEPS = { primal: 0.2, dual: 0.6 };

export interface CutProblem {
  /** The cost of a boundary through each cell of a square grid. */
  boundaryCosts: Float32Array;
  /** The cells to label. None is on the grid's border. */
  cells: Int32Array;
}

/**
 * Returns a solver that moves `labels`, in [0, 1], towards the region with the greatest sum of
 * `gains` less the cost of its boundary. It is Chambolle and Pock's method for total variation, and
 * each call continues from the last.
 */
export function createCutSolver(
  { boundaryCosts, cells }: CutProblem,
  labels: Float32Array,
): (gains: Float32Array, iterationCount: number) => void {
  const size = Math.sqrt(labels.length) | 0;
  const [flowsX, flowsY] = [0, 1].map(() => new Float32Array(labels.length));
  const extrapolated = labels.slice();
  return (gains, iterationCount) => {
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      for (let index = 0; index < cells.length; index++) {
        const cell = cells[index];
        const x = flowsX[cell] + STEPS.dual * (extrapolated[cell + 1] - extrapolated[cell]);
        const y = flowsY[cell] + STEPS.dual * (extrapolated[cell + size] - extrapolated[cell]);
        const cost = boundaryCosts[cell];
        const scale = x * x + y * y > cost * cost ? cost / Math.sqrt(x * x + y * y) : 1;
        flowsX[cell] = x * scale;
        flowsY[cell] = y * scale;
      }
      for (let index = 0; index < cells.length; index++) {
        const cell = cells[index];
        const divergence = flowsX[cell] - flowsX[cell - 1] + flowsY[cell] - flowsY[cell - size];
        const value = labels[cell] + STEPS.primal * (divergence + gains[cell]);
        const label = value < 0 ? 0 : value > 1 ? 1 : value;
        extrapolated[cell] = 2 * label - labels[cell];
        labels[cell] = label;
      }
    }
  };
}
