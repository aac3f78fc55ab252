"""Corrects typos toward the library's words, and rates how specific a word is."""

import math
from collections import defaultdict
from collections.abc import Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from saygist.analysis.text.stems import normalize_spelling

MIN_CORRECTED_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 7
MIN_LENGTH_FOR_WRONG_LETTER = 6
MIN_COMPOUND_PART_LENGTH = 3
MIN_WORD_WEIGHT = 0.5
MAX_WORD_WEIGHT = 3.5
# A word of this frequency has the weight 0, and each tenfold rarer word weighs 1 more.
BASE_FREQUENCY = 1e-3


def _is_plausible_typo(word: str, candidate: str) -> bool:
    """A short unknown word is often a name or an abbreviation: "Magna" is not "magma"."""
    if len(word) == MIN_CORRECTED_LENGTH:
        return sorted(word) == sorted(candidate)
    return len(word) >= MIN_LENGTH_FOR_WRONG_LETTER or set(word) <= set(candidate)


class Spelling:
    def __init__(self, word_counts: Mapping[str, int]) -> None:
        """`word_counts` holds the words that a typo can be corrected to, with their usage."""
        self._word_counts = word_counts
        self._english = SpellChecker().word_frequency
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(word_counts):
            self._words_by_initial[word[0]].append(word)

    def weigh_word(self, word: str) -> float:
        """Returns about 1 for "dog", 2 for "guitar" and 3 for "inflation"."""
        singular = word.removesuffix("s")
        count = max(self._count_english_uses(word), self._count_english_uses(singular), 1)
        weight = math.log10(BASE_FREQUENCY * self._english.total_words / count)
        return min(max(weight, MIN_WORD_WEIGHT), MAX_WORD_WEIGHT)

    def correct_word(self, word: str) -> list[str]:
        """Returns the intended word, or the two words of a compound that lacks its space.

        An English word stays as it is, even when the library lacks it: "bike" is not "bile".
        """
        is_known = word in self._word_counts or self._count_english_uses(word) > 0
        if is_known or len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return [word]
        return (
            self._find_nearest_word(word, 1)
            or self._split_compound(word)
            or (len(word) >= MIN_LENGTH_FOR_TWO_EDITS and self._find_nearest_word(word, 2))
            or [word]
        )

    def _count_english_uses(self, word: str) -> int:
        counts = self._english.dictionary
        return max(counts[word], counts[normalize_spelling(word)])

    def _find_nearest_word(self, word: str, max_distance: int) -> list[str]:
        matches = process.extract(
            word,
            self._words_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=max_distance,
            limit=None,
        )
        candidates = [match[0] for match in matches if _is_plausible_typo(word, match[0])]
        # Most typos omit, double or transpose a letter, so the intended word keeps the typed ones.
        candidates.sort(key=lambda c: (-len(set(c) & set(word)), -self._word_counts[c]))
        return candidates[:1]

    def _split_compound(self, word: str) -> list[str]:
        for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1):
            parts = [word[:index], word[index:]]
            if all(part in self._word_counts for part in parts):
                return parts
        return []
