"""What the order of words says about a text: whether it is sentences, and where they end."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import lru_cache
from itertools import pairwise, repeat

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.text.stop_words import FUNCTION_WORDS

_SUFFIXES = ("ing", "ed", "ly", "s")
_PAIR_COUNT_SMOOTHING = 1.0
_BOUNDARY_COUNT_SMOOTHING = 4.0

Context = tuple[str, ...]


class WordOrderModel:
    def __init__(self, passages: Iterable[Passage]) -> None:
        """`passages` is punctuated prose."""
        self._class_counts: Counter[str] = Counter()
        self._pair_counts: Counter[tuple[str, str]] = Counter()
        self._context_counts: Counter[Context] = Counter()
        self._boundary_counts: Counter[Context] = Counter()
        for passage in passages:
            word_classes = _classify_words(passage.words)
            self._class_counts.update(word_classes)
            self._pair_counts.update(pairwise(word_classes))
            for index, (left, right) in enumerate(_describe_gaps(passage.words), start=1):
                contexts = [(), *_list_contexts(left), *_list_contexts(right)]
                self._context_counts.update(contexts)
                if passage.has_punctuation_before(index):
                    self._boundary_counts.update(contexts)
        self._token_count = self._class_counts.total()
        self._boundary_prior = self._boundary_counts[()] / self._context_counts[()]
        self._rate_pair = lru_cache(maxsize=20_000)(self._compute_pair_rating)
        self._rate_side = lru_cache(maxsize=20_000)(self._compute_side_rating)

    def measure_fluency(self, words: Sequence[str]) -> float:
        """Returns the mean pointwise mutual information of adjacent word classes.

        It is positive for English sentences and negative for words in a random order.
        """
        pairs = pairwise(_classify_words(words))
        return sum(map(self._rate_pair, pairs)) / max(1, len(words) - 1)

    def rate_gaps(self, words: Sequence[str]) -> list[float]:
        """Returns the naive Bayes log odds that punctuation belongs between each two words."""
        prior_rating = _compute_log_odds(self._boundary_prior)
        return [
            self._rate_side(left) + self._rate_side(right) - prior_rating
            for left, right in _describe_gaps(words)
        ]

    def _compute_pair_rating(self, pair: tuple[str, str]) -> float:
        first, second = pair
        expected_count = self._class_counts[first] * self._class_counts[second] / self._token_count
        return math.log(
            (self._pair_counts[pair] + _PAIR_COUNT_SMOOTHING)
            / (expected_count + _PAIR_COUNT_SMOOTHING)
        )

    def _compute_side_rating(self, side: Context) -> float:
        probability = self._boundary_prior
        for context in _list_contexts(side):
            probability = (
                self._boundary_counts[context] + _BOUNDARY_COUNT_SMOOTHING * probability
            ) / (self._context_counts[context] + _BOUNDARY_COUNT_SMOOTHING)
        return _compute_log_odds(probability)


def _compute_log_odds(probability: float) -> float:
    return math.log(probability / (1 - probability))


def _describe_gaps(words: Sequence[str]) -> Iterable[tuple[Context, Context]]:
    """Describes each side of each gap by the nearest word's class and one further detail."""
    classes = [*_classify_words(words), ""]
    left_sides = zip(repeat("left"), classes, words)
    right_sides = zip(repeat("right"), classes[1:], classes[2:])
    return zip(left_sides, right_sides, strict=False)


def _list_contexts(side: Context) -> list[Context]:
    """Returns the general context, without the detail, and then the specific one."""
    return [side[:-1], side]


def _classify_words(words: Sequence[str]) -> list[str]:
    return list(map(_classify_word, words))


@lru_cache(maxsize=100_000)
def _classify_word(word: str) -> str:
    """A function word is its own class, and other words are classed by suffix."""
    if word in FUNCTION_WORDS:
        return word
    return "-" + next((suffix for suffix in _SUFFIXES if word.endswith(suffix)), "")
