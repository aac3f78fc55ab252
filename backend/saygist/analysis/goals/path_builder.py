"""Walks the library's prerequisites into an ordered path."""

from collections.abc import Callable, Iterable

from saygist.content.models import LibraryTopic, Subject

MIN_STEP_COUNT = 4
MAX_STEP_COUNT = 12
# A path grows beyond the minimum only with topics that are closely tied to its targets.
PREFERRED_STEP_COUNT = 6
CLOSE_AFFINITY = 6
RELATED_STEP_PENALTY = 1.5
UNRELATED_STEP_PENALTY = 6


class PathBuilder:
    def __init__(self, subjects: list[Subject]) -> None:
        self._topics = {topic.id: topic for subject in subjects for topic in subject.topics}
        self._order = {topic_id: index for index, topic_id in enumerate(self._topics)}
        self._subjects = {topic.id: subject for subject in subjects for topic in subject.topics}
        self._closures: dict[str, frozenset[str]] = {}
        for topic_id in self._topics:
            self._collect_closure(topic_id)

    def build_path(self, target_ids: list[str]) -> list[LibraryTopic]:
        """Returns the targets after all their prerequisites, and then the topics that follow on.

        A later target is left out when its prerequisites would exceed `MAX_STEP_COUNT`.
        """
        required_ids: frozenset[str] = frozenset()
        for target_id in target_ids:
            if len(extended_ids := required_ids | self._closures[target_id]) <= MAX_STEP_COUNT:
                required_ids = extended_ids
        targets = [self._topics[key] for key in target_ids if key in required_ids]
        follow_on_ids = self._extend_path(required_ids, targets) - required_ids
        subject_ids = {self._subjects[target.id].id for target in targets}
        # Other subjects' prerequisites open the path, and the closest topic follows the targets.
        return [
            *self._sort_topics(required_ids, lambda t: self._subjects[t.id].id in subject_ids),
            *self._sort_topics(follow_on_ids, lambda t: -self._measure_affinity(t, targets)),
        ]

    def _collect_closure(self, topic_id: str) -> frozenset[str]:
        """Returns `topic_id` with its direct and indirect prerequisites."""
        if topic_id not in self._closures:
            closures = map(self._collect_closure, self._topics[topic_id].prerequisite_ids)
            self._closures[topic_id] = frozenset([topic_id]).union(*closures)
        return self._closures[topic_id]

    def _extend_path(self, step_ids: frozenset[str], targets: list[LibraryTopic]) -> frozenset[str]:
        affinities = {
            topic.id: self._measure_affinity(topic, targets)
            for topic in self._list_neighbours(targets)
        }

        def rate_candidate(topic_id: str) -> float:
            """A topic brings its missing prerequisites, and each one lowers its rating."""
            return affinities[topic_id] - sum(
                RELATED_STEP_PENALTY if key in affinities else UNRELATED_STEP_PENALTY
                for key in self._closures[topic_id] - step_ids - {topic_id}
            )

        while len(step_ids) < PREFERRED_STEP_COUNT:
            best_id = max((k for k in affinities if k not in step_ids), key=rate_candidate)
            if len(step_ids) >= MIN_STEP_COUNT and rate_candidate(best_id) < CLOSE_AFFINITY:
                break
            step_ids |= self._closures[best_id]
        return step_ids

    def _list_neighbours(self, targets: list[LibraryTopic]) -> Iterable[LibraryTopic]:
        for target in targets:
            yield from (self._topics[topic_id] for topic_id in target.related_ids)
            yield from self._subjects[target.id].topics
            yield from (topic for topic in self._topics.values() if target.id in topic.related_ids)

    def _measure_affinity(self, topic: LibraryTopic, targets: list[LibraryTopic]) -> int:
        return max(
            2 * (target.id in topic.prerequisite_ids)
            + 3 * (topic.id in target.related_ids)
            + 2 * (target.id in topic.related_ids)
            + (self._subjects[topic.id] is self._subjects[target.id])
            for target in targets
        )

    def _sort_topics(
        self, topic_ids: frozenset[str], get_rank: Callable[[LibraryTopic], int]
    ) -> list[LibraryTopic]:
        """Puts each topic after its prerequisites, then sorts by rank and by library order."""
        path: list[LibraryTopic] = []
        remaining = {topic_id: self._topics[topic_id] for topic_id in topic_ids}
        while remaining:
            ready = [
                t for t in remaining.values() if remaining.keys().isdisjoint(t.prerequisite_ids)
            ]
            first = min(ready, key=lambda topic: (get_rank(topic), self._order[topic.id]))
            path.append(remaining.pop(first.id))
        return path
