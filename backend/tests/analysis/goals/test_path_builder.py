import pytest

from saygist.analysis.goals.path_builder import PathBuilder
from saygist.content.library import load_subjects, load_topics_by_id


@pytest.fixture(scope="module")
def builder():
    return PathBuilder(load_subjects())


@pytest.fixture(scope="module")
def paths_by_target_id(builder):
    return {topic_id: builder.build_path([topic_id]) for topic_id in load_topics_by_id()}


def test_each_path_has_4_to_12_steps(paths_by_target_id):
    assert [key for key, path in paths_by_target_id.items() if not 4 <= len(path) <= 12] == []


def test_each_path_holds_its_target(paths_by_target_id):
    for target_id, path in paths_by_target_id.items():
        assert target_id in [topic.id for topic in path]


def test_each_step_follows_all_its_prerequisites(paths_by_target_id):
    for path in paths_by_target_id.values():
        for index, topic in enumerate(path):
            assert set(topic.prerequisite_ids) <= {earlier.id for earlier in path[:index]}


def test_only_prerequisites_precede_the_target(paths_by_target_id):
    for target_id, path in paths_by_target_id.items():
        target_index = [topic.id for topic in path].index(target_id)
        prerequisite_ids = {key for t in path[: target_index + 1] for key in t.prerequisite_ids}
        assert {topic.id for topic in path[:target_index]} == prerequisite_ids


def test_a_target_that_exceeds_the_step_limit_is_left_out(builder):
    step_ids = [topic.id for topic in builder.build_path(["t116", "t202", "t336"])]

    assert {"t116", "t202"} <= set(step_ids)
    assert "t336" not in step_ids


def test_a_short_path_continues_with_the_topic_that_builds_on_its_target(paths_by_target_id):
    titles = [topic.title for topic in paths_by_target_id["t001"]]

    assert "Herd immunity" in titles[titles.index("How vaccines work") :]
