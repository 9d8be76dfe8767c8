"""Answers each JSON line {symbols, voiceName} with a JSON line {samples, frameCounts}."""

import base64
import json
import sys
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
from huggingface_hub import hf_hub_download

REPOSITORY = "onnx-community/Kokoro-82M-v1.0-ONNX"
DURATIONS_TENSOR = "/encoder/Clip_output_0"
STYLE_LENGTH = 256


def create_session() -> onnxruntime.InferenceSession:
    model = onnx.load(hf_hub_download(REPOSITORY, "onnx/model.onnx"))
    model.graph.output.append(onnx.ValueInfoProto(name=DURATIONS_TENSOR))
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 2
    return onnxruntime.InferenceSession(model.SerializeToString(), options)


if __name__ == "__main__":
    voices_directory = Path(sys.argv[1])
    session = create_session()
    tokenizer = json.loads(Path(hf_hub_download(REPOSITORY, "tokenizer.json")).read_text("utf-8"))
    for line in sys.stdin.buffer:
        request = json.loads(line)
        ids = [tokenizer["model"]["vocab"][symbol] for symbol in request["symbols"]]
        # A voice file has one style vector for each input length.
        styles = np.fromfile(voices_directory / f"{request['voiceName']}.bin", np.float32)
        inputs = {
            "input_ids": np.array([[0, *ids, 0]], np.int64),
            "style": styles.reshape(-1, 1, STYLE_LENGTH)[len(ids) - 1],
            "speed": np.ones(1, np.float32),
        }
        samples, frame_counts = session.run(None, inputs)
        response = {
            "samples": base64.b64encode(samples.tobytes()).decode(),
            "frameCounts": frame_counts.ravel().tolist(),
        }
        print(json.dumps(response), flush=True)
