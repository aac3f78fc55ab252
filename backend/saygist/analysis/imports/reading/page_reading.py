"""Chooses the best of a page's readings: Tesseract's, the phone's and the vision model's."""

import io
import re
import unicodedata
from dataclasses import dataclass, replace
from typing import TYPE_CHECKING

import structlog
from PIL import Image
from pydantic import BaseModel
from rapidfuzz import fuzz, process

from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.layout.geometry import PageLayout, Word
from saygist.analysis.imports.reading.files import GrayImage
from saygist.analysis.imports.reading.noise import is_plausible_text
from saygist.analysis.imports.reading.ocr import HIGH_CONFIDENCE, MIN_CONFIDENCE, recognize_page

if TYPE_CHECKING:  # The model client is slow to import, and most servers have no vision model.
    from saygist.analysis.language_model import LanguageModel

_VISION_LONG_SIDE = 1600
_VISION_INSTRUCTIONS = (
    "Transcribe the page in the image exactly, in its own language and in reading order. Write "
    "each paragraph, list item or table row on one line, start a heading with '# ', and separate "
    "table cells with a tab. Add nothing. If the page has no legible text, return empty text."
)
_LETTERS = re.compile(r"[^\W\d_]{3,}")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]")

logger = structlog.get_logger()


class PageTranscript(BaseModel):
    text: str


@dataclass(frozen=True)
class PageReading:
    """`content` is None when no source gave text. `has_marks` is False for a blank page.

    `is_typed` means that the content is the text layer of a PDF.
    """

    content: PageLayout | str | None
    has_marks: bool = True
    is_typed: bool = False


def read_page_image(
    image: GrayImage, device_text: str | None, vision_model: "LanguageModel | None"
) -> PageReading:
    recognition = recognize_page(image)
    device_reading = _accept_text(device_text or "")
    confidence = recognition.confidence if recognition else 0
    layout = None
    if recognition and confidence >= MIN_CONFIDENCE:
        is_plausible = is_plausible_text(" ".join(word.text for word in recognition.layout.words))
        # A table of symbols or short words is not shaped like prose, yet reads with confidence.
        is_certain = confidence >= HIGH_CONFIDENCE and count_characters(recognition.layout) >= 60
        layout = recognition.layout if is_plausible or is_certain else None

    # Confident OCR wins a near tie, because only it keeps columns and table cells.
    is_complete = count_characters(layout) >= 0.85 * count_characters(device_reading)
    if layout and confidence >= HIGH_CONFIDENCE and is_complete:
        return PageReading(_restore_accents(layout, device_reading))
    best: PageLayout | str | None = layout
    if device_reading and count_characters(device_reading) >= 0.7 * count_characters(layout):
        best = device_reading
    if vision_model:
        transcript = _request_transcript(image, vision_model)
        if transcript and count_characters(transcript) >= 0.7 * count_characters(best):
            best = transcript
    return PageReading(best, has_marks=recognition is not None)


def count_characters(content: PageLayout | str | None) -> int:
    if isinstance(content, PageLayout):
        content = "".join(word.text for word in content.words)
    return sum(map(str.isalnum, content or ""))


def _accept_text(text: str) -> str:
    lines = unicodedata.normalize("NFC", text).splitlines()
    cleaned = _CONTROL_CHARACTER.sub("", "\n".join(lines)).strip()
    return cleaned if is_plausible_text(cleaned) else ""


def _restore_accents(layout: PageLayout, device_reading: str) -> PageLayout:
    """Takes the phone's spelling of words with letters that Tesseract's English model lacks."""
    device_words = set(_LETTERS.findall(device_reading))
    accented = sorted(word for word in device_words if not word.isascii())
    if not accented:
        return layout

    def restore_spelling(match: re.Match[str]) -> str:
        if match[0] in device_words:
            return match[0]
        closest = process.extractOne(match[0], accented, scorer=fuzz.ratio, score_cutoff=60)
        return closest[0] if closest and abs(len(closest[0]) - len(match[0])) <= 1 else match[0]

    def restore_word(word: Word) -> Word:
        return word._replace(text=_LETTERS.sub(restore_spelling, word.text))

    return replace(layout, words=[restore_word(word) for word in layout.words])


def _request_transcript(image: GrayImage, vision_model: "LanguageModel") -> str:
    photo = Image.fromarray(image)
    photo.thumbnail((_VISION_LONG_SIDE, _VISION_LONG_SIDE))
    jpeg = io.BytesIO()
    photo.save(jpeg, "JPEG", quality=85)
    try:
        reply = vision_model.request_json(
            PageTranscript, _VISION_INSTRUCTIONS, {}, images=[jpeg.getvalue()]
        )
    except AnalysisError as error:
        # The other readings still apply, and without one the page is reported as unreadable.
        logger.warning("vision_reading_failed", code=error.code)
        return ""
    return _accept_text(reply.text)
