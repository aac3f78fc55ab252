"""Recognizes the printed text of one page image."""

import re
from dataclasses import dataclass
from statistics import median

import numpy as np

from saygist.analysis.imports.layout.geometry import PageLayout, Word
from saygist.analysis.imports.patterns import CJK
from saygist.analysis.imports.reading.files import GrayImage
from saygist.analysis.imports.reading.page_image import (
    estimate_uprightness,
    remove_rules,
    straighten_page,
)
from saygist.analysis.imports.reading.tesseract import (
    RecognizedLine,
    RecognizedWord,
    Segmentation,
    list_extra_languages,
    recognize_lines,
)

# Mean word confidence is above 75 for print, and below 55 for handwriting and noise.
MIN_CONFIDENCE = 62
HIGH_CONFIDENCE = 80
_MIN_COLUMNS_CONFIDENCE = 30
_ENGLISH_CONFIDENCE = 92
_CERTAIN_UPRIGHTNESS = 0.3
_MIN_WORD_CONFIDENCE = 40
_MISREAD_BULLET = re.compile(r"[e¢°«»©®*+=■.oO0‘\"@]{1,2}")
_CJK_CHARACTER = re.compile(f"[{CJK}]")


@dataclass(frozen=True)
class Recognition:
    """`confidence` is Tesseract's mean over characters, from 0 to 100."""

    layout: PageLayout
    confidence: float


def recognize_page(photo: GrayImage) -> Recognition | None:
    """Returns None when the image has nothing shaped like text."""
    page = straighten_page(photo)
    if page is None:
        return None
    uprightness = estimate_uprightness(page)
    orientations = [page, np.ascontiguousarray(page[::-1, ::-1])]
    if uprightness < -_CERTAIN_UPRIGHTNESS / 2:
        orientations.reverse()
    extra_languages = list_extra_languages()

    page, languages = orientations[0], ["eng"]
    best = _recognize_upright(page, languages)
    if extra_languages and best.confidence < _ENGLISH_CONFIDENCE:
        languages += extra_languages
        best = _choose_better(best, _recognize_upright(page, languages))
    if best.confidence < MIN_CONFIDENCE + 8 and abs(uprightness) < _CERTAIN_UPRIGHTNESS:
        flipped = _recognize_upright(orientations[1], languages)
        if flipped.confidence > best.confidence:
            page, best = orientations[1], flipped
    if _MIN_COLUMNS_CONFIDENCE <= best.confidence < HIGH_CONFIDENCE + 5:
        # A single block finds the most words, except in columns whose lines are not level.
        best = _choose_better(best, _recognize_upright(page, languages, Segmentation.AUTOMATIC))
    return best


def _choose_better(first: Recognition, second: Recognition) -> Recognition:
    is_better = second.confidence > first.confidence + 1
    has_similar_length = len(second.layout.words) >= 0.85 * len(first.layout.words)
    return second if is_better and (has_similar_length or first.confidence < 70) else first


def _recognize_upright(
    page: GrayImage, languages: list[str], segmentation: Segmentation = Segmentation.SINGLE_BLOCK
) -> Recognition:
    cleaned, horizontal_rules, vertical_rules = remove_rules(page)
    lines = recognize_lines(cleaned, languages, segmentation)
    words = [word for line in lines for run in _split_runs(line) for word in _remove_noise(run)]
    height, width = page.shape
    layout = PageLayout(width, height, words, horizontal_rules, vertical_rules, is_recognized=True)
    long_words = [word for line in lines for word in line if _is_substantial(word)]
    return Recognition(layout, _measure_confidence(long_words))


def _is_substantial(word: RecognizedWord) -> bool:
    """Specks are read as one or two characters, often with high confidence."""
    text = word.word.text
    return sum(map(str.isalnum, text)) >= 3 or _CJK_CHARACTER.match(text) is not None


def _measure_confidence(words: list[RecognizedWord]) -> float:
    total = sum(word.confidence * len(word.word.text) for word in words)
    return total / max(sum(len(word.word.text) for word in words), 1)


def _split_runs(line: RecognizedLine) -> list[RecognizedLine]:
    runs = [[line[0]]]
    for word in line[1:]:
        if word.word.left - runs[-1][-1].word.right > 2 * word.word.size:
            runs.append([])
        runs[-1].append(word)
    return runs


def _remove_noise(run: RecognizedLine) -> list[Word]:
    """Drops a run that is a misread picture or page edge, and repairs a misread bullet."""
    words = [word.word for word in run]
    confidence = median(word.confidence for word in run)
    text = "".join(word.text for word in words)
    if not any(map(_is_substantial, run)):
        is_short_cell = confidence >= HIGH_CONFIDENCE - 10 and any(map(str.isalnum, text))
        return words if is_short_cell else []
    if confidence < _MIN_WORD_CONFIDENCE and (len(run) > 2 or len(text) < 4):
        return []
    if len(words) > 1 and _MISREAD_BULLET.fullmatch(words[0].text):
        has_marker_gap = words[1].left - words[0].right > 0.45 * words[0].size
        if has_marker_gap or not words[0].text.isalnum():
            words[0] = words[0]._replace(text="•")
    return [word for word in words if word.text not in ("|", "_")]
