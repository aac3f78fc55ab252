"""Finds the table rules, bullet dots and images that a PDF page draws."""

import ctypes
from collections.abc import Iterator
from dataclasses import dataclass, field

import pypdfium2
import pypdfium2.raw as pdfium

_MAX_RULE_THICKNESS = 2.5
_MAX_DOT_SIZE = 12
_MIN_RULE_LENGTH = 6
_MAX_SEGMENT_COUNT = 1000
_MAX_LINE_COUNT = 4000

Point = tuple[float, float]


@dataclass
class PageGraphics:
    """Coordinates are in PDF space."""

    lines: list[tuple[Point, Point]] = field(default_factory=list)
    dots: list[Point] = field(default_factory=list)
    path_count: int = 0
    image_area: float = 0
    max_image_pixel_count: int = 0


def extract_graphics(page: pypdfium2.PdfPage) -> PageGraphics:
    graphics = PageGraphics()
    kinds = [pdfium.FPDF_PAGEOBJ_PATH, pdfium.FPDF_PAGEOBJ_IMAGE]
    for page_object in page.get_objects(filter=kinds):
        to_page = _get_container_matrix(page_object)
        left, bottom, right, top = to_page.on_rect(*page_object.get_bounds())
        if isinstance(page_object, pypdfium2.PdfImage):
            width, height = page_object.get_px_size()
            graphics.image_area += (right - left) * (top - bottom)
            graphics.max_image_pixel_count = max(graphics.max_image_pixel_count, width * height)
            continue
        graphics.path_count += 1
        if len(graphics.lines) > _MAX_LINE_COUNT:
            continue
        if 2 < top - bottom < _MAX_DOT_SIZE and abs(right - left - (top - bottom)) < 1:
            graphics.dots.append(((left + right) / 2, (bottom + top) / 2))
        elif top - bottom <= _MAX_RULE_THICKNESS:
            graphics.lines.append(((left, top), (right, top)))
        elif right - left <= _MAX_RULE_THICKNESS:
            graphics.lines.append(((left, bottom), (left, top)))
        else:
            graphics.lines += _iterate_strokes(page_object, to_page)
    graphics.lines = [
        (start, end)
        for start, end in graphics.lines
        if abs(start[0] - end[0]) + abs(start[1] - end[1]) >= _MIN_RULE_LENGTH
    ]
    return graphics


def _get_container_matrix(page_object: pypdfium2.PdfObject) -> pypdfium2.PdfMatrix:
    matrix = pypdfium2.PdfMatrix()
    while page_object := page_object.container:
        matrix = matrix.multiply(page_object.get_matrix())
    return matrix


def _iterate_strokes(
    path: pypdfium2.PdfObject, to_page: pypdfium2.PdfMatrix
) -> Iterator[tuple[Point, Point]]:
    fill_mode, is_stroked = ctypes.c_int(), ctypes.c_int()
    pdfium.FPDFPath_GetDrawMode(path, fill_mode, is_stroked)
    segment_count = pdfium.FPDFPath_CountSegments(path)
    if not is_stroked.value or segment_count > _MAX_SEGMENT_COUNT:
        return
    matrix = path.get_matrix().multiply(to_page)
    x, y = ctypes.c_float(), ctypes.c_float()
    previous = (0.0, 0.0)
    for index in range(segment_count):
        segment = pdfium.FPDFPath_GetPathSegment(path, index)
        pdfium.FPDFPathSegment_GetPoint(segment, x, y)
        point = matrix.on_point(x.value, y.value)
        if pdfium.FPDFPathSegment_GetType(segment) == pdfium.FPDF_SEGMENT_LINETO:
            yield previous, point
        previous = point
