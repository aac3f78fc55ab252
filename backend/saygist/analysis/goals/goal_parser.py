"""Turns a goal into weighted terms."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from saygist.analysis.goals.spelling import Spelling
from saygist.analysis.goals.terms import TermExtractor, split_words
from saygist.analysis.word_frequency import measure_rarity
from saygist.content.goal_vocabulary import GoalVocabulary, UncoveredArea

BACKGROUND_FOCUS = 0.4
CONTEXT_WORD_WEIGHT = 0.15
UNCOVERED_WORD_WEIGHT = 4.5
# The words of a phrase may be separated by this many other terms of the goal.
MAX_PHRASE_GAP = 2

_CLAUSE_BOUNDARY = re.compile(
    r"[,;:!?()–—]|\.(?!\w)| - "
    r"|\b(?=(?:because|since|so (?:that|i|we|my|the)|but|for (?:my|our|an?)|before (?:i|my|we)"
    r"|and (?:now )?(?:i|we|want|need|would|have|keep|don'?t))\b)",
    re.IGNORECASE,
)
_REQUEST = re.compile(
    r"\b(how|why|what|whats|whether|which|understand|learn|know|explain|curious|figure|about"
    r"|do not get)\b"
)
_PERSONAL_OPENING = re.compile(
    r"(and |but )?(i|im|ive|we|my|our|so|because|since|for|before|just|got|going|starting)\b"
)
_PURPOSE_OPENING = re.compile(r"(so|because|since|for|before)\b")


@dataclass(frozen=True)
class GoalTerm:
    """`weight` is the term's share of the goal's meaning.

    `focus` is below 1 in a background clause. A target need not account for an optional term.
    """

    term: str
    weight: float
    focus: float
    is_optional: bool


@dataclass(frozen=True)
class UncoveredPhrase:
    terms: frozenset[str]
    area: UncoveredArea


@dataclass(frozen=True)
class ParsedGoal:
    terms: list[GoalTerm]
    uncovered_phrases: list[UncoveredPhrase]


def contains_phrase(terms: Sequence[str], phrase: frozenset[str]) -> bool:
    window_size = len(phrase) + MAX_PHRASE_GAP
    return phrase.issubset(terms) and any(
        phrase.issubset(terms[index : index + window_size])
        for index, term in enumerate(terms)
        if term in phrase
    )


def _is_background(clause_words: list[str]) -> bool:
    """True for a clause on the learner's situation, such as "I just got a raise"."""
    clause = " ".join(clause_words)
    if _PURPOSE_OPENING.match(clause):
        return True
    return bool(_PERSONAL_OPENING.match(clause)) and not _REQUEST.search(clause)


class GoalParser:
    def __init__(
        self, vocabulary: GoalVocabulary, extractor: TermExtractor, spelling: Spelling
    ) -> None:
        self._extractor = extractor
        self._spelling = spelling
        self._context_terms = frozenset(extractor.extract_terms(vocabulary.wording.context_words))
        self._uncovered_phrases = [
            UncoveredPhrase(frozenset(extractor.extract_terms(phrase)), area)
            for area in vocabulary.uncovered
            for phrase in area.phrases
        ]

    def parse_goal(self, goal_text: str) -> ParsedGoal:
        focused_words = self._read_focused_words(goal_text)
        terms = [self._extractor.reduce_word(word) for word, _focus in focused_words]
        uncovered_phrases = [
            phrase for phrase in self._uncovered_phrases if contains_phrase(terms, phrase.terms)
        ]
        goal_terms = []
        for term, (word, focus) in zip(terms, focused_words, strict=True):
            sizes = [len(phrase.terms) for phrase in uncovered_phrases if term in phrase.terms]
            weight = self.weigh_word(word)
            if sizes:
                weight = max(weight, UNCOVERED_WORD_WEIGHT / min(sizes))
            is_optional = not sizes and (focus < 1 or term in self._context_terms)
            goal_terms.append(GoalTerm(term, weight * focus, focus, is_optional))
        return ParsedGoal(goal_terms, uncovered_phrases)

    def weigh_word(self, word: str) -> float:
        is_context = self._extractor.reduce_word(word) in self._context_terms
        return CONTEXT_WORD_WEIGHT if is_context else measure_rarity(word)

    def _read_focused_words(self, goal_text: str) -> list[tuple[str, float]]:
        """Returns each content word with its focus."""
        clauses = []
        for clause in _CLAUSE_BOUNDARY.split(goal_text.replace("’", "'")):
            words = [part for w in split_words(clause) for part in self._spelling.correct_word(w)]
            clauses.append((self._extractor.select_words(words), _is_background(words)))
        # In "I have asthma and want to understand it", the background is all there is.
        has_request = any(
            self.weigh_word(word) > CONTEXT_WORD_WEIGHT
            for words, is_background in clauses
            for word in words
            if not is_background
        )
        return [
            (word, BACKGROUND_FOCUS if is_background and has_request else 1.0)
            for words, is_background in clauses
            for word in words
        ]
