"""Grows the default face's hair as individual strands."""

import random

import bpy
from mathutils import Vector, noise
from mathutils.bvhtree import BVHTree

STRAND_COUNT = 60000
SEGMENT_COUNT = 9
STRAND_RADIUS = 0.0009
PARTING_X = 0.36
# Below the eyes, a point further than this from the plane of symmetry is on an ear.
EAR_X = 0.71


def sample_roots(cap: bpy.types.Mesh, image: bpy.types.Image) -> list[Vector]:
    """Returns random points on `cap`, with a density proportional to the alpha of `image`."""
    cap.calc_loop_triangles()
    triangles = list(cap.loop_triangles)
    alphas, size = image.pixels[:][3::4], image.size[0]
    roots = []
    for triangle in random.choices(triangles, [item.area for item in triangles], k=2 * STRAND_COUNT):
        low, high = sorted((random.random(), random.random()))
        corners = list(zip((low, high - low, 1 - high), triangle.vertices, triangle.loops))
        u, v = sum((weight * cap.uv_layers[0].data[loop].uv for weight, _, loop in corners), Vector((0, 0)))
        if random.random() < alphas[int(v % 1 * size) * size + int(u % 1 * size)] ** 2:
            roots.append(sum((weight * cap.vertices[index].co for weight, index, _ in corners), Vector()))
    return roots[:STRAND_COUNT]


def grow_strand(root: Vector, scalp: BVHTree, eye_y: float) -> list[Vector]:
    """Returns a strand combed away from the parting: long and raised on top, short at the sides."""
    position, normal, _, _ = scalp.find_nearest(root)
    height = min(1, max(0, (position.y - eye_y - 0.1) / 0.8))
    side = 1 if position.x > PARTING_X + random.gauss(0, 0.025) else -1
    # Strands with the same nearest Voronoi point form one lock.
    lock_center = noise.voronoi(position * 11)[1][0]
    lock_noise = noise.cell_vector(lock_center * 9) - Vector((0.5, 0.5, 0.5))
    convergence = (lock_center / 11 - position) * 0.85 * height
    length = (0.07 + 0.14 * height + 0.42 * height**3) * random.uniform(0.7, 1.1)
    lift = (0.018 + 0.125 * height**2) * (1 + 0.9 * lock_noise.x) * random.uniform(0.75, 1.05)
    jitter = noise.random_unit_vector() * random.expovariate(90) * height
    points = []
    for index in range(SEGMENT_COUNT + 1):
        progress = index / SEGMENT_COUNT
        elevation = lift * (1 - (1 - progress) ** 5) * (1 - 0.6 * progress**2)
        points.append(position + normal * elevation + (convergence + jitter) * progress)
        direction = Vector((side * 0.95 * height, 0.55 * normal.z - 0.45, -0.55)) + lock_noise * 0.3
        tangent = (direction - normal * direction.dot(normal)).normalized()
        position, normal, _, _ = scalp.find_nearest(position + tangent * length * (0.4 + 1.2 * progress) / SEGMENT_COUNT)
    return points


def create_strands(cap: bpy.types.Mesh, image: bpy.types.Image, skin: bpy.types.Object, eye_y: float) -> bpy.types.Curve:
    random.seed(1)
    noise.seed_set(1)
    scalp = BVHTree.FromObject(skin, bpy.context.evaluated_depsgraph_get())
    curve = bpy.data.curves.new("strands", "CURVE")
    curve.dimensions, curve.bevel_depth, curve.bevel_resolution = "3D", STRAND_RADIUS, 0
    for root in sample_roots(cap, image):
        points = grow_strand(root, scalp, eye_y)
        if any(abs(point.x) > EAR_X and point.y < eye_y + 0.03 for point in points):
            continue
        spline = curve.splines.new("POLY")
        spline.points.add(SEGMENT_COUNT)
        for index, point in enumerate(points):
            spline.points[index].co = (*point, 1)
            spline.points[index].radius = 1 - 0.7 * (index / SEGMENT_COUNT) ** 3
    return curve
