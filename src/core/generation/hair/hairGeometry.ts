import type { Point3 } from '../shape/controls';

/** One vertex of `OwnHairMesh`, which describes the weights. */
export interface HairVertex {
  position: Point3;
  /** The point whose part of the quilt the vertex shows. */
  quiltPoint: Point3;
  normal: Point3;
  /** Above the skin. */
  height: number;
  photoFacing: number;
  coverage: number;
  matteWeight: number;
  edgeSoftness: number;
  shade: number;
  hairWeight: number;
  /** The cosine at which the photo sees the mirror image; 0 unless that is the better view. */
  mirrorFacing: number;
  layer: 'volume' | 'brim' | 'mirror' | 'card';
}

export interface HairGeometry {
  vertices: HairVertex[];
  indices: number[];
}
