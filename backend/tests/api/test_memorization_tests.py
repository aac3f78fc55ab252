from tests.api.factories import build_attempt, create_id


def test_attempt_is_stored_once_and_reaches_other_devices(user):
    test_id, attempt_id = user.create_test(), create_id()

    for _ in range(2):
        user.put(f"/tests/{test_id}/attempts/{attempt_id}", json=build_attempt())

    assert user.get_changes()["testAttempts"] == [build_attempt(id=attempt_id, testId=test_id)]


def test_result_for_an_absent_item_is_refused(user):
    attempt = build_attempt(results=[{"itemIndex": 2, "isCorrect": True}])

    response = user.put(f"/tests/{user.create_test()}/attempts/{create_id()}", json=attempt)

    assert response.status_code == 422


def test_attempt_for_a_deleted_test_is_refused_as_deleted(user):
    test_id = user.create_test()
    user.delete(f"/tests/{test_id}")

    response = user.put(f"/tests/{test_id}/attempts/{create_id()}", json=build_attempt())

    assert response.status_code == 410


def test_update_changes_only_the_given_field(user):
    user.patch(f"/tests/{user.create_test()}", json={"answerLanguage": "fr-FR"})

    [test] = user.get_changes()["tests"]
    assert (test["title"], test["answerLanguage"]) == ("Notes", "fr-FR")


def test_later_update_wins_whatever_the_order_of_arrival(user):
    path = f"/tests/{user.create_test()}"

    user.patch(path, json={"answerLanguage": "fr", "updatedAt": "2900-01-02T00:00:00Z"})
    user.patch(path, json={"answerLanguage": "de", "updatedAt": "2900-01-01T00:00:00Z"})

    assert user.get_changes()["tests"][0]["answerLanguage"] == "fr"
