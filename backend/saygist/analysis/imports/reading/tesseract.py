"""Runs Tesseract on a prepared page and parses its hOCR output."""

import os
import re
import subprocess
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from xml.etree import ElementTree

import cv2
import pytesseract

from saygist.analysis.imports.failures import create_failure
from saygist.analysis.imports.layout.geometry import Word
from saygist.analysis.imports.reading.files import GrayImage

_TIMEOUT_SECONDS = 60
_MAX_LANGUAGE_COUNT = 8
_LINE_CLASSES = {"ocr_line", "ocr_header", "ocr_caption", "ocr_textfloat"}
_PROPERTY = re.compile(r"(\w+) ([-\d. e]+)")


class Segmentation(StrEnum):
    """Tesseract's page segmentation modes."""

    AUTOMATIC = "3"
    SINGLE_BLOCK = "6"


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
    page: GrayImage, languages: list[str], segmentation: Segmentation
) -> list[RecognizedLine]:
    # pytesseract cannot set a child's environment, and pages already run in parallel.
    command = ["tesseract", "stdin", "stdout", "-l", "+".join(languages), "--dpi", "300"]
    command += ["--psm", segmentation.value, "-c", "tessedit_do_invert=0", "hocr"]
    try:
        result = subprocess.run(
            command,
            input=cv2.imencode(".pgm", page)[1].tobytes(),
            capture_output=True,
            check=True,
            timeout=_TIMEOUT_SECONDS,
            env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        )
    except subprocess.TimeoutExpired as error:
        raise create_failure("reading_timeout") from error
    elements = ElementTree.fromstring(result.stdout).iter()
    lines = (_parse_line(element) for element in elements if element.get("class") in _LINE_CLASSES)
    return [line for line in lines if line]


def _parse_line(element: ElementTree.Element) -> RecognizedLine:
    properties = _parse_properties(element)
    line_left, top, _, bottom = properties["bbox"]
    slope, offset = properties.get("baseline", [0, 0])
    size = max(properties.get("x_size", [bottom - top])[0], 1)
    line = []
    for child in element:
        if text := "".join(child.itertext()).strip():
            word_properties = _parse_properties(child)
            left, _, right, _ = word_properties["bbox"]
            baseline = bottom + offset + slope * (left - line_left)
            word = Word(text, left, right, baseline, size)
            line.append(RecognizedWord(word, word_properties["x_wconf"][0]))
    return line


def _parse_properties(element: ElementTree.Element) -> dict[str, list[float]]:
    return {
        name: [float(value) for value in values.split()]
        for name, values in _PROPERTY.findall(element.attrib["title"])
    }
