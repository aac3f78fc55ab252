"""Recognizes the printed text of one page image."""

import re
from dataclasses import dataclass
from statistics import median

import numpy as np

from saygist.analysis.imports.layout.geometry import PageLayout, Word
from saygist.analysis.imports.notes.languages import is_english_prose
from saygist.analysis.imports.patterns import CJK_CHARACTER
from saygist.analysis.imports.reading.files import GrayImage
from saygist.analysis.imports.reading.gutters import cut_at_gutters
from saygist.analysis.imports.reading.page_image import (
    estimate_uprightness,
    remove_rules,
    straighten_page,
)
from saygist.analysis.imports.reading.tesseract import (
    RecognizedLine,
    RecognizedWord,
    detect_script,
    list_extra_languages,
    recognize_lines,
)

# Mean word confidence is above 75 for print, and below 55 for handwriting and noise.
MIN_CONFIDENCE = 62
HIGH_CONFIDENCE = 80
_CERTAIN_CONFIDENCE = 92
_UPSIDE_DOWN_CONFIDENCE = 42
_CERTAIN_UPRIGHTNESS = 0.3
_MIN_WORD_CONFIDENCE = 40
_MISREAD_BULLET = re.compile(r"[e¢°«»©®*+=■.oO0‘\"@]{1,2}")
_MISREAD_NUMBER = re.compile(r"\d{1,2}, [A-Z]")
_CJK_SCRIPTS = ("Hangul", "Korean", "Han", "Japanese", "Katakana", "Hiragana")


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
    orientations = [page, page[::-1, ::-1]]
    if uprightness < -_CERTAIN_UPRIGHTNESS / 2:
        orientations.reverse()
    extra_languages = list_extra_languages()

    best = _recognize_upright(orientations[0], ["eng"], is_condensed=True)
    if best.confidence < _CERTAIN_CONFIDENCE:
        best = _recognize_upright(orientations[0], ["eng"])
    languages = [*extra_languages, "eng"]
    is_english = is_english_prose(" ".join(word.text for word in best.layout.words))
    if extra_languages and not (is_english and best.confidence >= _CERTAIN_CONFIDENCE):
        best = _choose_better(best, _recognize_upright(orientations[0], languages))
    is_orientation_certain = abs(uprightness) >= _CERTAIN_UPRIGHTNESS
    if best.confidence < (
        _UPSIDE_DOWN_CONFIDENCE if is_orientation_certain else MIN_CONFIDENCE + 8
    ):
        best = _choose_better(best, _recognize_upright(orientations[1], languages))
    return best


def _choose_better(first: Recognition, second: Recognition) -> Recognition:
    return second if second.confidence > first.confidence - 1 else first


def _recognize_upright(
    page: GrayImage, languages: list[str], is_condensed: bool = False
) -> Recognition:
    cleaned, horizontal_rules, vertical_rules = remove_rules(page)
    lines = recognize_lines(cut_at_gutters(cleaned), languages, is_condensed)
    runs = _remove_stray_runs([run for line in lines for run in _split_runs(line)])
    words = _unify_sizes([word for run in runs for word in _remove_noise(run)])
    height, width = page.shape
    layout = PageLayout(width, height, words, horizontal_rules, vertical_rules, is_recognized=True)
    long_words = [word for line in lines for word in line if _is_substantial(word)]
    confidence = _measure_confidence(long_words)
    is_doubtful = not is_condensed and MIN_CONFIDENCE <= confidence < HIGH_CONFIDENCE
    if is_doubtful and _has_unread_script(cleaned, long_words):
        confidence = MIN_CONFIDENCE - 1
    return Recognition(layout, confidence)


def _has_unread_script(page: GrayImage, words: list[RecognizedWord]) -> bool:
    """Whether the doubtful words are in another script, which makes their reading noise."""
    remainder = np.full_like(page, 255)
    for word in (word.word for word in words if word.confidence < HIGH_CONFIDENCE + 10):
        top, bottom = int(word.baseline - word.size), int(word.baseline + 0.35 * word.size)
        box = np.s_[max(top, 0) : bottom, max(int(word.left) - 2, 0) : int(word.right) + 2]
        remainder[box] = page[box]
    name, confidence = detect_script(remainder) or ("Latin", 0)
    # Noise also gets a script at confidence 0, but not one of the CJK scripts.
    return name in _CJK_SCRIPTS or (name not in ("Latin", "Fraktur") and confidence > 0)


def _remove_stray_runs(runs: list[RecognizedLine]) -> list[RecognizedLine]:
    """Drops the doubtful text outside the box of the certain text: page edges and the desk."""
    certain = [
        word.word
        for run in runs
        for word in run
        if word.confidence >= HIGH_CONFIDENCE and _is_substantial(word)
    ]
    if not certain:
        return runs
    left, right = min(word.left for word in certain), max(word.right for word in certain)
    top, bottom = min(w.baseline for w in certain), max(w.baseline for w in certain)

    def is_stray(word: Word) -> bool:
        margin = 1.5 * word.size
        is_beside = word.right < left - margin or word.left > right + margin
        is_beyond = not top - margin <= word.baseline <= bottom + margin
        return is_beyond or (is_beside and not word.text[0].isdecimal())

    return [run for run in runs if len(run) > 3 or not all(is_stray(word.word) for word in run)]


def _unify_sizes(words: list[Word]) -> list[Word]:
    """Tesseract's estimate varies with a line's letters, so near-median sizes become the median."""
    typical = median(word.size for word in words) if words else 0
    return [word._replace(size=typical) if word.size < 1.25 * typical else word for word in words]


def _is_substantial(word: RecognizedWord) -> bool:
    """Specks are read as one or two characters, often with high confidence."""
    text = word.word.text
    return sum(map(str.isalnum, text)) >= 3 or CJK_CHARACTER.match(text) is not None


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
    """Drops a run that is a misread picture or page edge, and repairs a list marker."""
    words = [word.word for word in run]
    confidence = median(word.confidence for word in run)
    text = "".join(word.text for word in words)
    if not any(map(_is_substantial, run)):
        is_short_cell = confidence >= HIGH_CONFIDENCE - 10 and any(map(str.isalnum, text))
        return words if is_short_cell and text not in ("i", "l", "e") else []
    if confidence < _MIN_WORD_CONFIDENCE and (len(run) > 2 or len(text) < 4):
        return []
    if len(words) > 1 and _MISREAD_BULLET.fullmatch(words[0].text):
        has_marker_gap = words[1].left - words[0].right > 0.45 * words[0].size
        if has_marker_gap or not words[0].text.isalnum():
            words[0] = words[0]._replace(text="•")
    if len(words) > 1 and _MISREAD_NUMBER.match(f"{words[0].text} {words[1].text}"):
        words[0] = words[0]._replace(text=words[0].text.replace(",", "."))
    return [word for word in words if word.text not in ("|", "_")]
