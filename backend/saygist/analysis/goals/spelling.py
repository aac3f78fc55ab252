"""Corrects typos toward the library's words."""

from collections import defaultdict
from collections.abc import Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA

from saygist.analysis.word_frequency import count_english_uses

MIN_CORRECTED_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 7
MIN_LENGTH_FOR_WRONG_LETTER = 6
MIN_COMPOUND_PART_LENGTH = 3


def _is_plausible_typo(word: str, candidate: str) -> bool:
    """A short unknown word is often a name or an abbreviation: "Magna" is not "magma"."""
    if len(word) == MIN_CORRECTED_LENGTH:
        return sorted(word) == sorted(candidate)
    return len(word) >= MIN_LENGTH_FOR_WRONG_LETTER or set(word) <= set(candidate)


class Spelling:
    def __init__(self, word_counts: Mapping[str, int]) -> None:
        """`word_counts` holds the words that a typo can be corrected to, with their usage."""
        self._word_counts = word_counts
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(word_counts):
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> list[str]:
        """Returns the intended word, or the two words of a compound that lacks its space.

        An English word stays as it is, even when the library lacks it: "bike" is not "bile".
        """
        is_known = word in self._word_counts or count_english_uses(word) > 0
        if is_known or len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return [word]
        return (
            self._find_nearest_word(word, 1)
            or self._split_compound(word)
            or (len(word) >= MIN_LENGTH_FOR_TWO_EDITS and self._find_nearest_word(word, 2))
            or [word]
        )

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
