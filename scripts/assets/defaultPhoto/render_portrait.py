"""Renders a portrait with Cycles. Usage: blender -b -P render_portrait.py -- scene.json out.png"""

import json
import os
import sys

import bpy
from mathutils import Vector

sys.dont_write_bytecode = True
sys.path.append(os.path.dirname(__file__))
from hair_strands import create_strands

# Linear RGB multiplier, roughness and specular level of each mesh.
SURFACES = {
    "skin": ((0.76, 0.74, 0.70), 0.46, 0.26),
    "eyes": ((1.05, 1.0, 0.96), 0.5, 0.0),
    "corneas": ((0, 0, 0), 0.04, 0.5),
    "brows": ((0.55, 0.42, 0.34), 0.9, 0.0),
    "lashes": ((0.4, 0.3, 0.25), 0.9, 0.0),
    "hair": ((0.17, 0.08, 0.042), 0.3, 0.4),
}

# Offset from the eyes, side length and power of each area light.
LIGHTS = [((-1.5, 5.6, 10), 5, 1300), ((7, 1, 8), 8, 200)]


def add_node(material: bpy.types.Material, node_type: str, inputs: dict, **properties: object) -> bpy.types.Node:
    """Adds a shader node. Each value of `inputs` is a constant or an output socket."""
    node = material.node_tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in properties.items():
        setattr(node, name, value)
    for name, value in inputs.items():
        if isinstance(value, bpy.types.NodeSocket):
            material.node_tree.links.new(value, node.inputs[name])
        else:
            node.inputs[name].default_value = value
    return node


def create_material(name: str, texture_path: str) -> bpy.types.Material:
    material = bpy.data.materials.new(name)
    material.use_nodes = True
    tint, roughness, specular = SURFACES[name]
    position = add_node(material, "NewGeometry", {}).outputs["Position"]

    def multiply_color(color: bpy.types.NodeSocket, multiplier: tuple, factor: object) -> bpy.types.NodeSocket:
        return add_node(material, "MixRGB", {0: factor, 1: color, 2: (*multiplier, 1)}, blend_type="MULTIPLY").outputs[0]

    def create_noise(scale: float, low: float, high: float) -> bpy.types.NodeSocket:
        noise = add_node(material, "TexNoise", {"Vector": position, "Scale": scale})
        return add_node(material, "MapRange", {0: noise.outputs[0], 1: low, 2: high}).outputs[0]

    texture = add_node(material, "TexImage", {}, image=bpy.data.images.load(texture_path), interpolation="Cubic" if name == "skin" else "Linear")
    color = multiply_color(texture.outputs["Color"], tint, 1)
    inputs = {"Roughness": roughness, "Specular": specular}
    if name == "skin":
        # The texture has about 80 texels across the face, so pores and freckles are procedural.
        pores = create_noise(130, 0.3, 0.75)
        color = multiply_color(color, (0.90, 0.86, 0.84), pores)
        color = multiply_color(color, (0.80, 0.68, 0.58), create_noise(42, 0.63, 0.80))
        inputs["Normal"] = add_node(material, "Bump", {"Height": pores, "Strength": 0.3, "Distance": 0.002}).outputs[0]
        # A faint red emission warms the shadows like subsurface scattering, without its noise.
        inputs["Emission"] = multiply_color(color, (0.10, 0.045, 0.03), 1)
    elif name == "hair":
        strand_value = add_node(material, "NewGeometry", {}).outputs["Random Per Island"]
        color = multiply_color((*tint, 1), (0.25, 0.24, 0.26), strand_value)
    elif name in ("brows", "lashes"):
        inputs["Alpha"] = texture.outputs["Alpha"]
    shader = add_node(material, "BsdfPrincipled", {"Base Color": color, **inputs})
    if name == "corneas":
        transparency = add_node(material, "BsdfTransparent", {})
        shader = add_node(material, "AddShader", {0: shader.outputs[0], 1: transparency.outputs[0]})
    material.node_tree.links.new(shader.outputs[0], material.node_tree.nodes["Material Output"].inputs[0])
    return material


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


def add_part(name: str, description: dict, eye_y: float) -> None:
    geometry = create_mesh(name, description)
    if name == "hair":
        image = bpy.data.images.load(description["texturePath"])
        geometry = create_strands(geometry, image, bpy.data.objects["skin"], eye_y)
        add_object(geometry, Vector())
    else:
        add_object(geometry, Vector()).modifiers.new("subdivision", "SUBSURF").levels = 2
    geometry.materials.append(create_material(name, description["texturePath"]))


def render_portrait(scene_path: str, output_path: str) -> None:
    with open(scene_path, encoding="utf8") as scene_file:
        description = json.load(scene_file)
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = bpy.context.scene
    for name, mesh_description in description["meshes"].items():
        add_part(name, mesh_description, description["frame"]["eyeY"])

    center = Vector((0, description["frame"]["centerY"], 1))
    for offset, size, power in LIGHTS:
        light = bpy.data.lights.new("light", "AREA")
        light.shape, light.size, light.energy = "DISK", size, power
        add_object(light, center + Vector(offset)).rotation_euler = Vector(offset).to_track_quat("Z", "Y").to_euler()
    scene.world = bpy.data.worlds.new("world")
    scene.world.color = (0.36, 0.36, 0.38)

    camera = bpy.data.cameras.new("camera")
    camera.type, camera.ortho_scale = "ORTHO", description["frame"]["size"]
    scene.camera = add_object(camera, center + Vector((0, 0, 20)))
    scene.view_settings.view_transform = "Standard"
    scene.render.engine = "CYCLES"
    scene.cycles.samples, scene.cycles.use_denoising = 48, False
    scene.cycles.transparent_max_bounces, scene.cycles.filter_width = 32, 1.2
    scene.render.resolution_x = scene.render.resolution_y = description["resolution"]
    scene.render.film_transparent, scene.render.filepath = True, output_path
    bpy.ops.render.render(write_still=True)


render_portrait(*sys.argv[-2:])
