import { lerp } from '../../../src/core/math';

/** A diagonal Gaussian with one weight per mixture that shares it. */
export interface Gaussian {
  weights: number[];
  means: number[];
  variances: number[];
}

function sumWeights({ weights }: Gaussian): number {
  return weights.reduce((sum, weight) => sum + weight);
}

export function computeLogDeterminant({ variances }: Gaussian): number {
  return Math.log(variances.reduce((product, variance) => product * variance));
}

/** Returns the variance along `axis` of a mixture in which `right` has the share `ratio`. */
function mergeVariances(left: Gaussian, right: Gaussian, ratio: number, axis: number): number {
  const distance = left.means[axis] - right.means[axis];
  return (
    (1 - ratio) * (left.variances[axis] + ratio * distance * distance) +
    ratio * right.variances[axis]
  );
}

function mergeGaussians(left: Gaussian, right: Gaussian): Gaussian {
  const ratio = sumWeights(right) / (sumWeights(left) + sumWeights(right));
  return {
    weights: left.weights.map((weight, index) => weight + right.weights[index]),
    means: left.means.map((mean, axis) => lerp(mean, right.means[axis], ratio)),
    variances: left.variances.map((_, axis) => mergeVariances(left, right, ratio, axis)),
  };
}

interface Cluster {
  gaussian: Gaussian;
  weight: number;
  entropy: number;
  /** The cost of a merge with each earlier cluster. */
  costs: number[];
}

/** Merges the pair that loses the least likelihood until `targetCount` Gaussians remain. */
export function reduceMixture(gaussians: readonly Gaussian[], targetCount: number): Gaussian[] {
  const clusters: (Cluster | null)[] = [];
  const addCluster = (gaussian: Gaussian): void => {
    const weight = sumWeights(gaussian);
    const entropy = weight * computeLogDeterminant(gaussian);
    const costs = clusters.map((other) => {
      if (!other) return Infinity;
      const totalWeight = weight + other.weight;
      let determinant = 1;
      for (let axis = 0; axis < gaussian.means.length; axis++) {
        determinant *= mergeVariances(other.gaussian, gaussian, weight / totalWeight, axis);
      }
      return totalWeight * Math.log(determinant) - entropy - other.entropy;
    });
    clusters.push({ gaussian, weight, entropy, costs });
  };
  gaussians.forEach(addCluster);

  for (let count = gaussians.length; count > targetCount; count--) {
    let minCost = Infinity;
    let bestIndices: number[] = [];
    clusters.forEach((cluster, index) => {
      for (let otherIndex = 0; cluster && otherIndex < index; otherIndex++) {
        if (cluster.costs[otherIndex] >= minCost || !clusters[otherIndex]) continue;
        minCost = cluster.costs[otherIndex];
        bestIndices = [index, otherIndex];
      }
    });
    const [left, right] = bestIndices.flatMap((index) => clusters.splice(index, 1, null)[0] ?? []);
    addCluster(mergeGaussians(left.gaussian, right.gaussian));
  }
  return clusters.flatMap((cluster) => cluster?.gaussian ?? []);
}
