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
# The required coverage falls linearly between these two anchor weights.
WEAK_ANCHOR_WEIGHT = 1.75
STRONG_ANCHOR_WEIGHT = 4.1
MIN_UNANCHORED_WEIGHT = 2.6
ANCHOR_RANK_FACTOR = 0.5
PHRASE_WORD_USAGE = 20


@dataclass(frozen=True)
class Phrase:
    terms: frozenset[str]
    bonus: float


@dataclass(frozen=True)
class Anchor:
    terms: frozenset[str]
    weight: float


@dataclass(frozen=True)
class Match:
    target: Target
    anchor: Anchor
    coverage: float
    rank: float
    is_confident: bool


NO_ANCHOR = Anchor(frozenset(), 0)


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
        terms = [item.term for item in goal.terms]
        phrases = [p for p in self._phrases[target] if contains_phrase(terms, p.terms)]
        # "French" is outside the library, except for a target that has "French Revolution".
        excluded_terms = {
            term
            for uncovered in goal.uncovered_phrases
            if not any(uncovered.terms <= phrase.terms for phrase in phrases)
            for term in uncovered.terms
        }
        weights = {i.term: i.weight for i in goal.terms if i.term not in excluded_terms}
        anchors = [
            Anchor(phrase.terms, _weigh_anchor(phrase, goal))
            for phrase in phrases
            if phrase.terms.isdisjoint(excluded_terms)
        ]
        anchor = max(anchors, key=lambda candidate: candidate.weight, default=NO_ANCHOR)

        strengths = {term: self._strengths[target].get(term, 0) for term in weights}
        covered_weight = sum(weights[term] * strengths[term] for term in weights)
        missed_weight = sum(
            item.weight * (1 - strengths.get(item.term, 0))
            for item in goal.terms
            if not item.is_optional
        )
        coverage = covered_weight / (covered_weight + missed_weight) if covered_weight else 0
        excluded_weight = sum(item.weight for item in goal.terms if item.term in excluded_terms)
        if anchor is NO_ANCHOR:
            is_specific = not target.is_broad and covered_weight >= MIN_UNANCHORED_WEIGHT
        else:
            is_specific = excluded_weight < anchor.weight
        is_confident = is_specific and coverage >= _compute_required_coverage(anchor)
        rank = covered_weight + ANCHOR_RANK_FACTOR * anchor.weight
        return Match(target, anchor, coverage, rank, is_confident)

    def _collect_strengths(self, target: Target) -> dict[str, float]:
        texts = {**target.texts_by_strength, PHRASE_STRENGTH: [*target.cues, *target.phrases]}
        return {
            term: strength
            for strength in sorted(texts)
            for text in texts[strength]
            for term in self._extractor.extract_terms(text)
        }

    def _collect_phrases(self, target: Target) -> list[Phrase]:
        phrases = []
        for text in (*target.cues, *target.phrases):
            words = self._extractor.select_words(split_words(text))
            bonus = CUE_BONUS * (text in target.cues) + MULTIWORD_BONUS * (len(words) > 1)
            if words and bonus + sum(map(self.parser.weigh_word, words)) >= MIN_PHRASE_WEIGHT:
                phrases.append(Phrase(frozenset(map(self._extractor.reduce_word, words)), bonus))
        return phrases


def _weigh_anchor(phrase: Phrase, goal: ParsedGoal) -> float:
    items = {item.term: item for item in goal.terms if item.term in phrase.terms}.values()
    return sum(item.weight for item in items) + phrase.bonus * max(item.focus for item in items)


def _compute_required_coverage(anchor: Anchor) -> float:
    ratio = (anchor.weight - WEAK_ANCHOR_WEIGHT) / (STRONG_ANCHOR_WEIGHT - WEAK_ANCHOR_WEIGHT)
    reduction = (MAX_REQUIRED_COVERAGE - MIN_REQUIRED_COVERAGE) * min(max(ratio, 0), 1)
    return MAX_REQUIRED_COVERAGE - reduction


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
