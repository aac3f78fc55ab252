"""Measures the rotation, curl and perspective of a page from its lines of text."""

from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from saygist.analysis.imports.reading.files import GrayImage

_Floats = NDArray[np.float64]

_GRID_SIZE = 96
_MAX_SAMPLE_COUNT = 500
_NEIGHBOR_COUNT = 4
_MIN_SPAN_COUNT = 4
# The powers of x and y in the polynomial for a line's vertical displacement.
_POWERS = [(x_power, y_power) for x_power in range(1, 5) for y_power in range(3)]


def measure_text_angle(centers: _Floats, glyph_height: float) -> float:
    """Returns the direction of the lines in radians, modulo a half turn.

    Most of a glyph's nearest neighbours are on its own line.
    """
    sample = centers[:: len(centers) // _MAX_SAMPLE_COUNT + 1].astype(np.float32)
    neighbor_count = min(_NEIGHBOR_COUNT, len(centers) - 1)
    _, nearest = cv2.batchDistance(
        sample, centers.astype(np.float32), cv2.CV_32F, K=neighbor_count + 1
    )
    offsets = centers[nearest[:, 1:].astype(int)] - sample[:, None]
    directions = np.arctan2(offsets[..., 1], offsets[..., 0]).ravel()
    candidates = np.radians(np.arange(-90, 90))
    votes = np.exp(15 * (np.cos(2 * (directions - candidates[:, None])) - 1)).sum(axis=1)
    coarse = candidates[votes.argmax()]

    def measure_sharpness(angle: float) -> float:
        heights = centers[:, 1] * np.cos(angle) - centers[:, 0] * np.sin(angle)
        return _measure_clustering(heights, glyph_height / 2)

    return float(max(coarse + np.radians(np.arange(-6, 6, 0.25)), key=measure_sharpness))


def compute_dewarp_maps(
    glyph_mask: GrayImage, glyph_height: float, angle: float
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Returns the source x and y of each node of a regular grid over the flattened text."""
    height, width = glyph_mask.shape
    side = int(np.hypot(width, height))
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), np.degrees(angle), 1).astype(float)
    rotation[:, 2] += ((side - width) / 2, (side - height) / 2)
    rotated = cast(GrayImage, cv2.warpAffine(glyph_mask, rotation, (side, side)))
    spans, corners = _find_spans(rotated, glyph_height)

    center, radius = corners.mean(axis=0), max(np.ptp(corners, axis=0).max() / 2, 1)
    spans = [(span - center) / radius for span in spans]
    corners = (corners - center) / radius
    limits = np.abs(np.concatenate(spans or [corners])).max(axis=0)
    curl = _fit_curl(spans)

    def get_displacement(x: _Floats, y: _Floats) -> _Floats:
        clamped = np.clip(x, -limits[0], limits[0]), np.clip(y, -limits[1], limits[1])
        return _evaluate_powers(*clamped) @ curl

    shear, taper = _fit_margins(spans, glyph_height / radius)
    corner_x, corner_y = corners.T
    corner_u = corner_x - (shear + taper * corner_x) * corner_y
    corner_v = corner_y - get_displacement(corner_x, corner_y)
    margin = 3 * glyph_height / radius
    u, v = np.meshgrid(
        np.linspace(corner_u.min() - margin, corner_u.max() + margin, _GRID_SIZE),
        np.linspace(corner_v.min() - margin, corner_v.max() + margin, _GRID_SIZE),
    )
    x, y = u, v
    for _ in range(5):  # Inverts the model by fixed-point iteration.
        x = u + (shear + taper * x) * y
        y = v + get_displacement(x, y)
    points = np.stack([x, y], axis=-1) * radius + center
    source = cv2.transform(points, cv2.invertAffineTransform(rotation)).astype(np.float32)
    return source[..., 0], source[..., 1]


def _find_spans(glyph_mask: GrayImage, glyph_height: float) -> tuple[list[_Floats], _Floats]:
    """Returns the centre line of each run of words, and the corners of all runs of glyphs."""
    step = max(round(1.5 * glyph_height), 2)
    smeared = cv2.morphologyEx(glyph_mask, cv2.MORPH_CLOSE, np.ones((1, step | 1), np.uint8))
    # The opening removes the ascenders and descenders, which join neighbouring lines.
    smeared = cv2.morphologyEx(smeared, cv2.MORPH_OPEN, np.ones((1, step | 1), np.uint8))
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(smeared)
    spans = []
    for label, (left, top, width, height, area) in enumerate(statistics[1:], start=1):
        if width < 2 * step or not 0.5 * glyph_height <= area / width <= 1.7 * glyph_height:
            continue
        pixels = labels[top : top + height, left : left + width] == label
        middles = (np.arange(height) @ pixels) / pixels.sum(axis=0)
        window_count = width // step + 1
        starts = np.linspace(0, width - step, window_count).astype(int)
        medians = np.median(middles[starts[:, None] + np.arange(step)], axis=1)
        columns = np.linspace(0, width - 1, window_count)
        spans.append(np.column_stack([left + columns, top + medians]))
    contours, _ = cv2.findContours(glyph_mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return spans, cv2.convexHull(np.concatenate(contours))[:, 0].astype(np.float64)


def _evaluate_powers(x: _Floats, y: _Floats) -> _Floats:
    return np.stack([x**x_power * y**y_power for x_power, y_power in _POWERS], axis=-1)


def _fit_curl(spans: list[_Floats]) -> _Floats:
    """Fits the displacement that makes every span horizontal, by reweighted ridge regression."""
    coefficients = np.zeros(len(_POWERS))
    if len(spans) < _MIN_SPAN_COUNT:
        return coefficients
    terms = [_evaluate_powers(span[:, 0], span[:, 1]) for span in spans]
    design = np.concatenate([term - term.mean(axis=0) for term in terms])
    targets = np.concatenate([span[:, 1] - span[:, 1].mean() for span in spans])
    penalty = np.diag([0.002 * (x_power + y_power) ** 2 for x_power, y_power in _POWERS])
    weights = np.ones(len(targets))
    for _ in range(4):
        weighted = design.T * weights
        coefficients = np.linalg.solve(weighted @ design + penalty, weighted @ targets)
        residuals = np.abs(targets - design @ coefficients)
        weights = 1 / (1 + (residuals / (3 * np.median(residuals) + 1e-6)) ** 2)
    return coefficients


def _fit_margins(spans: list[_Floats], glyph_height: float) -> tuple[float, float]:
    """Returns the shear and taper that best align the spans' ends in vertical margins."""
    if len(spans) < 2 * _MIN_SPAN_COUNT:
        return 0, 0
    ends = [np.array([span[index] for span in spans]).T for index in (0, -1)]

    def measure_alignment(parameters: tuple[float, float]) -> float:
        shear, taper = parameters
        clustering = sum(
            _measure_clustering(x - (shear + taper * x) * y, glyph_height / 2) for x, y in ends
        )
        return clustering * (1 - 0.5 * abs(shear) - abs(taper))

    shears, tapers = np.linspace(-0.16, 0.16, 33), np.linspace(-0.2, 0.2, 21)
    best = max(((shear, taper) for shear in shears for taper in tapers), key=measure_alignment)
    return best if measure_alignment(best) > 1.15 * measure_alignment((0, 0)) else (0, 0)


def _measure_clustering(values: _Floats, bin_width: float) -> float:
    """Returns the energy of a sliding-window histogram, which peaks when values coincide."""
    counts = np.bincount(((values - values.min()) * 3 / bin_width).astype(int))
    return float((np.convolve(counts, [1, 2, 3, 2, 1]) ** 2).sum())
