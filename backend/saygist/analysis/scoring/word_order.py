"""What the order of words says about a text: whether it is sentences, and where they end."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import lru_cache
from itertools import chain, pairwise

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.text.stop_words import FUNCTION_WORDS
from saygist.analysis.text.tokens import Token

_SUFFIXES = ("ing", "ed", "ly", "s")
_PAIR_COUNT_SMOOTHING = 1.0
_BOUNDARY_COUNT_SMOOTHING = 4.0

Contexts = tuple[str, ...]


class WordOrderModel:
    def __init__(self, passages: Iterable[Passage]) -> None:
        """`passages` is punctuated prose."""
        self._class_counts: Counter[str] = Counter()
        self._pair_counts: Counter[tuple[str, str]] = Counter()
        self._context_counts: Counter[str] = Counter()
        self._boundary_counts: Counter[str] = Counter()
        for passage in passages:
            word_classes = [_classify_word(token.word) for token in passage.tokens]
            self._class_counts.update(word_classes)
            self._pair_counts.update(pairwise(word_classes))
            for index in range(1, len(passage.tokens)):
                contexts = ["", *chain(*_list_contexts(passage.tokens, index))]
                self._context_counts.update(contexts)
                if passage.has_punctuation_before(index):
                    self._boundary_counts.update(contexts)
        self._token_count = self._class_counts.total()
        self._boundary_prior = self._boundary_counts[""] / self._context_counts[""]
        self._rate_side = lru_cache(maxsize=20_000)(self._compute_side_rating)

    def measure_fluency(self, tokens: Sequence[Token]) -> float:
        """Returns the mean pointwise mutual information of adjacent word classes.

        It is positive for English sentences and negative for words in a random order.
        """
        total = 0.0
        for first, second in pairwise(_classify_word(token.word) for token in tokens):
            expected_count = (
                self._class_counts[first] * self._class_counts[second] / self._token_count
            )
            total += math.log(
                (self._pair_counts[first, second] + _PAIR_COUNT_SMOOTHING)
                / (expected_count + _PAIR_COUNT_SMOOTHING)
            )
        return total / max(1, len(tokens) - 1)

    def rate_boundary(self, tokens: Sequence[Token], index: int) -> float:
        """Returns the naive Bayes log odds that punctuation belongs before token `index`."""
        left, right = _list_contexts(tokens, index)
        return self._rate_side(left) + self._rate_side(right) - self._rate_side(())

    def _compute_side_rating(self, contexts: Contexts) -> float:
        probability = self._boundary_prior
        for context in contexts:
            probability = (
                self._boundary_counts[context] + _BOUNDARY_COUNT_SMOOTHING * probability
            ) / (self._context_counts[context] + _BOUNDARY_COUNT_SMOOTHING)
        return math.log(probability / (1 - probability))


def _list_contexts(tokens: Sequence[Token], index: int) -> tuple[Contexts, Contexts]:
    """Describes each side of the gap before `index`, from the general to the specific."""
    previous, word = tokens[index - 1].word, tokens[index].word
    word_class = _classify_word(word)
    following_class = _classify_word(tokens[index + 1].word) if index + 1 < len(tokens) else ""
    return (
        (f"{_classify_word(previous)} |", f"word {previous} |"),
        (f"| {word_class}", f"| {word_class} {following_class}"),
    )


@lru_cache(maxsize=100_000)
def _classify_word(word: str) -> str:
    """A function word is its own class, and other words are classed by suffix."""
    if word in FUNCTION_WORDS:
        return word
    return "-" + next((suffix for suffix in _SUFFIXES if word.endswith(suffix)), "")
