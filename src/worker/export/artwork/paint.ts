type Context = CanvasRenderingContext2D;
type Fill = string | CanvasGradient;

function addColorStops(gradient: CanvasGradient, colors: readonly string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function createVerticalGradient(
  context: Context,
  top: number,
  bottom: number,
  colors: readonly string[],
): CanvasGradient {
  return addColorStops(context.createLinearGradient(0, top, 0, bottom), colors);
}

export function createRadialGradient(
  context: Context,
  [x, y, radius]: readonly number[],
  colors: readonly string[],
): CanvasGradient {
  return addColorStops(context.createRadialGradient(x, y, 0, x, y, radius), colors);
}

/** `angle` is in radians. */
export function fillEllipse(
  context: Context,
  [x, y, radiusX, radiusY = radiusX, angle = 0]: readonly number[],
  fill: Fill,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, angle, 0, 2 * Math.PI);
  context.fill();
}

/** `path` is SVG path data. */
export function fillPath(context: Context, path: string, fill: Fill): void {
  context.fillStyle = fill;
  context.fill(new Path2D(path));
}

export function strokePath(
  context: Context,
  path: string,
  lineWidth: number,
  strokeStyle: Fill,
): void {
  Object.assign(context, { lineWidth, strokeStyle, lineCap: 'round', lineJoin: 'round' });
  context.stroke(new Path2D(path));
}

/** Calls `draw` `count` times, with `context` rotated by equal steps through a full turn. */
export function drawRotatedCopies(
  context: Context,
  count: number,
  draw: (index: number) => void,
): void {
  for (let index = 0; index < count; index++) {
    draw(index);
    context.rotate((2 * Math.PI) / count);
  }
}

/** Replaces the colour of every pixel with `color`, and keeps its alpha. */
export function fillSilhouette(context: Context, color: string): void {
  context.save();
  context.resetTransform();
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = color;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.restore();
}
