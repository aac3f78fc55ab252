import pytest

from saygist.analysis.errors import AnalysisError
from saygist.analysis.goals.contracts import GoalNotCoveredError
from tests.api.factories import build_program, create_id
from tests.api.stub_engines import build_plan

LATER = "2027-01-12T00:00:00.000Z"


def test_goal_returns_a_program_draft_with_books(user):
    goal = user.create_goal()

    assert goal["status"] == "ready"
    assert [step["title"] for step in goal["program"]["steps"]] == [
        "How vaccines work",
        "Adjuvants",
    ]
    assert goal["program"]["books"][0]["title"] == "A book"


@pytest.mark.parametrize("text", ["why", "  why   ", "x" * 201])
def test_goal_text_outside_5_to_200_characters_is_refused(user, text):
    assert user.post("/goals", json={"id": create_id(), "text": text}).status_code == 422


def test_repeated_goal_request_plans_once(user, engines):
    goal = user.create_goal()

    assert user.create_goal(goal["id"]) == goal
    assert engines.planner.plan_goal.call_count == 1


def test_planned_goal_refuses_different_text(user):
    body = {"id": user.create_goal()["id"], "text": "how tides work"}

    assert user.post("/goals", json=body).status_code == 409


def test_goal_outside_the_library_offers_the_nearest_subjects(user, engines):
    engines.planner.plan_goal.side_effect = GoalNotCoveredError(["Immunity"])

    goal = user.create_goal()

    assert (goal["status"], goal["error"]["code"]) == ("failed", "goal_not_covered")
    assert goal["nearestSubjects"] == ["Immunity"]


def test_failed_goal_is_retried_with_the_same_id(user, engines):
    engines.planner.plan_goal.side_effect = [AnalysisError("model_timeout", ""), build_plan("")]

    goal = user.create_goal(user.create_goal()["id"])

    assert (goal["status"], goal["error"]) == ("ready", None)


def test_failed_goal_of_another_user_cannot_be_restarted(user, other_user, engines):
    engines.planner.plan_goal.side_effect = [AnalysisError("model_timeout", ""), build_plan("")]
    goal = other_user.create_goal()

    user.post("/goals", json={"id": goal["id"], "text": "how tides work"})

    assert other_user.get_json(f"/goals/{goal['id']}") == goal


def test_new_steps_become_topics_only_when_the_program_is_saved(user):
    draft = user.create_goal()["program"]
    topics_before_saving = user.get_changes()["topics"]

    user.create_program(steps=draft["steps"])

    assert topics_before_saving == []
    assert user.get_changes()["topics"] == draft["topics"]


def test_program_cannot_publish_the_topics_of_another_user(user, other_user):
    other_user.create_session()  # The feed is empty until its user has a revision.

    user.create_program(steps=other_user.create_goal()["program"]["steps"])

    assert user.get_changes()["topics"] == other_user.get_changes()["topics"] == []


def test_saved_program_reaches_other_devices(user):
    program_id = user.create_program()

    assert user.get_changes()["programs"] == [build_program(id=program_id, importId=None)]


def test_later_program_edit_replaces_the_stored_one(user):
    path = f"/programs/{user.create_program()}"

    user.put(path, json=build_program(title="Renamed", updatedAt=LATER))

    assert user.get_changes()["programs"][0]["title"] == "Renamed"


def test_device_with_an_earlier_edit_pulls_the_stored_program(user):
    path = f"/programs/{user.create_program(title='Renamed', updatedAt=LATER)}"
    cursor = user.get_changes()["cursor"]

    user.put(path, json=build_program())

    assert user.get_changes(cursor)["programs"][0]["title"] == "Renamed"


def test_deleting_a_program_deletes_its_user_topics(user):
    draft = user.create_goal()["program"]
    program_id = user.create_program(steps=draft["steps"])

    user.delete(f"/programs/{program_id}")

    deletions = {(deletion["kind"], deletion["id"]) for deletion in user.get_changes()["deletions"]}
    assert deletions == {("program", program_id), ("topic", draft["topics"][0]["id"])}


def test_deletion_that_arrives_before_the_creation_wins(user):
    path = f"/programs/{create_id()}"

    assert user.delete(path).status_code == 204
    assert user.put(path, json=build_program()).status_code == 410


def test_standalone_topic_can_be_deleted_repeatedly(user):
    [topic] = user.accept_import(user.create_import("topic"))["topics"]

    statuses = [user.delete(f"/topics/{topic['id']}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert user.get_changes()["topics"] == []


def test_program_step_cannot_be_deleted_on_its_own(user):
    topics = user.accept_import(user.create_import("program"))["topics"]

    assert user.delete(f"/topics/{topics[0]['id']}").status_code == 409
