"""The child process that parses one PDF and writes pickled messages to standard output.

It writes the page count and then each `PdfPage`, or a `PdfFailure` in place of either. A separate
process bounds the memory and time that a decompression bomb can take, and contains a crash.
"""

import pickle
import resource
import sys
from collections.abc import Iterator
from pathlib import Path

import pypdfium2
import pypdfium2.raw as pdfium

from saygist.analysis.imports.layout.geometry import PageLayout, Rule, Word
from saygist.analysis.imports.reading.pdf_graphics import PageGraphics, Point, extract_graphics
from saygist.analysis.imports.reading.pdf_messages import PdfFailure, PdfPage, Raster
from saygist.analysis.imports.reading.pdf_words import (
    extract_words,
    extract_words_with_pdfplumber,
    rotate_point,
)

_MAX_ADDRESS_SPACE_BYTES = 600 * 1024**2
_MAX_PAGE_CHARACTER_COUNT = 60_000
_MAX_EMBEDDED_PIXEL_COUNT = 150_000_000
_MAX_BULLET_COUNT = 300
_RASTER_LONG_SIDE = 2800
# A scan often carries a short text layer, such as the scanner's stamp.
_MAX_SCAN_CHARACTER_COUNT = 120
_MIN_SCAN_IMAGE_SHARE = 0.25
_MIN_OUTLINED_TEXT_PATH_COUNT = 20


def iterate_messages(path: Path) -> Iterator[int | PdfPage | PdfFailure]:
    try:
        document = pypdfium2.PdfDocument(path)
        yield len(document)
        for index in range(len(document)):
            page = document[index]
            yield _parse_page(page, path, index)
            page.close()
    except pypdfium2.PdfiumError as error:
        is_protected = error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
        yield PdfFailure("password_protected" if is_protected else "corrupt_file", "This PDF")


def _parse_page(page: pypdfium2.PdfPage, path: Path, index: int) -> PdfPage | PdfFailure:
    text_page = page.get_textpage()
    if text_page.count_chars() > _MAX_PAGE_CHARACTER_COUNT:
        return PdfFailure("too_complex")
    words, turns = extract_words(text_page) or (extract_words_with_pdfplumber(path, index), 0)
    graphics = extract_graphics(page)
    words = _insert_drawn_bullets(words, [rotate_point(*dot, turns) for dot in graphics.dots])
    layout = _create_layout(page, words, graphics, turns)
    character_count = sum(len(word.text) for word in layout.words)
    is_scan = (
        character_count < _MAX_SCAN_CHARACTER_COUNT
        and graphics.image_area > _MIN_SCAN_IMAGE_SHARE * layout.width * layout.height
    )
    has_unmapped_text = not words and (
        text_page.count_chars() > 0 or graphics.path_count >= _MIN_OUTLINED_TEXT_PATH_COUNT
    )
    if not (is_scan or has_unmapped_text):
        return PdfPage(layout)
    if graphics.max_image_pixel_count > _MAX_EMBEDDED_PIXEL_COUNT:
        return PdfFailure("too_many_pixels", f"The image on page {index + 1}")
    bitmap = page.render(scale=_RASTER_LONG_SIDE / max(page.get_size()), grayscale=True)
    image = bitmap.to_pil().convert("L")
    return PdfPage(layout, Raster(image.size, image.tobytes()))


def _insert_drawn_bullets(words: list[Word], dots: list[Point]) -> list[Word]:
    """Browsers draw a list's bullets as shapes, which the text layer lacks."""
    if not 0 < len(dots) <= _MAX_BULLET_COUNT:
        return words
    result: list[Word] = []
    for word in words:
        starts_line = not result or abs(result[-1].baseline - word.baseline) > word.size / 2
        for x, y in dots if starts_line else []:
            if 0 < word.left - x < 2 * word.size and 0 < word.baseline - y < 0.7 * word.size:
                result.append(Word("•", x - 2, x + 2, word.baseline, word.size))
                break
        result.append(word)
    return result


def _create_layout(
    page: pypdfium2.PdfPage, words: list[Word], graphics: PageGraphics, turns: int
) -> PageLayout:
    """Moves the origin to the top left corner, and drops the words outside the page."""
    left, bottom, right, top = page.get_bbox()
    xs, ys = zip(rotate_point(left, bottom, turns), rotate_point(right, top, turns), strict=True)
    x0, y0 = min(xs), min(ys)
    layout = PageLayout(max(max(xs) - x0, 1), max(max(ys) - y0, 1), [])
    layout.words = [
        Word(text, start - x0, end - x0, baseline - y0, size, style)
        for text, start, end, baseline, size, style in words
        if end > x0 and start - x0 < layout.width and 0 <= baseline - y0 <= layout.height
    ]
    for start, end in graphics.lines:
        (x1, y1), (x2, y2) = sorted([rotate_point(*start, turns), rotate_point(*end, turns)])
        if abs(y1 - y2) < 0.5:
            layout.horizontal_rules.append(Rule(y1 - y0, x1 - x0, x2 - x0))
        elif x2 - x1 < 0.5:
            layout.vertical_rules.append(Rule(x1 - x0, min(y1, y2) - y0, max(y1, y2) - y0))
    return layout


def main() -> None:
    if sys.platform == "linux":  # macOS rejects a limit below its reserved address space.
        resource.setrlimit(resource.RLIMIT_AS, (_MAX_ADDRESS_SPACE_BYTES,) * 2)
    for message in iterate_messages(Path(sys.argv[1])):
        pickle.dump(message, sys.stdout.buffer)
        sys.stdout.buffer.flush()


if __name__ == "__main__":
    main()
