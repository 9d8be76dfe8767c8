"""Grows the default face's curls, brows and lashes as strands. Lengths are in head space units."""

import math
import random

from mathutils import Vector, noise
from mathutils.bvhtree import BVHTree

Strand = list[Vector]

LOCK_COUNT = 860
STRANDS_PER_LOCK = 36
SEGMENT_COUNT = 30
HAIRLINE_STRAND_COUNT = 5000
BROW_STRAND_COUNT = 700
SKULL_CENTER = Vector((0, 0.15, 0.1))
# The height of the hairline by azimuth in degrees.
HAIRLINE = [(0, 0.72), (25, 0.69), (45, 0.5), (58, 0.22), (70, 0.0), (80, -0.05), (90, 0.06), (105, 0.02), (125, -0.1)]
# The height and the half-thickness of a brow by X.
BROW_HEIGHTS = [(0.12, 0.165), (0.25, 0.205), (0.42, 0.23), (0.5, 0.205), (0.58, 0.145)]
BROW_HALF_WIDTHS = [(0.12, 0.034), (0.25, 0.034), (0.42, 0.026), (0.58, 0.007)]


def evaluate_curve(knots: list[tuple[float, float]], x: float) -> float:
    for (start_x, start_y), (end_x, end_y) in zip(knots, knots[1:]):
        if x <= end_x:
            return start_y + (end_y - start_y) * max(0, x - start_x) / (end_x - start_x)
    return knots[-1][1]


def sample_scalp(skin: BVHTree, min_height: float, max_height: float) -> tuple[Vector, Vector]:
    """Returns a point and its direction from the skull's centre, between two heights over the hairline."""
    while True:
        direction = noise.random_unit_vector()
        point = skin.ray_cast(SKULL_CENTER, direction)[0]
        # The camera does not see the back of the head.
        if point is None or direction.z < -0.6:
            continue
        azimuth = math.degrees(math.atan2(abs(point.x), point.z))
        if min_height < point.y - evaluate_curve(HAIRLINE, azimuth) < max_height:
            return point, direction


def grow_lock(root: Vector, normal: Vector) -> list[Strand]:
    """Returns a ringlet: strands that coil about one axis, which rises from the scalp and droops."""
    length = (0.3 - 0.04 * max(0, root.y) + 0.1 * max(0, normal.z)) * random.uniform(0.7, 1.2)
    radius, turn_count = random.uniform(0.028, 0.052), length * random.uniform(6, 8.5) * random.choice((-1, 1))
    phase = random.uniform(0, math.tau)
    direction = normal + noise.random_unit_vector() * 0.45 + Vector((0.25 * normal.x, 0.3 * max(0, normal.z) * normal.y, -0.3))
    position, side, path = root.copy(), direction.orthogonal(), []
    for index in range(SEGMENT_COUNT + 1):
        progress = index / SEGMENT_COUNT
        direction = (direction + Vector((0, -0.05 * progress, 0))).normalized()
        side = (side - direction * side.dot(direction)).normalized()
        angle = phase + math.tau * turn_count * progress
        coil = side * math.cos(angle) + direction.cross(side) * math.sin(angle)
        path.append((progress, position + coil * radius * min(1, 4 * progress)))
        position = position + direction * length / SEGMENT_COUNT
    strands = []
    for _ in range(STRANDS_PER_LOCK):
        root_offset = noise.random_unit_vector() * random.uniform(0, 0.055)
        offset = noise.random_unit_vector() * random.uniform(0.003, 0.017)
        frizz = noise.random_unit_vector() * (0.11 if random.random() < 0.07 else 0.012)
        end = random.randint(SEGMENT_COUNT - 6, SEGMENT_COUNT + 1)
        strands.append([point + offset + root_offset * (1 - progress) ** 3 + frizz * progress**2 for progress, point in path[:end]])
    return strands


def grow_flat_strand(skin: BVHTree, root: Vector, direction: Vector, bend: Vector, lift: float) -> Strand:
    """Returns a short strand that follows the skin from `root`."""
    points = []
    for progress in (0, 0.25, 0.5, 0.75, 1):
        position, normal, _, _ = skin.find_nearest(root + direction * progress + bend * progress**2)
        points.append(position + normal * lift * math.sqrt(progress))
    return points


def grow_curls(skin: BVHTree) -> list[Strand]:
    return [strand for _ in range(LOCK_COUNT) for strand in grow_lock(*sample_scalp(skin, 0.02, 9))]


def grow_hairline(skin: BVHTree) -> list[Strand]:
    """Returns the fine hairs that soften the edge of the curls."""
    strands = []
    for _ in range(HAIRLINE_STRAND_COUNT):
        root, normal = sample_scalp(skin, 0.02 - random.expovariate(45), 0.1)
        direction = Vector((0.6 * normal.x, normal.y, -0.6)) * 0.07 + noise.noise_vector(root * 9) * 0.06
        strands.append(grow_flat_strand(skin, root, direction, noise.random_unit_vector() * 0.04, random.uniform(0.005, 0.03)))
    return strands


def grow_brow(skin: BVHTree, side: int) -> list[Strand]:
    strands = []
    for _ in range(BROW_STRAND_COUNT):
        x = random.triangular(0.085, 0.59, 0.24)
        offset = random.gauss(0, 0.65)
        y = evaluate_curve(BROW_HEIGHTS, x) + offset * evaluate_curve(BROW_HALF_WIDTHS, x) + 0.003 * side - 0.02
        root = skin.ray_cast(Vector((side * x, y, 3)), Vector((0, 0, -1)))[0]
        # Hairs stand upright at the nose, and converge on the brow's middle towards its tail.
        angle = evaluate_curve([(0.1, 1.4), (0.2, 0.6), (0.4, 0.05), (0.55, -0.55)], x) - 0.35 * offset + random.gauss(0, 0.13)
        direction = Vector((side * math.cos(angle), math.sin(angle), 0)) * random.uniform(0.025, 0.055)
        strands.append(grow_flat_strand(skin, root, direction, Vector((side * 0.01, -0.005, 0)), 0.007))
    return strands


def grow_lashes(skin: BVHTree, eyes: BVHTree, side: int, vertical: int) -> list[Strand]:
    """Returns the lashes of the upper (`vertical` 1) or lower (-1) lid, from where it meets the eyeball."""
    strands = []
    forward = Vector((0, 0, -1))
    for _ in range(190 if vertical > 0 else 50):
        x = random.triangular(0.19, 0.47, 0.39)
        for step in range(60):
            origin = Vector((side * x, vertical * 0.002 * step, 3))
            skin_distance, eye_distance = (tree.ray_cast(origin, forward)[3] or 9 for tree in (skin, eyes))
            if skin_distance < eye_distance:
                break
        root = skin.ray_cast(origin + Vector((0, vertical * random.uniform(0.003, 0.009), 0)), forward)[0]
        length = (0.075 if vertical > 0 else 0.035) * random.uniform(0.6, 1) * min(1, (x - 0.12) / 0.22)
        fan = side * (x - 0.28) * 4 + 0.4 * noise.noise(root * 60)
        strands.append([root + Vector((fan * t, vertical * (0.65 * t * t - 0.1 * t), t - 0.2 * t * t)) * length for t in (0, 0.3, 0.6, 1)])
    return strands
