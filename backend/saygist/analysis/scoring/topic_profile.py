"""Compiles a topic into the weighted terms that a transcript is matched against."""

import textwrap
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from saygist.analysis.scoring.contracts import ScoringTopic
from saygist.analysis.scoring.corpus import Corpus, load_corpus
from saygist.analysis.scoring.false_claims import compile_false_claims
from saygist.analysis.scoring.passage import Passage, Term, parse_topic_text, split_sentences
from saygist.analysis.scoring.statements import Statement, StatementIndex
from saygist.content.library import load_topics_by_id
from saygist.content.models import KeyPoint, Keyword

MAX_DERIVED_KEY_POINT_COUNT = 6
MAX_DERIVED_LABEL_LENGTH = 140
TITLE_TERM_FACTOR = 0.3
GUIDE_QUESTION_TERM_FACTOR = 0.8
BASE_TERM_WEIGHT = 0.45


@dataclass(frozen=True)
class KeyPointProfile:
    """`wordings` maps the concepts of each wording to the sum of their `weights`."""

    label: str
    follow_up_question: str
    wordings: Mapping[frozenset[str], float]
    weights: Mapping[str, float]
    is_derived: bool


class KeywordIndex:
    """Gives a keyword's term and all its aliases one shared concept."""

    def __init__(self, keywords: Sequence[Keyword]) -> None:
        self._phrases: dict[str, list[tuple[list[str], str]]] = {}
        for keyword in keywords:
            for phrase in (keyword.term, *keyword.aliases):
                if stems := [token.stem for token in parse_topic_text(phrase).tokens]:
                    self._phrases.setdefault(stems[0], []).append((stems, f"#{keyword.term}"))

    def find_terms(self, passage: Passage) -> list[Term]:
        stems = [token.stem for token in passage.tokens]
        return [
            Term(concept, index + len(phrase) - 1)
            for index, stem in enumerate(stems)
            if stem in self._phrases
            for phrase, concept in self._phrases[stem]
            if stems[index : index + len(phrase)] == phrase
        ]


class TopicProfile:
    def __init__(self, topic: ScoringTopic, corpus: Corpus) -> None:
        self.topic = topic
        self.corpus = corpus
        self.title = parse_topic_text(topic.title)
        self.summary = parse_topic_text(topic.reference_summary)
        self.guide_questions = [parse_topic_text(text) for text in topic.guide_questions]
        self.keyword_index = KeywordIndex(topic.keywords)
        self._title_concepts = {term.concept for term in self.title.terms}
        self._question_concepts = {
            term.concept for question in self.guide_questions for term in question.terms
        }
        key_points = list_key_points(topic)
        self.key_points = self._compile_key_points(key_points)
        self.statements = StatementIndex(_list_statements(topic, key_points))
        self.false_claims = compile_false_claims(
            topic.rubric.misconceptions if topic.rubric else [],
            self.statements.passages,
            self.get_weight,
        )
        passages = [
            *self.statements.passages,
            *(wording.passage for claim in self.false_claims for wording in claim.wordings),
        ]
        self.stems = {token.stem for passage in passages for token in passage.tokens}

    def get_weight(self, concept: str) -> float:
        """Rare concepts weigh most. Those that the learner was shown weigh less."""
        weight = BASE_TERM_WEIGHT + (1 - BASE_TERM_WEIGHT) * self.corpus.get_rarity(concept)
        if concept in self._title_concepts:
            return weight * TITLE_TERM_FACTOR
        return weight * GUIDE_QUESTION_TERM_FACTOR if concept in self._question_concepts else weight

    def sum_weights(self, concepts: Iterable[str]) -> float:
        return sum(map(self.get_weight, concepts))

    def _collect_concepts(self, text: str) -> frozenset[str]:
        passage = parse_topic_text(text)
        terms = (*passage.terms, *self.keyword_index.find_terms(passage))
        return frozenset([term.concept for term in terms])

    def _compile_key_points(self, key_points: Sequence[KeyPoint]) -> list[KeyPointProfile]:
        all_wordings = [
            [self._collect_concepts(text) for text in (point.label, *point.wordings)]
            for point in key_points
        ]
        vocabularies = [frozenset[str]().union(*wordings) for wordings in all_wordings]
        # A concept that several key points share says less about which one was meant.
        use_counts = Counter(concept for vocabulary in vocabularies for concept in vocabulary)
        weights = {
            concept: self.get_weight(concept) / use_count**0.5
            for concept, use_count in use_counts.items()
        }
        return [
            KeyPointProfile(
                point.label,
                point.follow_up_question,
                {item: sum(weights[concept] for concept in item) for item in wordings if item},
                {concept: weights[concept] for concept in vocabulary},
                is_derived=self.topic.rubric is None,
            )
            for point, wordings, vocabulary in zip(
                key_points, all_wordings, vocabularies, strict=True
            )
        ]


@cache
def load_library_profiles() -> dict[str, TopicProfile]:
    """Compiles every built-in topic once per process. The keys are titles."""
    return {
        topic.title: TopicProfile(ScoringTopic.model_validate(topic), load_corpus())
        for topic in load_topics_by_id().values()
    }


def list_key_points(topic: ScoringTopic) -> list[KeyPoint]:
    return topic.rubric.key_points if topic.rubric else _derive_key_points(topic.reference_summary)


def _list_statements(topic: ScoringTopic, key_points: Sequence[KeyPoint]) -> list[Statement]:
    corrections = {text: text for text in split_sentences(topic.reference_summary)}
    if topic.rubric:
        for point in key_points:
            corrections[point.label] = f"{point.label}."
            corrections |= {text: f"{point.label}: {text}." for text in point.wordings}
        corrections |= {item.correction: item.correction for item in topic.rubric.misconceptions}
    return [Statement(parse_topic_text(text), shown) for text, shown in corrections.items()]


def _derive_key_points(summary: str) -> list[KeyPoint]:
    """Takes the sentences of `summary` that have the most terms, in their original order."""
    sentences = [text for text in split_sentences(summary) if parse_topic_text(text).terms]
    by_term_count = sorted(sentences, key=lambda text: -len(parse_topic_text(text).terms))
    selected = by_term_count[:MAX_DERIVED_KEY_POINT_COUNT]
    key_points = []
    for sentence in dict.fromkeys(text for text in sentences if text in selected):
        label = textwrap.shorten(sentence, MAX_DERIVED_LABEL_LENGTH, placeholder="…").rstrip(".")
        question = f"How would you put this in your own words: “{label}”?"
        key_points.append(KeyPoint(label=label, wordings=[sentence], follow_up_question=question))
    return key_points
