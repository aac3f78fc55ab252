from concurrent.futures import ThreadPoolExecutor

from saygist.services import changes
from tests.api.factories import UNTRANSCRIBED, build_keyword_score, build_session


def pull_session_ids(user, cursor):
    """Follows `hasMore`, and returns the ids and the final cursor."""
    session_ids = []
    while True:
        page = user.get_changes(cursor)
        session_ids += [session["id"] for session in page["sessions"]]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return session_ids, cursor


def test_session_is_returned_as_a_summary(user):
    session_id = user.create_session(keywordScore=build_keyword_score(0))

    assert user.get_changes()["sessions"] == [
        {
            "id": session_id,
            "topicId": "t001",
            "topicTitle": "How vaccines work",
            "category": "health",
            "difficulty": 2,
            "isReview": False,
            "state": "scored",
            "submittedAt": "2027-01-11T18:16:00.250Z",
            "localDate": "2027-01-11",
            "timezone": "Europe/London",
            "isPassed": False,
            "keywordScore": 0,
            "inDepth": None,
        }
    ]


def test_only_changes_after_the_cursor_are_returned(user):
    user.create_session()
    cursor = user.get_changes()["cursor"]
    session_id = user.create_session()

    assert pull_session_ids(user, cursor)[0] == [session_id]


def test_session_is_returned_again_once_it_is_scored(user):
    session_id = user.create_session(**UNTRANSCRIBED)
    cursor = user.get_changes()["cursor"]

    user.put(f"/sessions/{session_id}", json=build_session())

    assert pull_session_ids(user, cursor)[0] == [session_id]


def test_memorization_test_is_returned_again_after_an_update(user):
    test_id = user.create_test()
    cursor = user.get_changes()["cursor"]

    user.patch(f"/tests/{test_id}", json={"title": "Renamed"})

    assert [test["title"] for test in user.get_changes(cursor)["tests"]] == ["Renamed"]


def test_program_is_returned_again_after_its_import_is_deleted(user):
    import_id = user.create_import("program")
    user.accept_import(import_id)
    cursor = user.get_changes()["cursor"]

    user.delete(f"/imports/{import_id}")

    assert [program["importId"] for program in user.get_changes(cursor)["programs"]] == [None]


def test_changes_of_another_user_are_not_returned(user, other_user):
    other_user.create_session()
    session_id = user.create_session()

    assert pull_session_ids(user, 0)[0] == [session_id]


def test_pages_return_each_session_once(user, monkeypatch):
    monkeypatch.setattr(changes, "REVISIONS_PER_PAGE", 2)
    session_ids = [user.create_session() for _ in range(5)]

    assert user.get_changes()["hasMore"] is True
    assert sorted(pull_session_ids(user, 0)[0]) == sorted(session_ids)


def test_cursor_skips_no_concurrent_write(user):
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(user.create_session) for _ in range(60)]
        while not all(write.done() for write in writes):
            session_ids, cursor = pull_session_ids(user, cursor)
            pulled_ids += session_ids
    pulled_ids += pull_session_ids(user, cursor)[0]

    assert sorted(pulled_ids) == sorted(write.result() for write in writes)


def test_cursor_from_before_a_restore_restarts_the_feed(user):
    session_id = user.create_session()

    assert pull_session_ids(user, 1000)[0] == [session_id]
