"""Statistics of English explanations, counted from the built-in library once per process."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import cache

from saygist.analysis.scoring.passage import parse_topic_text, split_sentences
from saygist.analysis.scoring.word_order import WordOrderModel
from saygist.content.library import load_topics_by_id
from saygist.content.models import LibraryTopic

# Commoner concepts do not tell topics apart.
MIN_DISTINCTIVE_RARITY = 0.4


class Corpus:
    def __init__(self, topics: Sequence[LibraryTopic]) -> None:
        self.word_order = WordOrderModel(
            parse_topic_text(topic.reference_summary) for topic in topics
        )
        self._titles = {topic.title for topic in topics}
        self._titles_by_concept: defaultdict[str, list[str]] = defaultdict(list)
        for topic in topics:
            for concept in _collect_concepts(topic):
                self._titles_by_concept[concept].append(topic.title)
        self._rarities = {
            concept: 1 - math.log(len(titles), len(topics))
            for concept, titles in self._titles_by_concept.items()
        }

    def contains_concept(self, concept: str) -> bool:
        return concept in self._rarities

    def get_rarity(self, concept: str) -> float:
        """Returns the inverse document frequency of `concept`, scaled to the range 0 to 1."""
        return self._rarities.get(concept, 1.0)

    def measure_focus(self, title: str, concepts: Iterable[str]) -> float:
        """Returns how well `concepts` fits the topic `title`, as a share of the best topic's fit.

        Returns 1 for a topic outside the library.
        """
        fits: defaultdict[str, float] = defaultdict(float)
        for concept in set(concepts):
            if (rarity := self._rarities.get(concept, 0)) >= MIN_DISTINCTIVE_RARITY:
                for other_title in self._titles_by_concept[concept]:
                    fits[other_title] += rarity
        return fits[title] / max(fits.values()) if fits and title in self._titles else 1.0


@cache
def load_corpus() -> Corpus:
    return Corpus(list(load_topics_by_id().values()))


def _collect_concepts(topic: LibraryTopic) -> set[str]:
    texts = [
        topic.title,
        *topic.guide_questions,
        *split_sentences(topic.reference_summary),
        *(text for keyword in topic.keywords for text in (keyword.term, *keyword.aliases)),
        *(text for point in topic.rubric.key_points for text in (point.label, *point.wordings)),
        *(
            text
            for item in topic.rubric.misconceptions
            for text in (item.correction, *item.wordings)
        ),
    ]
    return {term.concept for text in texts for term in parse_topic_text(text).terms}
