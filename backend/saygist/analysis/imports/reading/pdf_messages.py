"""The messages that the PDF parser process sends to the reader."""

from typing import NamedTuple

from saygist.analysis.imports.layout.geometry import PageLayout


class Raster(NamedTuple):
    """An 8-bit grayscale image."""

    size: tuple[int, int]
    pixels: bytes


class PdfPage(NamedTuple):
    """`raster` is set when the text layer is missing or incomplete, so the page needs OCR."""

    layout: PageLayout
    raster: Raster | None = None


class PdfFailure(NamedTuple):
    """The arguments of `create_failure`."""

    code: str
    subject: str = ""
