"""Statistics of English explanations, counted from the built-in library once per process."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache, lru_cache
from itertools import pairwise

from saygist.analysis.scoring.lexicon import get_concept
from saygist.analysis.text.stop_words import FUNCTION_WORDS
from saygist.analysis.text.tokens import Token, tokenize_text
from saygist.content.library import load_topics_by_id
from saygist.content.models import KeyPoint, LibraryTopic, Misconception

_SUFFIXES = ("ing", "ed", "ly", "s")
_PAIR_COUNT_SMOOTHING = 1.0


class Corpus:
    def __init__(self, documents: Iterable[Sequence[str]]) -> None:
        """Each of `documents` holds the texts of one topic."""
        document_counts: Counter[str] = Counter()
        self._class_counts: Counter[str] = Counter()
        self._pair_counts: Counter[tuple[str, str]] = Counter()
        document_count = 0
        for texts in documents:
            tokens = tokenize_text(" ".join(texts))
            word_classes = [_classify_word(token.word) for token in tokens]
            document_counts.update({get_concept(token.stem) for token in tokens})
            self._class_counts.update(word_classes)
            self._pair_counts.update(pairwise(word_classes))
            document_count += 1
        self._token_count = self._class_counts.total()
        self._rarities = {
            concept: math.log((document_count + 1) / count) / math.log(document_count + 1)
            for concept, count in document_counts.items()
        }

    def contains_concept(self, concept: str) -> bool:
        return concept in self._rarities

    def get_rarity(self, concept: str) -> float:
        """Returns the inverse document frequency of `concept`, scaled to the range 0 to 1."""
        return self._rarities.get(concept, 1.0)

    def measure_word_order(self, tokens: Sequence[Token]) -> float:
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


@cache
def load_corpus() -> Corpus:
    return Corpus(_list_texts(topic) for topic in load_topics_by_id().values())


def _list_texts(topic: LibraryTopic) -> list[str]:
    claims: list[KeyPoint | Misconception] = [
        *topic.rubric.key_points,
        *topic.rubric.misconceptions,
    ]
    return [topic.reference_summary, *(text for claim in claims for text in claim.wordings)]


@lru_cache(maxsize=100_000)
def _classify_word(word: str) -> str:
    """A function word is its own class, and other words are classed by suffix."""
    if word in FUNCTION_WORDS:
        return word
    return "-" + next((suffix for suffix in _SUFFIXES if word.endswith(suffix)), "")
