"""Decides which targets of the library a goal asks for."""

import re
from dataclasses import dataclass
from functools import cache

from saygist.analysis.goals.goal_parser import ParsedGoal
from saygist.analysis.goals.target_index import Match, TargetIndex
from saygist.analysis.goals.targets import Target, build_targets
from saygist.content.goal_vocabulary import load_goal_vocabulary
from saygist.content.library import load_subjects

MAX_TARGET_COUNT = 3
MIN_LISTED_ANCHOR_WEIGHT = 2.5
MAX_NEAREST_SUBJECT_COUNT = 3
MIN_NEAREST_COVERAGE = 0.45
MIN_NEAREST_ANCHOR_WEIGHT = 2.0

_LIST_SEPARATOR = re.compile(r"\b(?:and|or|vs|versus)\b|[,&]", re.IGNORECASE)


@dataclass(frozen=True)
class SearchResult:
    """`targets` is empty for an uncovered goal. `candidates` holds all matches, the best first."""

    targets: list[Target]
    candidates: list[Target]
    nearest_subject_titles: list[str]


class GoalSearch:
    def __init__(self) -> None:
        subjects, vocabulary = load_subjects(), load_goal_vocabulary()
        self._index = TargetIndex(build_targets(subjects, vocabulary), vocabulary)
        self._subject_titles = {subject.id: subject.title for subject in subjects}

    def search_goal(self, goal_text: str) -> SearchResult:
        goal = self._index.parser.parse_goal(goal_text)
        matches = self._index.find_matches(goal)
        return SearchResult(
            targets=self._select_targets(goal_text, goal, _select_best_match(matches)),
            candidates=[match.target for match in matches],
            nearest_subject_titles=self._list_nearest_subjects(goal, matches),
        )

    def _select_targets(
        self, goal_text: str, goal: ParsedGoal, best_match: Match | None
    ) -> list[Target]:
        best_targets = [best_match.target] if best_match else []
        terms = {item.term for item in goal.terms}
        is_one_phrase = best_match is not None and best_match.anchor.terms == terms
        if is_one_phrase or any(item.focus < 1 for item in goal.terms):
            return best_targets
        return self._find_listed_targets(goal_text) or best_targets

    def _find_listed_targets(self, goal_text: str) -> list[Target]:
        """Returns the targets of a list, such as "tides and eclipses", if all are covered."""
        items = [item for item in _LIST_SEPARATOR.split(goal_text) if item.strip()]
        if not 1 < len(items) <= MAX_TARGET_COUNT:
            return []
        targets = []
        for item in items:
            match = _select_best_match(
                self._index.find_matches(self._index.parser.parse_goal(item))
            )
            if match is None or match.anchor.weight < MIN_LISTED_ANCHOR_WEIGHT:
                return []
            targets.append(match.target)
        is_uniform = len({target.is_broad for target in targets}) == 1
        return list(dict.fromkeys(targets)) if is_uniform else []

    def _list_nearest_subjects(self, goal: ParsedGoal, matches: list[Match]) -> list[str]:
        if goal.uncovered_phrases:
            areas = [phrase.area for phrase in goal.uncovered_phrases]
            subject_ids = [key for area in areas for key in area.nearest_subject_ids]
        else:
            subject_ids = [
                match.target.subject_id
                for match in matches
                if match.coverage >= MIN_NEAREST_COVERAGE
                and match.anchor.weight >= MIN_NEAREST_ANCHOR_WEIGHT
            ]
        titles = [self._subject_titles[key] for key in dict.fromkeys(subject_ids)]
        return titles[:MAX_NEAREST_SUBJECT_COUNT]


def _select_best_match(matches: list[Match]) -> Match | None:
    return next((match for match in matches if match.is_confident), None)


@cache
def load_goal_search() -> GoalSearch:
    return GoalSearch()
