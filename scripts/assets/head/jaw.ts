import { Vector3 } from 'three';
import { createVertex, type Vertex } from './surface';

/** The rigid motion that MakeHuman's `mouth-open` unit gives the lower teeth. */
const JAW_PIVOT = new Vector3(0, -0.474, 0.231);
const JAW_ANGLE = 0.407;

/** `jawOpen` is `mouth-open` scaled per axis. A real jaw also slides forwards as it opens. */
export const JAW_OPEN_SCALE = new Vector3(0.55, 0.6, 0.36);

/** Travel of the lower jaw at weight 1 of `jawForward` and of `jawLeft` or `jawRight`. */
const JAW_SLIDE = { forward: 0.06, sideways: 0.07 };

/** Writes the targets that translate the jaw. `weight` is the share of its motion that `vertex` takes. */
export function setJawSlide({ deltas }: Vertex, weight: number): void {
  deltas.jawForward.z = weight * JAW_SLIDE.forward;
  deltas.jawLeft.x = weight * JAW_SLIDE.sideways;
  deltas.jawRight.x = -weight * JAW_SLIDE.sideways;
}

/** Returns a vertex that moves rigidly with the lower jaw. */
export function createJawVertex(position: Vector3): Vertex {
  const vertex = createVertex(position);
  vertex.deltas.jawOpen = position
    .clone()
    .sub(JAW_PIVOT)
    .applyAxisAngle(new Vector3(1, 0, 0), JAW_ANGLE)
    .add(JAW_PIVOT)
    .sub(position)
    .multiply(JAW_OPEN_SCALE);
  setJawSlide(vertex, 1);
  return vertex;
}
