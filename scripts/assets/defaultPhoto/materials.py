"""The default face's materials. Colours are linear RGB, and positions are in head space."""

import bpy

Socket = bpy.types.NodeSocket

SKIN_TINT = (0.56, 0.47, 0.41)
# Centre, radii and colour factor of each soft patch on the left half of the face, which is mirrored.
SKIN_PATCHES = {
    "cheek": ((0.42, -0.33), (0.3, 0.26), (1.0, 0.84, 0.84)),
    "eye_socket": ((0.29, 0.0), (0.27, 0.18), (0.8, 0.76, 0.78)),
    "lid_margin": ((0.33, 0.02), (0.2, 0.075), (0.5, 0.42, 0.42)),
    "forehead": ((0.0, 0.7), (0.9, 0.5), (0.88, 0.87, 0.84)),
    "chin": ((0.0, -0.85), (0.55, 0.45), (0.92, 0.92, 0.92)),
    "lips": ((0.0, -0.655), (0.36, 0.15), (0.8, 0.72, 0.82)),
}
SWEATER_COLOR = (0.02, 0.17, 0.18)


class NodeGraph:
    """Builds a material. An input is a constant or an output socket."""

    def __init__(self, name: str) -> None:
        self.material = bpy.data.materials.new(name)
        self.material.use_nodes = True
        self.material.cycles.sample_as_light = False
        self.position = self.add_node("NewGeometry", {})

    def add_node(self, node_type: str, inputs: dict, **properties: object) -> Socket:
        """Returns the first output of a new shader node."""
        node = self.material.node_tree.nodes.new(f"ShaderNode{node_type}")
        for name, value in properties.items():
            setattr(node, name, value)
        for name, value in inputs.items():
            if isinstance(value, Socket):
                self.material.node_tree.links.new(value, node.inputs[name])
            else:
                node.inputs[name].default_value = value
        return next(output for output in node.outputs if output.enabled)

    def map_range(self, value: Socket, source: tuple, target: tuple = (0, 1)) -> Socket:
        return self.add_node("MapRange", dict(enumerate((value, *source, *target))), interpolation_type="SMOOTHSTEP")

    def multiply_color(self, color: object, multiplier: tuple, factor: object = 1) -> Socket:
        return self.add_node("MixRGB", {0: factor, 1: color, 2: (*multiplier, 1)}, blend_type="MULTIPLY")

    def multiply_values(self, first: Socket, second: object) -> Socket:
        return self.add_node("Math", {0: first, 1: second}, operation="MULTIPLY")

    def create_noise(self, scales: tuple, source: tuple, target: tuple = (0, 1)) -> Socket:
        vector = self.add_node("VectorMath", {0: self.position, 1: scales}, operation="MULTIPLY")
        return self.map_range(self.add_node("TexNoise", {"Vector": vector, "Scale": 1}), source, target)

    def create_patch(self, center: tuple, radii: tuple, hardness: float = 0.2) -> Socket:
        """Returns 1 within `hardness` of an ellipse and of its mirror image, and 0 outside them."""
        vector = self.add_node("VectorMath", {0: self.position}, operation="ABSOLUTE")
        vector = self.add_node("VectorMath", {0: vector, 1: (1, 0, 0), 2: (-center[0], -center[1], 0)}, operation="MULTIPLY_ADD")
        vector = self.add_node("VectorMath", {0: self.position, 1: (0, 1, 0), 2: vector}, operation="MULTIPLY_ADD")
        vector = self.add_node("VectorMath", {0: vector, 1: (*radii, 1)}, operation="DIVIDE")
        return self.map_range(self.add_node("VectorMath", {0: vector}, operation="LENGTH"), (hardness, 1), (1, 0))

    def load_texture(self, path: str) -> Socket:
        return self.add_node("TexImage", {}, image=bpy.data.images.load(path), interpolation="Cubic")

    def set_surface(self, shader: Socket) -> bpy.types.Material:
        self.material.node_tree.links.new(shader, self.material.node_tree.nodes["Material Output"].inputs[0])
        return self.material


def create_skin_material(description: dict) -> bpy.types.Material:
    """The texture has about 80 texels across the face, so all finer detail is procedural."""
    graph = NodeGraph("skin")
    color = graph.multiply_color(graph.load_texture(description["texturePath"]), SKIN_TINT)
    for center, radii, multiplier in SKIN_PATCHES.values():
        color = graph.multiply_color(color, multiplier, graph.create_patch(center, radii))
    pores = graph.create_noise((105, 105, 105), (0.3, 0.75))
    freckles = graph.multiply_values(graph.create_noise((46, 46, 46), (0.56, 0.76)), graph.create_patch((0.15, -0.2), (0.6, 0.36)))
    lips = graph.create_patch((0, -0.66), (0.28, 0.115), 0.7)
    lip_lines = graph.multiply_values(graph.create_noise((75, 12, 12), (0.35, 0.7)), lips)
    color = graph.multiply_color(color, (0.9, 0.87, 0.85), pores)
    color = graph.multiply_color(color, (0.91, 0.85, 0.84), graph.create_noise((13, 13, 13), (0.3, 0.8)))
    color = graph.multiply_color(color, (0.62, 0.52, 0.45), freckles)
    color = graph.multiply_color(color, (0.86, 0.78, 0.78), lip_lines)
    height = graph.add_node("Math", {0: lip_lines, 1: 1.8, 2: pores}, operation="MULTIPLY_ADD")
    gloss = {
        "Base Color": (0, 0, 0, 1),
        # A faint red emission warms the shadows like subsurface scattering, without its noise.
        "Emission": graph.multiply_color(color, (0.08, 0.04, 0.03)),
        "Emission Strength": graph.create_patch((0, -0.6), (0.95, 1.25), 0.7),
        "Roughness": graph.map_range(graph.create_patch((0, -0.3), (0.65, 0.9)), (0, 1), (0.5, 0.39)),
        "Specular": 0.36,
        "Normal": graph.add_node("Bump", {"Height": height, "Strength": 0.4, "Distance": 0.002}, invert=True),
    }
    shaders = {0: graph.add_node("BsdfDiffuse", {"Color": color}), 1: graph.add_node("BsdfPrincipled", gloss)}
    return graph.set_surface(graph.add_node("AddShader", shaders))


def create_eye_material(description: dict) -> bpy.types.Material:
    graph = NodeGraph("eyes")
    color = graph.multiply_color(graph.load_texture(description["texturePath"]), (0.98, 0.9, 0.84))
    color = graph.multiply_color(color, (0.36, 0.2, 0.16), graph.create_patch((0.308, 0), (0.074, 0.074), 0.75))
    return graph.set_surface(graph.add_node("BsdfDiffuse", {"Color": color}))


def create_cornea_material(_: dict) -> bpy.types.Material:
    graph = NodeGraph("corneas")
    gloss = graph.add_node("BsdfPrincipled", {"Base Color": (0, 0, 0, 1), "Roughness": 0.06, "Specular": 0.6})
    return graph.set_surface(graph.add_node("AddShader", {0: gloss, 1: graph.add_node("BsdfTransparent", {})}))


def create_sweater_material(_: dict) -> bpy.types.Material:
    graph = NodeGraph("sweater")
    ribs = graph.add_node("TexWave", {"Vector": graph.add_node("UVMap", {}), "Scale": 0.63})
    yarn = graph.create_noise((110, 150, 110), (0.3, 0.7))
    color = graph.multiply_color(graph.multiply_color((*SWEATER_COLOR, 1), (0.6, 0.62, 0.62), yarn), (0.85, 0.85, 0.85), ribs)
    normal = graph.add_node("Bump", {"Height": ribs, "Strength": 0.4, "Distance": 0.006}, invert=True)
    return graph.set_surface(graph.add_node("BsdfPrincipled", {"Base Color": color, "Roughness": 1, "Specular": 0.1, "Sheen": 0.4, "Normal": normal}))


def create_hair_material(melanin: float, roughness: float) -> bpy.types.Material:
    graph = NodeGraph("hair")
    inputs = {
        "Melanin": graph.create_noise((7, 7, 7), (0.3, 0.7), (melanin - 0.07, melanin + 0.05)),
        "Melanin Redness": 0.6,
        "Roughness": roughness,
        "Radial Roughness": 0.5,
        "Random Color": 0.15,
    }
    return graph.set_surface(graph.add_node("BsdfHairPrincipled", inputs, parametrization="MELANIN"))


MESH_MATERIALS = {
    "skin": create_skin_material,
    "eyes": create_eye_material,
    "corneas": create_cornea_material,
    "sweater": create_sweater_material,
}
