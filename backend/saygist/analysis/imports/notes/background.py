"""What the built-in library shows about English words, as a prior for ranking key phrases."""

import re
from collections import Counter
from dataclasses import dataclass
from functools import cache

from saygist.analysis.text.stems import stem_word
from saygist.content.library import load_topics_by_id

_WORD = re.compile(r"[a-z]+")


@dataclass(frozen=True)
class Background:
    """`topic_counts` counts the summaries that use a stem, and `term_counts` the keyword lists."""

    topic_counts: Counter[str]
    term_counts: Counter[tuple[str, ...]]

    def get_prior(self, stems: tuple[str, ...]) -> float:
        """Favours known key terms, and demotes words that are often used but rarely key."""
        term_count = self.term_counts[stems]
        topic_count = min(self.topic_counts[stem] for stem in stems)
        if term_count and term_count >= topic_count / 10:
            return 1.4
        return 1 / (1 + topic_count / (12 if term_count or len(stems) > 1 else 5))


@cache
def load_background() -> Background:
    topics = load_topics_by_id().values()
    return Background(
        Counter(stem for topic in topics for stem in set(_stem_words(topic.reference_summary))),
        Counter(_stem_words(keyword.term) for topic in topics for keyword in topic.keywords),
    )


def _stem_words(text: str) -> tuple[str, ...]:
    return tuple(map(stem_word, _WORD.findall(text.lower())))
