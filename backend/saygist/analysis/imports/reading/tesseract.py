"""Runs Tesseract on a prepared page and parses its hOCR output."""

import io
import os
import re
import subprocess
from dataclasses import dataclass
from functools import cache
from typing import cast
from xml.etree import ElementTree

import cv2
import pytesseract
from PIL import Image

from saygist.analysis.imports.failures import create_failure
from saygist.analysis.imports.layout.geometry import Word
from saygist.analysis.imports.reading.files import GrayImage
from saygist.analysis.imports.reading.gutters import Tile

_TIMEOUT_SECONDS = 60
_MAX_LANGUAGE_COUNT = 8
# Tesseract's time grows with the aspect ratio of a line, and sharp print survives condensing.
_CONDENSED_SCALE = (0.6, 0.75)
_LINE_CLASSES = {"ocr_line", "ocr_header", "ocr_caption", "ocr_textfloat"}
_SCRIPT = re.compile(r"Script: (\w+)\s+Script confidence: ([\d.]+)")
_PROPERTY = re.compile(r"(\w+) ([-\d. e]+)")


@dataclass(frozen=True)
class RecognizedWord:
    word: Word
    confidence: float


RecognizedLine = list[RecognizedWord]


@cache
def list_extra_languages() -> list[str]:
    """Returns the installed language packs other than English."""
    languages: list[str] = pytesseract.get_languages()
    return [name for name in languages if name not in ("eng", "osd")][:_MAX_LANGUAGE_COUNT]


def recognize_lines(
    tiles: list[Tile], languages: list[str], is_condensed: bool
) -> list[RecognizedLine]:
    """Reads each tile as one block of text. The words have page coordinates."""
    scale = _CONDENSED_SCALE if is_condensed else (1, 1)
    options = ["-l", "+".join(languages), "--psm", "6", "-c", "tessedit_do_invert=0", "hocr"]
    result = _run_tesseract([_scale_image(tile.image, *scale) for tile in tiles], options)
    result.check_returncode()
    document = ElementTree.fromstring(result.stdout)
    pages = (element for element in document.iter() if element.get("class") == "ocr_page")
    return [
        line
        for page, tile in zip(pages, tiles, strict=True)
        for element in page.iter()
        if element.get("class") in _LINE_CLASSES and (line := _parse_line(element, tile, *scale))
    ]


def detect_script(image: GrayImage) -> tuple[str, float] | None:
    """Returns the script's name and confidence, or None when there are too few characters."""
    result = _run_tesseract([image], ["--psm", "0", "-c", "min_characters_to_try=10"])
    match = _SCRIPT.search(result.stdout.decode())
    return (match[1], float(match[2])) if match else None


def _scale_image(image: GrayImage, x_scale: float, y_scale: float) -> GrayImage:
    scaled = cv2.resize(image, None, fx=x_scale, fy=y_scale, interpolation=cv2.INTER_AREA)
    return cast(GrayImage, scaled)


def _run_tesseract(
    images: list[GrayImage], options: list[str]
) -> subprocess.CompletedProcess[bytes]:
    first, *others = map(Image.fromarray, images)
    tiff = io.BytesIO()
    first.save(tiff, "TIFF", save_all=True, append_images=others)
    try:
        # pytesseract cannot set a child's environment, and pages already run in parallel.
        return subprocess.run(
            ["tesseract", "stdin", "stdout", "--dpi", "300", *options],
            input=tiff.getvalue(),
            capture_output=True,
            timeout=_TIMEOUT_SECONDS,
            env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        )
    except subprocess.TimeoutExpired as error:
        raise create_failure("reading_timeout") from error


def _parse_line(
    element: ElementTree.Element, tile: Tile, x_scale: float, y_scale: float
) -> RecognizedLine:
    properties = _parse_properties(element)
    line_left, top, _, bottom = properties["bbox"]
    slope, offset = properties.get("baseline", [0, 0])
    size = max(properties.get("x_size", [bottom - top])[0], 1) / y_scale
    line = []
    for child in element:
        if text := "".join(child.itertext()).strip():
            word_properties = _parse_properties(child)
            left, _, right, _ = word_properties["bbox"]
            baseline = tile.top + (bottom + offset + slope * (left - line_left)) / y_scale
            left, right = (tile.left + x / x_scale for x in (left, right))
            word = Word(text, left, right, baseline, size)
            line.append(RecognizedWord(word, word_properties["x_wconf"][0]))
    return line


def _parse_properties(element: ElementTree.Element) -> dict[str, list[float]]:
    return {
        name: [float(value) for value in values.split()]
        for name, values in _PROPERTY.findall(element.attrib["title"])
    }
