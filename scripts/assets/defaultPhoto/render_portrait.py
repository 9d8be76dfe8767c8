"""Renders a portrait with Cycles. Usage: blender -b -P render_portrait.py -- scene.json out.png"""

import json
import os
import random
import sys

import bpy
from mathutils import Vector, noise
from mathutils.bvhtree import BVHTree

sys.dont_write_bytecode = True
sys.path.append(os.path.dirname(__file__))
from hair_strands import Strand, grow_brow, grow_curls, grow_hairline, grow_lashes
from materials import MESH_MATERIALS, create_hair_material

# Offset from the face, diameter, power and colour of the key, the fill and the hair light.
LIGHTS = [
    ((-4.2, 5.6, 9), 5.5, 1800, (1, 0.97, 0.93)),
    ((6, -2, 8), 8, 300, (0.92, 0.96, 1)),
    ((5, 7, -6), 6, 800, (1, 0.96, 0.9)),
]


def add_object(data: bpy.types.ID, location: Vector) -> bpy.types.Object:
    scene_object = bpy.data.objects.new(data.name, data)
    scene_object.location = location
    bpy.context.collection.objects.link(scene_object)
    return scene_object


def create_mesh(name: str, description: dict) -> bpy.types.Mesh:
    positions, uvs, polygons = (description[key] for key in ("positions", "uvs", "polygons"))
    mesh = bpy.data.meshes.new(name)
    vertices = [positions[index : index + 3] for index in range(0, len(positions), 3)]
    mesh.from_pydata(vertices, [], [polygon["vertexIndices"] for polygon in polygons])
    uv_indices = (index for polygon in polygons for index in polygon["uvIndices"])
    for loop, index in zip(mesh.uv_layers.new().data, uv_indices):
        loop.uv = (uvs[2 * index], 1 - uvs[2 * index + 1])
    mesh.polygons.foreach_set("use_smooth", [True] * len(polygons))
    return mesh


def add_strands(strands: list[Strand], radius: float, material: bpy.types.Material) -> None:
    curve = bpy.data.curves.new("strands", "CURVE")
    curve.dimensions = "3D"
    for strand in strands:
        points = curve.splines.new("POLY").points
        points.add(len(strand) - 1)
        points.foreach_set("co", [value for point in strand for value in (*point, 1)])
        points.foreach_set("radius", [radius * (1 - 0.8 * (index / (len(strand) - 1)) ** 3) for index in range(len(strand))])
    bpy.ops.object.select_all(action="DESELECT")
    bpy.context.view_layer.objects.active = add_object(curve, Vector())
    bpy.context.object.select_set(True)
    # Cycles shades only this type of curve as hair.
    bpy.ops.object.convert(target="CURVES")
    bpy.context.object.data.materials.append(material)


def add_hair() -> None:
    random.seed(1)
    noise.seed_set(1)
    skin, eyes = (BVHTree.FromObject(bpy.data.objects[name], bpy.context.evaluated_depsgraph_get()) for name in ("skin", "corneas"))
    glossy, matte = create_hair_material(0.84, 0.3), create_hair_material(0.93, 0.6)
    add_strands(grow_curls(skin), 0.0011, glossy)
    add_strands(grow_hairline(skin), 0.0005, matte)
    for side in (-1, 1):
        add_strands(grow_brow(skin, side), 0.00042, matte)
        add_strands(grow_lashes(skin, eyes, side, 1), 0.001, matte)
        add_strands(grow_lashes(skin, eyes, side, -1), 0.0006, matte)


def render_portrait(scene_path: str, output_path: str) -> None:
    with open(scene_path, encoding="utf8") as scene_file:
        description = json.load(scene_file)
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = bpy.context.scene
    for name, mesh_description in description["meshes"].items():
        mesh = create_mesh(name, mesh_description)
        mesh.materials.append(MESH_MATERIALS[name](mesh_description))
        add_object(mesh, Vector()).modifiers.new("subdivision", "SUBSURF").levels = 2
    add_hair()

    center = Vector((0, description["frame"]["centerY"], 1))
    for offset, size, power, color in LIGHTS:
        light = bpy.data.lights.new("light", "AREA")
        light.shape, light.size, light.energy, light.color = "DISK", size, power, color
        add_object(light, center + Vector(offset)).rotation_euler = Vector(offset).to_track_quat("Z", "Y").to_euler()
    scene.world = bpy.data.worlds.new("world")
    scene.world.color = (0.25, 0.25, 0.27)

    camera = bpy.data.cameras.new("camera")
    camera.type, camera.ortho_scale = "ORTHO", description["frame"]["size"]
    scene.camera = add_object(camera, center + Vector((0, 0, 20)))
    scene.view_settings.view_transform, scene.view_settings.look = "Filmic", "High Contrast"
    scene.render.engine = "CYCLES"
    scene.cycles.samples, scene.cycles.use_denoising = description["sampleCount"], False
    scene.cycles.max_bounces, scene.cycles.filter_width, scene.cycles.sample_clamp_indirect = 4, 1.6, 1.5
    scene.cycles.sample_clamp_direct, scene.cycles.adaptive_threshold = 12, 0.015
    scene.render.resolution_x = scene.render.resolution_y = description["resolution"]
    scene.render.film_transparent, scene.render.filepath = True, output_path
    bpy.ops.render.render(write_still=True)


render_portrait(*sys.argv[-2:])
