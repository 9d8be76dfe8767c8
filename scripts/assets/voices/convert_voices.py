"""Writes assets/voices/ from the Piper voices. Requires the packages in requirements.txt."""

import json
import tempfile
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
from huggingface_hub import hf_hub_download
from onnx import TensorProto, helper, numpy_helper

OUTPUT_DIRECTORY = Path(__file__).parents[3] / "assets" / "voices"
PIPER_NAMES = {"female": "ljspeech", "male": "john"}
# The rounded output of the duration predictor, and the input of the vocoder.
TENSOR_NAMES = {"/Ceil_output_0": "durations", "/Mul_7_output_0": "latents"}
MIN_COMPRESSED_ELEMENT_COUNT = 4096


def download_voice_file(piper_name: str, extension: str) -> str:
    file_path = f"en/en_US/{piper_name}/medium/en_US-{piper_name}-medium.{extension}"
    return hf_hub_download("rhasspy/piper-voices", file_path)


def expose_tensors(model: onnx.ModelProto) -> None:
    for node in model.graph.node:
        node.input[:] = [TENSOR_NAMES.get(name, name) for name in node.input]
        node.output[:] = [TENSOR_NAMES.get(name, name) for name in node.output]
    model.graph.value_info.extend(
        helper.make_tensor_value_info(name, TensorProto.FLOAT, [None] * 3)
        for name in TENSOR_NAMES.values()
    )


def fold_constants(model: onnx.ModelProto) -> onnx.ModelProto:
    """Applies the platform-independent optimisations, which shortens loading on a phone."""
    with tempfile.NamedTemporaryFile(suffix=".onnx") as output_file:
        options = onnxruntime.SessionOptions()
        options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
        options.optimized_model_filepath = output_file.name
        onnxruntime.InferenceSession(model.SerializeToString(), options)
        return onnx.load(output_file.name)


def quantize_weights(model: onnx.ModelProto, integer_type: type) -> None:
    """Stores weights as `integer_type` with one scale per row. Loading restores float32."""
    graph = model.graph
    for initializer in list(graph.initializer):
        name, weights = initializer.name, numpy_helper.to_array(initializer)
        if weights.dtype != np.float32 or weights.size < MIN_COMPRESSED_ELEMENT_COUNT:
            continue
        peaks = np.abs(weights).max(axis=tuple(range(1, weights.ndim)), keepdims=True)
        scales = (np.maximum(peaks, 1e-12) / np.iinfo(integer_type).max).astype(np.float32)
        integers = np.round(weights / scales).astype(integer_type)
        graph.initializer.remove(initializer)
        graph.initializer.append(numpy_helper.from_array(integers, f"{name}.integers"))
        graph.initializer.append(numpy_helper.from_array(scales, f"{name}.scales"))
        cast = helper.make_node("Cast", [f"{name}.integers"], [f"{name}.floats"], to=TensorProto.FLOAT)
        graph.node.insert(0, cast)
        graph.node.insert(1, helper.make_node("Mul", [f"{name}.floats", f"{name}.scales"], [name]))


def convert_voice(voice_id: str, piper_name: str) -> None:
    model = onnx.load(download_voice_file(piper_name, "onnx"))
    expose_tensors(model)
    extractor = onnx.utils.Extractor(model)
    # The vocoder has a tenth of the weights, and its rounding errors are audible as noise.
    for part_name, inputs, outputs, integer_type in [
        ("encoder", ["input", "input_lengths", "scales"], ["latents", "durations"], np.int8),
        ("vocoder", ["latents"], ["output"], np.int16),
    ]:
        part = fold_constants(extractor.extract_model(inputs, outputs))
        quantize_weights(part, integer_type)
        del part.graph.value_info[:]
        onnx.save(part, OUTPUT_DIRECTORY / f"voice_{voice_id}_{part_name}.bin", format="protobuf")


def read_symbols(piper_name: str) -> str:
    """Returns the voice's input symbols in the order of their ids."""
    config = json.loads(Path(download_voice_file(piper_name, "onnx.json")).read_text("utf-8"))
    return "".join(sorted(config["phoneme_id_map"], key=config["phoneme_id_map"].get))


if __name__ == "__main__":
    for voice_id, piper_name in PIPER_NAMES.items():
        convert_voice(voice_id, piper_name)
    (symbols,) = {read_symbols(piper_name) for piper_name in PIPER_NAMES.values()}
    (OUTPUT_DIRECTORY / "symbols.json").write_text(json.dumps(symbols, ensure_ascii=False) + "\n", "utf-8")
