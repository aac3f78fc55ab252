"""Identifies the script and the language of a column of terms."""

import re
from collections import Counter
from functools import cache

from py3langid.langid import MODEL_FILE, LanguageIdentifier

from saygist.analysis.text.stop_words import FUNCTION_WORDS, parse_words

LATIN = "latin"
_SCRIPT_RANGES = {
    LATIN: "A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ",
    "cjk": "\u3040-\u30ff\u3400-\u9fff",
    "cyrillic": "\u0400-\u04ff",
    "arabic": "\u0600-\u06ff",
    "ko": "\uac00-\ud7af",
    "el": "\u0370-\u03ff\u1f00-\u1fff",
    "he": "\u0590-\u05ff",
    "hi": "\u0900-\u097f",
    "bn": "\u0980-\u09ff",
    "pa": "\u0a00-\u0a7f",
    "gu": "\u0a80-\u0aff",
    "ta": "\u0b80-\u0bff",
    "te": "\u0c00-\u0c7f",
    "kn": "\u0c80-\u0cff",
    "ml": "\u0d00-\u0d7f",
    "th": "\u0e00-\u0e7f",
    "hy": "\u0530-\u058f",
    "ka": "\u10a0-\u10ff",
    "am": "\u1200-\u137f",
}
_SCRIPT_RUN = re.compile("|".join(f"(?P<{name}>[{r}]+)" for name, r in _SCRIPT_RANGES.items()))
# For a script that several languages share: the letters that identify one, then the default.
_LANGUAGE_LETTERS = {
    "cjk": [("ja", "[\u3040-\u30ff]"), ("zh", "")],
    "cyrillic": [("uk", "[їєґі]"), ("sr", "[ђћљњ]"), ("ru", "")],
    "arabic": [("ur", "[ٹڈڑےں]"), ("fa", "[پچژگ]"), ("ar", "")],
}
_NAMED_TAGS = """
    es:Spanish fr:French de:German it:Italian pt:Portuguese nl:Dutch sv:Swedish pl:Polish tr:Turkish
    vi:Vietnamese la:Latin ja:Japanese zh:Chinese ko:Korean ru:Russian uk:Ukrainian el:Greek
    ar:Arabic fa:Persian he:Hebrew hi:Hindi th:Thai
"""
LANGUAGE_NAMES = dict(entry.split(":") for entry in _NAMED_TAGS.split())
_LATIN_LANGUAGES = parse_words("en es fr de it pt nl sv da no fi pl cs ro hu tr id vi la hr")
# From this contrast on, two sides count as being in different languages.
MIN_LANGUAGE_CONTRAST = 0.7
_SAMPLE_LENGTH = 3000
_MIN_PROBABILITY = 0.4
# Most notes are in English, and its technical terms resemble Latin.
_ENGLISH_PRIOR = 4
KANA = re.compile("[\u3040-\u30ff]")


def detect_script(text: str) -> str | None:
    """Returns the dominant script. Other scripts outweigh Latin, which annotates them."""
    counts: Counter[str] = Counter()
    for run in _SCRIPT_RUN.finditer(text[:_SAMPLE_LENGTH]):
        counts[str(run.lastgroup)] += len(run[0]) * (1 if run.lastgroup == LATIN else 4)
    return counts.most_common(1)[0][0] if counts else None


def is_english_prose(text: str) -> bool:
    words = re.findall(r"\w{2,}", text[:_SAMPLE_LENGTH].lower())
    function_words = [word for word in words if word in FUNCTION_WORDS]
    return len(function_words) >= 0.2 * len(words) and len(set(function_words)) >= 4


def detect_language(texts: list[str]) -> str | None:
    """Returns a BCP 47 tag, or None when unsure."""
    sample = " ".join(texts)[:_SAMPLE_LENGTH].lower()
    script = detect_script(sample)
    if script in _LANGUAGE_LETTERS:
        return next(tag for tag, letters in _LANGUAGE_LETTERS[script] if re.search(letters, sample))
    if script != LATIN:
        return script
    if is_english_prose(sample):
        return "en"
    language, probability = max(_rank_latin_languages(sample).items(), key=lambda entry: entry[1])
    return language if probability >= _MIN_PROBABILITY else None


def estimate_english_probability(texts: list[str]) -> float:
    sample = " ".join(texts)[:_SAMPLE_LENGTH].lower()
    if detect_script(sample) != LATIN:
        return 0
    return 1 if is_english_prose(sample) else _rank_latin_languages(sample)["en"]


def measure_language_contrast(terms: list[str], meanings: list[str]) -> float:
    """Returns 0 when both sides are in one language, up to 1 when they clearly are not."""
    scripts = [{detect_script(text) for text in side} for side in (terms, meanings)]
    if scripts != [{LATIN}, {LATIN}]:
        return float(scripts[0].isdisjoint(scripts[1]))
    return abs(estimate_english_probability(terms) - estimate_english_probability(meanings))


def _rank_latin_languages(sample: str) -> dict[str, float]:
    weights: dict[str, float] = dict(_load_identifier().rank(sample))
    weights["en"] *= _ENGLISH_PRIOR
    total = sum(weights.values())
    return {language: weight / total for language, weight in weights.items()}


@cache
def _load_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
    identifier.set_languages(sorted(_LATIN_LANGUAGES))
    return identifier
