"""The ONNX models, each loaded once per process."""

from functools import cache
from importlib.resources import files
from importlib.resources.abc import Traversable

import numpy as np
import onnxruntime
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

DETECTOR_PATH = files("rapidocr") / "models" / "PP-OCRv6_det_small.onnx"
LATIN_RECOGNIZER_PATH = files("rapidocr") / "models" / "PP-OCRv6_rec_small.onnx"


@cache
def load_model(path: Traversable) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # Memory patterns are cached by input shape, and nearly every input has a new shape.
    options.enable_mem_pattern = False
    # The detector has denormal weights, which more than double its run time on x86-64.
    options.add_session_config_entry("session.set_denormal_as_zero", "1")
    return onnxruntime.InferenceSession(str(path), options, providers=["CPUExecutionProvider"])


def run_model(path: Traversable, image: NDArray[np.generic]) -> FloatArray:
    """Run the model at `path` on one grayscale `image`; the output has no batch axis."""
    session = load_model(path)
    model_input = session.get_inputs()[0]
    normalized_image = image.astype(np.float32) / 127.5 - 1
    batch = np.tile(normalized_image, (1, model_input.shape[1], 1, 1))
    output: FloatArray = session.run(None, {model_input.name: batch})[0][0]
    return output
