"""How often everyday English uses a word."""

import math
from functools import cache, lru_cache

from spellchecker import SpellChecker, WordFrequency

from saygist.analysis.text.stems import normalize_spelling

MIN_RARITY = 0.5
MAX_RARITY = 3.5
# A word of this frequency has the rarity 0, and each tenfold rarer word has 1 more.
BASE_FREQUENCY = 1e-3


def count_english_uses(word: str) -> int:
    counts = _load_frequencies().dictionary
    return max(counts[word], counts[normalize_spelling(word)])


@lru_cache(maxsize=50_000)
def measure_rarity(word: str) -> float:
    """Returns about 1 for "dog", 2 for "guitar" and 3 for "inflation". `word` is in lower case."""
    count = max(count_english_uses(word), count_english_uses(word.removesuffix("s")), 1)
    rarity = math.log10(BASE_FREQUENCY * _load_frequencies().total_words / count)
    return min(max(rarity, MIN_RARITY), MAX_RARITY)


@cache
def _load_frequencies() -> WordFrequency:
    return SpellChecker().word_frequency
