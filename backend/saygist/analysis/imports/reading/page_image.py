"""Prepares a photographed page for OCR: even lighting, straight lines and one text size."""

from dataclasses import dataclass
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from saygist.analysis.imports.layout.geometry import Rule
from saygist.analysis.imports.reading.dewarping import compute_dewarp_maps, measure_text_angle
from saygist.analysis.imports.reading.files import GrayImage

_ANALYSIS_LONG_SIDE = 1600
TARGET_GLYPH_HEIGHT = 24
_MAX_OUTPUT_SIDE = 3200
_BAND_HEIGHT = 256
_MAX_RULE_THICKNESS = 9
_MIN_GLYPH_COUNT = 8
_MIN_DESK_ROUGHNESS = 3
_MAX_INK_SHARE = 0.3
_MAX_SAMPLE_COUNT = 2000
INK_THRESHOLD = 170

cv2.setNumThreads(0)  # Pages already run in parallel, so OpenCV's thread pool only adds contention.


@dataclass(frozen=True)
class _Glyphs:
    """The connected components of ink that have the size of a character."""

    mask: GrayImage
    centers: NDArray[np.float64]
    height: float


def straighten_page(photo: GrayImage) -> GrayImage | None:
    """Returns dark, horizontal text on white, possibly upside down, or None without glyphs."""
    scale = _ANALYSIS_LONG_SIDE / max(photo.shape)
    if min(photo.shape) * scale < 16:
        return None
    small = _resize(photo, scale)
    if _is_light_on_dark(small):
        photo, small = 255 - photo, 255 - small
    background = _estimate_background(small)
    is_blank = _find_blank_area(small, background) | _find_desk(background)
    normalized = _divide_background(small, background) | is_blank
    contrast = _create_contrast_table(normalized)
    glyphs = _find_glyphs(cast(GrayImage, cv2.LUT(normalized, contrast)))
    if glyphs is None:
        return None

    map_x, map_y = compute_dewarp_maps(
        glyphs.mask, glyphs.height, measure_text_angle(glyphs.centers, glyphs.height)
    )
    extent = max(np.ptp(map_x), np.ptp(map_y))
    zoom = min(TARGET_GLYPH_HEIGHT / glyphs.height, _MAX_OUTPUT_SIDE / float(extent))
    source = _resize(photo, min(zoom * scale, 1))
    source = cast(GrayImage, cv2.LUT(_divide_background(source, background), contrast))
    source[cv2.resize(is_blank, source.shape[::-1], interpolation=cv2.INTER_NEAREST) > 0] = 255
    return _remap(source, map_x, map_y, source.shape[1] / small.shape[1], zoom)


def remove_rules(page: GrayImage) -> tuple[GrayImage, list[Rule], list[Rule]]:
    """Erases ruled lines, which OCR misreads. Returns the horizontal and vertical ones too."""
    ink = (page < INK_THRESHOLD + 30).astype(np.uint8)
    cleaned = page.copy()
    horizontal_rules = _erase_rules(cleaned, ink, is_horizontal=True)
    return cleaned, horizontal_rules, _erase_rules(cleaned, ink, is_horizontal=False)


def estimate_uprightness(page: GrayImage) -> float:
    """Returns -1 (upside down) to 1: neighbouring letters share a bottom more often than a top."""
    ink = (page[::2, ::2] < INK_THRESHOLD).astype(np.uint8)
    _, _, statistics, centers = cv2.connectedComponentsWithStats(ink)
    heights = statistics[:, cv2.CC_STAT_HEIGHT]
    is_letter = (heights > 0.3 * TARGET_GLYPH_HEIGHT) & (heights < TARGET_GLYPH_HEIGHT * 1.2)
    if is_letter.sum() < _MIN_GLYPH_COUNT:
        return 0
    points = (centers[is_letter] * (1, 2)).astype(np.float32)[:_MAX_SAMPLE_COUNT]
    nearest = cv2.batchDistance(points, points, cv2.CV_32F, K=2)[1][:, 1].astype(int)
    tops = statistics[is_letter, cv2.CC_STAT_TOP][:_MAX_SAMPLE_COUNT].astype(int)
    bottoms = tops + heights[is_letter][:_MAX_SAMPLE_COUNT].astype(int)
    is_top_level, is_bottom_level = (np.abs(edge - edge[nearest]) <= 1 for edge in (tops, bottoms))
    balance = is_bottom_level.astype(int) - is_top_level
    return float(balance.sum() / (np.abs(balance).sum() + 10))


def _erase_rules(page: GrayImage, ink: GrayImage, is_horizontal: bool) -> list[Rule]:
    """Modifies `page`, and reuses one mask, because each copy adds to the job's peak memory."""
    length = TARGET_GLYPH_HEIGHT * (7 if is_horizontal else 4)
    shape = (1, length + 1) if is_horizontal else (length + 1, 1)
    # Thickening lets a thin rule drift by a pixel and still count as straight.
    mask = cv2.dilate(ink, np.ones((3, 1) if is_horizontal else (1, 3), np.uint8))
    cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones(shape, np.uint8), dst=mask)
    if not cv2.countNonZero(mask):
        return []
    cv2.dilate(cv2.bitwise_and(mask, ink, dst=mask), np.ones((3, 3), np.uint8), dst=mask)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    strokes = cv2.subtract(ink, mask)
    if is_horizontal:  # Keeps a stroke that crosses the rule, such as an underlined "y".
        span = np.ones((_MAX_RULE_THICKNESS, 1), np.uint8)
        cv2.morphologyEx(strokes, cv2.MORPH_CLOSE, span, dst=strokes)
    page[mask > strokes] = 255
    return [
        Rule(y + height / 2, x, x + width) if is_horizontal else Rule(x + width / 2, y, y + height)
        for x, y, width, height in map(cv2.boundingRect, contours)
    ]


def _resize(image: GrayImage, scale: float) -> GrayImage:
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return cast(GrayImage, cv2.resize(image, None, fx=scale, fy=scale, interpolation=interpolation))


def _is_light_on_dark(image: GrayImage) -> bool:
    """Strokes are the minority of pixels, so they skew the deviation from the local median."""
    sample = np.ascontiguousarray(image[::2, ::2])
    deviation = sample.astype(np.float32) - cv2.medianBlur(sample, 15)
    return float((deviation * deviation * deviation).mean()) > 0


def _estimate_background(image: GrayImage) -> GrayImage:
    """A morphological closing removes the strokes and keeps the edges of shadows."""
    smooth = cv2.GaussianBlur(image, (5, 5), 0)
    closed = cv2.morphologyEx(smooth, cv2.MORPH_CLOSE, np.ones((21, 21), np.uint8))
    return cast(GrayImage, np.maximum(cv2.blur(closed, (5, 5)), 1))


def _find_blank_area(image: GrayImage, background: GrayImage) -> GrayImage:
    """Returns 255 where only sensor noise varies the image."""
    depth = cv2.subtract(background, cv2.GaussianBlur(image, (3, 3), 0))
    noise = float(np.median(depth[::4, ::4]))
    is_stroke = depth > min(6 + 4 * noise, 0.5 * float(np.percentile(depth[::2, ::2], 99.8)))
    is_near_stroke = cv2.dilate(is_stroke.astype(np.uint8), np.ones((7, 7), np.uint8))
    return cast(GrayImage, (1 - is_near_stroke) * np.uint8(255))


def _find_desk(background: GrayImage) -> GrayImage:
    """Returns 255 on a textured surface: without its ink, paper is smooth and a desk is not."""
    coarse = np.ascontiguousarray(background[::4, ::4])
    # A median filter keeps the edge of a shadow, so only texture remains in the difference.
    texture = cv2.divide(cv2.absdiff(coarse, cv2.medianBlur(coarse, 15)), coarse, scale=255)
    is_smooth = (cv2.blur(np.minimum(texture, 12), (15, 15)) < _MIN_DESK_ROUGHNESS).astype(np.uint8)
    contours, _ = cv2.findContours(is_smooth, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    paper = [contour for contour in contours if cv2.contourArea(contour) > 0.03 * coarse.size]
    if not paper:
        return np.zeros_like(background)
    is_desk = np.full_like(background, 255)
    cv2.fillConvexPoly(is_desk, cv2.convexHull(np.concatenate(paper)) * 4, (0,))
    return is_desk


def _divide_background(image: GrayImage, background: GrayImage) -> GrayImage:
    resized = cv2.resize(background, image.shape[::-1], interpolation=cv2.INTER_LINEAR)
    return cast(GrayImage, cv2.divide(image, resized, scale=255))


def _create_contrast_table(normalized: GrayImage) -> GrayImage:
    """Maps the ink's level to black, and the paper's grain and bleed-through to white."""
    threshold, _ = cv2.threshold(normalized, 0, 255, cv2.THRESH_OTSU)
    ink = normalized[normalized <= min(threshold, 215)]
    black = float(np.percentile(ink, 15)) if ink.size else 0
    white = 255 - 0.15 * (255 - black)
    return cast(GrayImage, np.interp(np.arange(256), [black, white], [0, 255]).astype(np.uint8))


def _find_glyphs(page: GrayImage) -> _Glyphs | None:
    ink = (page < INK_THRESHOLD).astype(np.uint8)
    if ink.mean() > _MAX_INK_SHARE:
        return None
    _, labels, statistics, centers = cv2.connectedComponentsWithStats(ink)
    long_side = statistics[:, 2:4].max(axis=1)
    short_side = statistics[:, 2:4].min(axis=1)
    area = statistics[:, cv2.CC_STAT_AREA]
    is_glyph = (long_side >= 5) & (long_side <= 150) & (area >= 10) & (long_side < 8 * short_side)
    if is_glyph.sum() < _MIN_GLYPH_COUNT:
        return None
    # Weighting by size discounts specks. Touching letters lengthen only one side of a box.
    sizes = np.minimum(long_side, 1.4 * short_side)[is_glyph]
    height = float(np.quantile(sizes, 0.5, weights=np.minimum(sizes, 30), method="inverted_cdf"))
    is_glyph = (long_side >= 0.5 * height) & (short_side <= 4 * height) & (long_side <= 10 * height)
    is_glyph &= (long_side < 8 * short_side) | (long_side < 2 * height)
    is_glyph[0] = False
    if is_glyph.sum() < _MIN_GLYPH_COUNT:
        return None
    return _Glyphs(is_glyph.astype(np.uint8)[labels], centers[is_glyph].astype(np.float64), height)


def _remap(
    source: GrayImage,
    map_x: NDArray[np.float32],
    map_y: NDArray[np.float32],
    source_scale: float,
    zoom: float,
) -> GrayImage:
    """Samples `source` on the coarse maps, enlarged to `zoom` output pixels per map unit."""
    rows, columns = map_x.shape
    width = np.hypot(np.diff(map_x[rows // 2]), np.diff(map_y[rows // 2])).sum()
    height = np.hypot(np.diff(map_x[:, columns // 2]), np.diff(map_y[:, columns // 2])).sum()
    size = tuple(int(np.clip(side * zoom, 16, _MAX_OUTPUT_SIDE)) for side in (width, height))
    # Enlarging the maps one band at a time keeps them out of the job's peak memory.
    tall_x, tall_y = (
        cv2.resize(grid * source_scale, (columns, size[1])) for grid in (map_x, map_y)
    )
    bands = []
    for top in range(0, size[1], _BAND_HEIGHT):
        band_x, band_y = (
            cv2.resize(band, (size[0], len(band)))
            for band in (tall_x[top : top + _BAND_HEIGHT], tall_y[top : top + _BAND_HEIGHT])
        )
        bands.append(cv2.remap(source, band_x, band_y, cv2.INTER_CUBIC, borderValue=(255,)))
    return cast(GrayImage, np.concatenate(bands))
