"""Cuts a straightened page at its gutters, so that OCR never reads a line across two columns."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from saygist.analysis.imports.reading.files import GrayImage
from saygist.analysis.imports.reading.page_image import INK_THRESHOLD, TARGET_GLYPH_HEIGHT

_CELL_SIZE = TARGET_GLYPH_HEIGHT // 6
# Lengths are in cells, of which a glyph is 6 high.
_MIN_GUTTER_WIDTH = 5
_MIN_INKED_HEIGHT = 42
_MAX_CUT_COUNT = 6
_PADDING = 20


class Tile(NamedTuple):
    """A part of a page, with the page coordinates of its top left corner."""

    image: GrayImage
    left: int
    top: int


def cut_at_gutters(page: GrayImage) -> list[Tile]:
    tiles = [Tile(page.copy(), 0, 0)]
    index = 0
    while index < len(tiles) <= _MAX_CUT_COUNT:
        image, left, top = tiles[index]
        gutter = _find_gutter(image)
        if gutter is None:
            index += 1
            continue
        x, start, end = (_CELL_SIZE * value for value in gutter)
        tiles.append(Tile(image[start:end, x:].copy(), left + x, top + start))
        image[start:end, x:] = 255
    return [_crop_to_ink(tile) for tile in tiles]


def _find_gutter(image: GrayImage) -> tuple[int, int, int] | None:
    """Returns the x, top and bottom cells of the blank strip with the most text on both sides."""
    height, width = (side // _CELL_SIZE for side in image.shape)
    if width <= _MIN_GUTTER_WIDTH or height <= _MIN_INKED_HEIGHT:
        return None
    darkest = cv2.erode(image, np.ones((_CELL_SIZE, _CELL_SIZE), np.uint8), anchor=(0, 0))
    ink = darkest[::_CELL_SIZE, ::_CELL_SIZE][:height, :width] < INK_THRESHOLD
    is_blocked = cv2.dilate(ink.astype(np.uint8), np.ones((1, _MIN_GUTTER_WIDTH), np.uint8)) > 0
    left_ink = ink.cumsum(axis=1)
    right_ink = left_ink[:, -1:] - left_ink
    # Each vertical run of blank cells gets its own number.
    runs = is_blocked.cumsum(axis=0) + np.arange(width) * (height + 1)

    def count_inked_rows(side_ink: NDArray[np.int64], minimum: int) -> NDArray[np.int64]:
        return np.bincount(runs[~is_blocked & (side_ink >= minimum)], minlength=runs.max() + 1)

    # The larger minimum on the left keeps list numbers with their items.
    scores = np.minimum(count_inked_rows(left_ink, 12), count_inked_rows(right_ink, 5))
    best = int(scores.argmax())
    if scores[best] < _MIN_INKED_HEIGHT:
        return None
    x = best // (height + 1)
    blank_rows = np.flatnonzero((runs[:, x] == best) & ~is_blocked[:, x] & (right_ink[:, x] <= 2))
    if len(blank_rows) < 2 or right_ink[blank_rows[0] : blank_rows[-1], x].max() < 5:
        return None
    return x, int(blank_rows[0]), int(blank_rows[-1]) + 1


def _crop_to_ink(tile: Tile) -> Tile:
    x, y, width, height = cv2.boundingRect((tile.image < INK_THRESHOLD).astype(np.uint8))
    image = np.pad(tile.image[y : y + height, x : x + width], _PADDING, constant_values=255)
    return Tile(image, tile.left + x - _PADDING, tile.top + y - _PADDING)
