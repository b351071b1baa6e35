"""Redraws a damaged QR code from its module grid.

Spread ink and blur distort the finder patterns and fill isolated light modules, which stops an
ordinary decoder. The edges between modules stay periodic, so the grid can still be measured.
"""

from collections.abc import Iterator
from heapq import nlargest
from itertools import product
from operator import itemgetter

import cv2
import numpy as np
from cv2.typing import MatLike

from raseed.extraction.images import WHITE

RECTIFIED_SIZE = 512
RECTIFIED_MARGIN = 44
MODULE_COUNTS = range(25, 129, 4)  # Versions 2 to 27.
FREQUENCIES = np.arange(30, 156)  # Modules across the rectified image.
FREQUENCY_CANDIDATE_COUNT = 6
GRID_CANDIDATE_COUNT = 3
BAND_COUNT = 32
BAND_SIZE = RECTIFIED_SIZE // BAND_COUNT
PHASE_BLURS = (1.2, 2.5, 6.0)  # In bands.
MIN_FINDER_CORRELATION = 0.5
THRESHOLDS = (0.0, -0.2, -0.45, 0.25)  # In standard deviations of the module values.
SHARPENING_WEIGHTS = (0.6, 0.3, 0.9)
QUIET_ZONE_WIDTH = 4
FINDER_SIZE = 7
FINDER_PATTERN = np.pad(np.pad(np.zeros((3, 3), np.float32), 1, constant_values=WHITE), 1)


def redraw_code(image: MatLike, corners: MatLike) -> Iterator[MatLike]:
    """Yield candidate drawings, one pixel a module, of the code near the four `corners`."""
    code = rectify_region(image, corners, size=RECTIFIED_SIZE, margin=RECTIFIED_MARGIN)
    candidates = map(_crop_to_finder_patterns, _sample_grids(code))
    for correlation, modules in nlargest(GRID_CANDIDATE_COUNT, candidates, key=itemgetter(0)):
        if correlation < MIN_FINDER_CORRELATION:
            return
        values = cv2.subtract(modules, cv2.GaussianBlur(modules, (0, 0), 4))
        for threshold, weight in product(THRESHOLDS, SHARPENING_WEIGHTS):
            sharpened_values = values - weight * cv2.GaussianBlur(values, (3, 3), 0.9)
            yield _draw_modules(sharpened_values > threshold * sharpened_values.std())


def rectify_region(image: MatLike, corners: MatLike, *, size: int, margin: int) -> MatLike:
    """Map `corners` to a square that lies `margin` pixels inside a result of `size` pixels."""
    start, end = margin, size - margin
    square = np.array([(start, start), (end, start), (end, end), (start, end)], np.float32)
    is_clockwise = cv2.contourArea(corners, oriented=True) > 0
    matrix = cv2.getPerspectiveTransform(corners if is_clockwise else corners[::-1], square)
    return cv2.warpPerspective(
        image, matrix, (size, size), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    ).astype(np.float32)


def _sample_grids(code: MatLike) -> Iterator[MatLike]:
    """Yield the brightness of the modules for each plausible grid."""
    edges_x, edges_y = _get_edge_profiles(code), _get_edge_profiles(code.T)
    for frequency_x, frequency_y in _estimate_frequencies(edges_x, edges_y):
        blurred_code = cv2.GaussianBlur(code, (0, 0), 0.2 * RECTIFIED_SIZE / frequency_x)
        for phase_blur in PHASE_BLURS:
            shifts_x = _measure_shifts(edges_x, frequency_x, phase_blur)
            shifts_y = _measure_shifts(edges_y, frequency_y, phase_blur).T
            centers = _get_centers(frequency_x, frequency_y, np.dstack([shifts_x, shifts_y]))
            yield _sample_points(blurred_code, centers)


def _get_centers(column_count: int, row_count: int, shifts: MatLike) -> MatLike:
    """Return the (x, y) of each module. A shift is known at the shifted point, hence the loop."""
    axes = [
        (np.arange(count) + 0.5) * RECTIFIED_SIZE / count for count in (column_count, row_count)
    ]
    centers = regular_centers = np.dstack(np.meshgrid(*axes))
    for _ in range(3):
        centers = regular_centers + _sample_points(shifts, centers / BAND_SIZE - 0.5)
    return centers


def _sample_points(image: MatLike, points: MatLike) -> MatLike:
    x, y = cv2.split(points.astype(np.float32))
    return cv2.remap(image, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def _get_edge_profiles(code: MatLike) -> MatLike:
    """Return the edge strength by direction (rising, falling), horizontal band and x."""
    gradient = cv2.Sobel(code, cv2.CV_32F, 1, 0, ksize=5).reshape(BAND_COUNT, -1, RECTIFIED_SIZE)
    return np.stack([np.square(np.maximum(sign * gradient, 0)).mean(axis=1) for sign in (1, -1)])


def _estimate_frequencies(edges_x: MatLike, edges_y: MatLike) -> list[tuple[int, int]]:
    """Return the strongest pairs of similar edge frequencies along x and y."""
    is_similar = np.isclose(FREQUENCIES[:, np.newaxis], FREQUENCIES, rtol=0.12)
    heights = np.meshgrid(_get_peak_heights(edges_x), _get_peak_heights(edges_y), indexing="ij")
    # The weaker peak dominates, or one strong peak would pair with all the noise on the other axis.
    strengths = (np.minimum(*heights) + 0.01 * np.maximum(*heights)) * is_similar
    peaks = np.argwhere((strengths == cv2.dilate(strengths, np.ones((3, 3)))) & (strengths > 0))
    strongest_peaks = nlargest(FREQUENCY_CANDIDATE_COUNT, peaks, key=lambda peak: strengths[*peak])
    return [(int(FREQUENCIES[x]), int(FREQUENCIES[y])) for x, y in strongest_peaks]


def _get_peak_heights(edges: MatLike) -> MatLike:
    """Return how far each of FREQUENCIES stands above its neighbors in the spectrum."""
    spectrum = np.abs(np.fft.rfft(edges)).sum(axis=(0, 1)) + 1
    background = np.convolve(spectrum, np.full(15, 1 / 15), "same")
    return np.asarray((spectrum - background) / np.sqrt(background))[FREQUENCIES]


def _measure_shifts(edges: MatLike, frequency: int, blur: float) -> MatLike:
    """Return how far bent paper moves each part of the grid along x, from the phase of `edges`."""
    wave = np.exp(2j * np.pi * frequency * np.arange(RECTIFIED_SIZE) / RECTIFIED_SIZE)
    phasors = (edges * wave).reshape(2, BAND_COUNT, BAND_COUNT, -1).sum(axis=3)
    distances = np.subtract.outer(np.arange(BAND_COUNT), np.arange(BAND_COUNT))
    weights = np.exp(-np.square(distances / blur) / 2)
    rising, falling = weights @ phasors @ weights
    # Spread ink moves rising and falling edges by equal and opposite distances.
    spread = np.exp(0.5j * np.angle(np.vdot(falling, rising)))
    phases = np.unwrap(np.angle(rising / spread + falling * spread), axis=1)
    middle_phases = phases[:, [BAND_COUNT // 2]]
    phases += np.unwrap(middle_phases, axis=0) - middle_phases
    phases -= 2 * np.pi * np.round(np.median(phases) / (2 * np.pi))
    return np.asarray(phases / (2 * np.pi) * RECTIFIED_SIZE / frequency, np.float32)


def _crop_to_finder_patterns(grid: MatLike) -> tuple[float, MatLike]:
    """Return the mean correlation of the three best finder patterns, and their upright square."""
    matches = cv2.matchTemplate(grid, FINDER_PATTERN, cv2.TM_CCOEFF_NORMED)
    candidates = []
    for count in (count for count in MODULE_COUNTS if count <= min(grid.shape) < 2 * count):
        near, far = slice(FINDER_SIZE - count), slice(count - FINDER_SIZE, None)
        # The index of a corner is the number of quarter turns that take it to the bottom right.
        corner_matches = np.stack(
            [matches[far, far], matches[far, near], matches[near, near], matches[near, far]]
        )
        scores = (corner_matches.sum(axis=0) - corner_matches.min(axis=0)) / 3
        _, score, _, (left, top) = cv2.minMaxLoc(scores)
        square = grid[top : top + count, left : left + count]
        candidates.append((score, np.rot90(square, int(corner_matches[:, top, left].argmin()))))
    return max(candidates, key=itemgetter(0))


def _draw_modules(is_light: MatLike) -> MatLike:
    modules = np.where(is_light, WHITE, 0).astype(np.uint8)
    for view in (modules, np.fliplr(modules), np.flipud(modules)):
        view[: FINDER_SIZE + 1, : FINDER_SIZE + 1] = WHITE
        view[:FINDER_SIZE, :FINDER_SIZE] = FINDER_PATTERN
    return np.pad(modules, QUIET_ZONE_WIDTH, constant_values=WHITE)
