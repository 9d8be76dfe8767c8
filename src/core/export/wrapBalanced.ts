const SEARCH_STEP_COUNT = 6;

type MeasureLine<Item> = (line: Item[]) => number;

function wrapGreedily<Item>(
  items: readonly Item[],
  measureLine: MeasureLine<Item>,
  maxWidth: number,
): Item[][] {
  const lines: Item[][] = [];
  for (const item of items) {
    const line = lines[lines.length - 1];
    if (line && measureLine([...line, item]) <= maxWidth) line.push(item);
    else lines.push([item]);
  }
  return lines;
}

/** Divides `items` into the fewest lines of at most `maxWidth`, with widths as equal as possible. */
export function wrapBalanced<Item>(
  items: readonly Item[],
  measureLine: MeasureLine<Item>,
  maxWidth: number,
): Item[][] {
  let lines = wrapGreedily(items, measureLine, maxWidth);
  let width = maxWidth;
  for (let step = 1; step <= SEARCH_STEP_COUNT && lines.length > 1; step++) {
    const candidateWidth = width - maxWidth / 2 ** step;
    const candidate = wrapGreedily(items, measureLine, candidateWidth);
    if (candidate.length === lines.length) [lines, width] = [candidate, candidateWidth];
  }
  return lines;
}
