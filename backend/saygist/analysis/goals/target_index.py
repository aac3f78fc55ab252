"""Ranks the library's targets against a goal.

A match has two measures. Its anchor is the most specific phrase of the target that the goal
contains. Its coverage is the share of the goal that the target's text accounts for. The more
specific the anchor, the less coverage is required: "photosynthesis" needs little, and "trading"
needs so much that "trading cards" is refused.
"""

from collections import Counter, defaultdict
from dataclasses import dataclass

from saygist.analysis.goals.goal_parser import GoalParser, ParsedGoal, contains_phrase
from saygist.analysis.goals.spelling import Spelling
from saygist.analysis.goals.targets import KEYWORD_STRENGTH, PHRASE_STRENGTH, Target
from saygist.analysis.goals.terms import TermExtractor, split_words
from saygist.content.goal_vocabulary import GoalVocabulary

# Cues are authored to be unambiguous, while a search phrase can lose its meaning with its
# function words.
CUE_BONUS = 1.0
MULTIWORD_BONUS = 0.75
MIN_PHRASE_WEIGHT = 1.0
MAX_REQUIRED_COVERAGE = 0.8
MIN_REQUIRED_COVERAGE = 0.25
COVERAGE_PER_ANCHOR_WEIGHT = 0.14
MIN_UNANCHORED_WEIGHT = 2.6
MAX_UNCOVERED_SHARE = 0.4
ANCHOR_RANK_FACTOR = 0.5
PHRASE_WORD_USAGE = 20


@dataclass(frozen=True)
class Phrase:
    terms: frozenset[str]
    weight: float


@dataclass(frozen=True)
class Match:
    target: Target
    anchor: Phrase
    coverage: float
    rank: float
    is_confident: bool


NO_ANCHOR = Phrase(frozenset(), 0)


class TargetIndex:
    def __init__(self, targets: list[Target], vocabulary: GoalVocabulary) -> None:
        self._extractor = TermExtractor(vocabulary.wording)
        self.parser = GoalParser(
            vocabulary, self._extractor, Spelling(_count_words(targets, vocabulary))
        )
        self._order = {target: index for index, target in enumerate(targets)}
        self._strengths = {target: self._collect_strengths(target) for target in targets}
        self._phrases = {target: self._collect_phrases(target) for target in targets}
        self._targets_by_term: dict[str, list[Target]] = defaultdict(list)
        for target, strengths in self._strengths.items():
            for term, strength in strengths.items():
                if strength >= KEYWORD_STRENGTH:
                    self._targets_by_term[term].append(target)

    def find_matches(self, goal: ParsedGoal) -> list[Match]:
        """Returns every target that shares a prominent term with `goal`, the best first."""
        targets = {t for item in goal.terms for t in self._targets_by_term.get(item.term, ())}
        matches = [self._match_target(target, goal) for target in targets]
        return sorted(matches, key=lambda m: (-round(m.rank, 6), self._order[m.target]))

    def _match_target(self, target: Target, goal: ParsedGoal) -> Match:
        strengths = self._strengths[target]
        excluded_terms = {
            term
            for phrase in goal.uncovered_phrases
            if not any(phrase.terms <= own.terms for own in self._phrases[target])
            for term in phrase.terms
        }
        total_weight = covered_weight = prominent_weight = excluded_weight = 0.0
        for item in goal.terms:
            total_weight += item.weight
            if item.term in excluded_terms:
                excluded_weight += item.weight
                continue
            strength = strengths.get(item.term, 0)
            covered_weight += item.weight * strength
            prominent_weight += item.weight * (strength >= KEYWORD_STRENGTH)

        anchor = self._find_anchor(target, goal, excluded_terms)
        coverage = covered_weight / total_weight
        required_coverage = 1 - COVERAGE_PER_ANCHOR_WEIGHT * anchor.weight
        required_coverage = min(
            max(required_coverage, MIN_REQUIRED_COVERAGE), MAX_REQUIRED_COVERAGE
        )
        is_confident = (
            coverage >= required_coverage
            and excluded_weight <= MAX_UNCOVERED_SHARE * total_weight
            and (anchor is not NO_ANCHOR or prominent_weight >= MIN_UNANCHORED_WEIGHT)
        )
        rank = covered_weight + ANCHOR_RANK_FACTOR * anchor.weight
        return Match(target, anchor, coverage, rank, is_confident)

    def _find_anchor(self, target: Target, goal: ParsedGoal, excluded_terms: set[str]) -> Phrase:
        terms = [item.term for item in goal.terms if item.term not in excluded_terms]
        term_set = frozenset(terms)
        anchors = [
            Phrase(p.terms, p.weight * max(t.focus for t in goal.terms if t.term in p.terms))
            for p in self._phrases[target]
            if p.terms <= term_set and contains_phrase(terms, p.terms)
        ]
        return max(anchors, key=lambda anchor: anchor.weight, default=NO_ANCHOR)

    def _collect_strengths(self, target: Target) -> dict[str, float]:
        texts = {**target.texts_by_strength, PHRASE_STRENGTH: [*target.cues, *target.phrases]}
        return {
            term: strength
            for strength in sorted(texts)
            for text in texts[strength]
            for term in self._extractor.extract_terms(text)
        }

    def _collect_phrases(self, target: Target) -> list[Phrase]:
        cues = [self._build_phrase(text, CUE_BONUS) for text in target.cues]
        phrases = [self._build_phrase(text, 0) for text in target.phrases]
        return [phrase for phrase in cues + phrases if phrase.weight >= MIN_PHRASE_WEIGHT]

    def _build_phrase(self, text: str, bonus: float) -> Phrase:
        words = self._extractor.select_words(split_words(text))
        if not words:
            return NO_ANCHOR
        weight = sum(map(self.parser.weigh_word, words)) + MULTIWORD_BONUS * (len(words) > 1)
        return Phrase(frozenset(map(self._extractor.reduce_word, words)), weight + bonus)


def _count_words(targets: list[Target], vocabulary: GoalVocabulary) -> Counter[str]:
    """Counts the words that a typo can be corrected to. Words that name a target count more."""
    wording = vocabulary.wording
    names = [
        *(text for target in targets for text in (*target.cues, *target.phrases)),
        *(phrase for area in vocabulary.uncovered for phrase in area.phrases),
        *(synonym for synonyms in wording.synonyms.values() for synonym in synonyms),
        wording.ignored_words,
        wording.context_words,
    ]
    other_texts = {
        text for t in targets for texts in t.texts_by_strength.values() for text in texts
    }
    counts = Counter(word for text in other_texts for word in split_words(text))
    for text in names:
        counts.update(dict.fromkeys(split_words(text), PHRASE_WORD_USAGE))
    return counts
