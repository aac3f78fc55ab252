"""Decides which targets of the library a goal asks for."""

import re
from dataclasses import dataclass, replace
from functools import cache

from saygist.analysis.goals.goal_parser import ParsedGoal
from saygist.analysis.goals.target_index import Match, TargetIndex
from saygist.analysis.goals.targets import Target, build_targets
from saygist.content.goal_vocabulary import load_goal_vocabulary
from saygist.content.library import load_subjects

MAX_TARGET_COUNT = 3
MIN_FURTHER_ANCHOR_WEIGHT = 2.5
MAX_NEAREST_SUBJECT_COUNT = 3
MIN_NEAREST_COVERAGE = 0.5
MIN_NEAREST_RANK = 2.5

_ENUMERATION = re.compile(r"\b(and|or|vs|versus)\b|[,&/]", re.IGNORECASE)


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
        best_match = _select_best_match(matches)
        selected_matches = [best_match] if best_match else []
        if best_match and _ENUMERATION.search(goal_text):
            selected_matches += self._find_further_matches(goal, best_match)
        return SearchResult(
            targets=[match.target for match in selected_matches],
            candidates=[match.target for match in matches],
            nearest_subject_titles=self._list_nearest_subjects(goal, matches),
        )

    def _find_further_matches(self, goal: ParsedGoal, first_match: Match) -> list[Match]:
        """Matches the rest of a goal that names several things: "volcanoes and earthquakes"."""
        matches = [first_match]
        while len(matches) < MAX_TARGET_COUNT and matches[-1].anchor.terms:
            used_terms = matches[-1].anchor.terms
            terms = [item for item in goal.terms if item.term not in used_terms and item.focus == 1]
            goal = replace(goal, terms=terms)
            match = _select_best_match(self._index.find_matches(goal))
            if (
                match is None
                or match.anchor.weight < MIN_FURTHER_ANCHOR_WEIGHT
                or match.target.is_broad != first_match.target.is_broad
                or any(match.target is earlier.target for earlier in matches)
            ):
                break
            matches.append(match)
        return matches[1:]

    def _list_nearest_subjects(self, goal: ParsedGoal, matches: list[Match]) -> list[str]:
        if goal.uncovered_phrases:
            areas = [phrase.area for phrase in goal.uncovered_phrases]
            subject_ids = [key for area in areas for key in area.nearest_subject_ids]
        else:
            subject_ids = [
                match.target.subject_id
                for match in matches
                if match.coverage >= MIN_NEAREST_COVERAGE and match.rank >= MIN_NEAREST_RANK
            ]
        titles = [self._subject_titles[key] for key in dict.fromkeys(subject_ids)]
        return titles[:MAX_NEAREST_SUBJECT_COUNT]


def _select_best_match(matches: list[Match]) -> Match | None:
    return next((match for match in matches if match.is_confident), None)


@cache
def load_goal_search() -> GoalSearch:
    return GoalSearch()
