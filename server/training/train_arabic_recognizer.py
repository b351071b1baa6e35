"""Train the Arabic recognizer: `python -m training.train_arabic_recognizer`."""

import math
import random
import time
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from statistics import fmean

import click
import numpy as np
import onnx
import torch
from cv2.typing import MatLike
from torch import Tensor, nn

from raseed.extraction.ocr.arabic_input import INPUT_HEIGHT, get_input_width, prepare_input
from raseed.extraction.ocr.models import ARABIC_RECOGNIZER_PATH, normalize_pixels
from training.augmentation import augment_mask
from training.network import ConvolutionMuon, Recognizer
from training.rendering import LineRenderer
from training.text_samples import (
    ALPHABET,
    generate_number_tokens,
    generate_tokens,
    get_transcript,
    read_dictionary,
)

SEED = 1
BATCH_SIZE = 24
EPOCH_COUNT = 3
# Few distinct batch widths let PyTorch reuse its compiled convolutions.
BATCH_WIDTH_STEP = 16
# Arial and Times, the usual fonts of invoices, are narrower than most training fonts.
WIDTH_FACTOR_RANGE = (0.65, 1.0)
WARMUP_STEP_COUNT = 60
DECAY_SHARE = 0.7
REPORT_INTERVAL = 200
# PP-OCR's class layout, so that one decoder serves both models: blank, alphabet, space.
CLASSES = ["", *ALPHABET, " "]


@dataclass(frozen=True)
class Stage:
    step_count: int
    learning_rate: float
    number_line_share: float


STAGES = (
    Stage(step_count=10_000, learning_rate=0.015, number_line_share=0),
    Stage(step_count=1_100, learning_rate=0.002, number_line_share=0.3),
)


@dataclass(frozen=True)
class Sample:
    mask: MatLike
    transcript: str


def render_samples(share_directory: Path, stage: Stage) -> Iterator[Sample]:
    dictionary = read_dictionary(share_directory / "hunspell" / "ar.dic")
    renderer = LineRenderer(share_directory / "fonts")
    for _ in range(stage.step_count * BATCH_SIZE // EPOCH_COUNT):
        if random.random() < stage.number_line_share:
            tokens = generate_number_tokens(dictionary)
        else:
            tokens = generate_tokens(dictionary)
        yield Sample(renderer.render_mask(tokens), get_transcript(tokens))


def iterate_batches(samples: list[Sample]) -> Iterator[list[Sample]]:
    """Yield batches of roughly equal width; resizing to that width varies the glyph shapes."""
    while True:
        samples.sort(key=lambda sample: get_input_width(sample.mask) * random.uniform(0.8, 1.25))
        offsets = range(0, len(samples), BATCH_SIZE)
        for offset in random.sample(offsets, len(offsets)):
            yield samples[offset : offset + BATCH_SIZE]


def compute_loss(model: Recognizer, batch: list[Sample]) -> Tensor:
    crops = [augment_mask(sample.mask) for sample in batch]
    mean_width = fmean(map(get_input_width, crops)) * random.uniform(*WIDTH_FACTOR_RANGE)
    width = BATCH_WIDTH_STEP * math.ceil(mean_width / BATCH_WIDTH_STEP)
    images = normalize_pixels(np.stack([prepare_input(crop, width) for crop in crops]))
    logits = model(torch.from_numpy(images).unsqueeze(1))
    targets = [CLASSES.index(character) for sample in batch for character in sample.transcript]
    total_loss = nn.functional.ctc_loss(
        logits.log_softmax(2).transpose(0, 1),
        torch.tensor(targets),
        input_lengths=[logits.shape[1]] * len(batch),
        target_lengths=[len(sample.transcript) for sample in batch],
        reduction="sum",
        zero_infinity=True,
    )
    return total_loss / len(targets)


def train_stage(model: Recognizer, samples: list[Sample], stage: Stage) -> None:
    model.to(memory_format=torch.channels_last)
    hidden_kernels = [parameter for parameter in model.parameters() if parameter.ndim == 4][1:-1]
    other_parameters = [
        parameter for parameter in model.parameters() if parameter not in set(hidden_kernels)
    ]
    optimizers = [
        ConvolutionMuon(hidden_kernels, stage.learning_rate),
        torch.optim.AdamW(other_parameters, lr=stage.learning_rate / 5, fused=True),
    ]

    def get_rate_factor(step: int) -> float:
        return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / stage.step_count) / DECAY_SHARE)

    schedulers = [
        torch.optim.lr_scheduler.LambdaLR(optimizer, get_rate_factor) for optimizer in optimizers
    ]
    losses = []
    for step, batch in enumerate(islice(iterate_batches(samples), stage.step_count), start=1):
        model.zero_grad()
        loss = compute_loss(model, batch)
        loss.backward()
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()
        losses.append(loss.item())
        if step % REPORT_INTERVAL == 0:
            mean_loss = fmean(losses[-REPORT_INTERVAL:])
            click.echo(f"step {step}: loss {mean_loss:.3f}, {time.process_time():.0f} CPU s")


def export_model(model: Recognizer, output_path: Path) -> None:
    torch.onnx.export(
        nn.Sequential(model, nn.Softmax(2)).eval(),
        (torch.zeros(1, 1, INPUT_HEIGHT, 64),),
        output_path,
        input_names=["image"],
        output_names=["probabilities"],
        dynamic_axes={"image": {3: "width"}, "probabilities": {1: "frame"}},
        dynamo=False,
    )
    exported_model = onnx.load(output_path)
    onnx.helper.set_model_props(exported_model, {"character": "\n".join(ALPHABET)})
    onnx.save(exported_model, output_path)


@click.command()
@click.option(
    "--share-directory",
    type=Path,
    default="/usr/share",
    help="Holds fonts/ (see fonts.toml) and hunspell/ar.dic (Debian's hunspell-ar).",
)
@click.option("--output-path", type=Path, default=str(ARABIC_RECOGNIZER_PATH))
def main(share_directory: Path, output_path: Path) -> None:
    random.seed(SEED)
    np.random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    model = Recognizer(len(CLASSES))
    for stage in STAGES:
        train_stage(model, list(render_samples(share_directory, stage)), stage)
    export_model(model, output_path)


if __name__ == "__main__":
    main()
