const CLUSTERING = { sampleCount: 2500, iterationCount: 5, chromaGain: 2.2 };

function findNearestCenter(centers: Float32Array, features: Float32Array, cell: number): number {
  let [nearest, minDistance] = [0, Infinity];
  for (let offset = 0; offset < centers.length; offset += 3) {
    const distance =
      (centers[offset] - features[3 * cell]) ** 2 +
      (centers[offset + 1] - features[3 * cell + 1]) ** 2 +
      (centers[offset + 2] - features[3 * cell + 2]) ** 2;
    if (distance >= minDistance) continue;
    nearest = offset / 3;
    minDistance = distance;
  }
  return nearest;
}

/** Labels each of `cells` with one of `clusterCount` colours of the RGB `channels`, by k-means. */
export function clusterColors(
  [red, green, blue]: Float32Array[],
  cells: number[],
  clusterCount: number,
): Uint8Array {
  const features = new Float32Array(3 * red.length);
  for (const cell of cells) {
    const lightness = (red[cell] + green[cell] + blue[cell]) / 3;
    // Dividing by the lightness keeps the hue of fur the same in light and in shade.
    const gain = (CLUSTERING.chromaGain * 0.8) / (lightness + 0.3);
    features[3 * cell] = Math.sqrt(lightness + 0.02) * 1.3;
    features[3 * cell + 1] = gain * (red[cell] - green[cell]);
    features[3 * cell + 2] = (gain * (green[cell] - blue[cell])) / 1.5;
  }
  const stride = Math.ceil(cells.length / CLUSTERING.sampleCount);
  const samples = cells.filter((_, index) => index % stride === 0);
  let centers = Float32Array.from({ length: 3 * clusterCount }, (_, offset) => {
    const position = (Math.floor(offset / 3) * 0.618034) % 1;
    return features[3 * samples[Math.floor(position * samples.length)] + (offset % 3)];
  });
  for (let iteration = 0; iteration < CLUSTERING.iterationCount; iteration++) {
    const [sums, counts] = [centers.slice(), new Uint16Array(clusterCount).fill(1)];
    for (const cell of samples) {
      const label = findNearestCenter(centers, features, cell);
      counts[label]++;
      for (let axis = 0; axis < 3; axis++) sums[3 * label + axis] += features[3 * cell + axis];
    }
    centers = sums.map((sum, offset) => sum / counts[Math.floor(offset / 3)]);
  }
  const labels = new Uint8Array(red.length);
  for (const cell of cells) labels[cell] = findNearestCenter(centers, features, cell);
  return labels;
}
