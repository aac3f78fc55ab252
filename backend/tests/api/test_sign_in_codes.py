from datetime import timedelta

import jwt
import pytest

from dev.infrastructure import find_free_port
from saygist.clock import get_current_time
from saygist.services import tokens
from tests.api.api_user import request_code, verify_code
from tests.api.factories import create_email, run_concurrently
from tests.api.storage import execute_sql


@pytest.fixture
def email():
    return create_email()


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_verify_code_creates_a_free_account_with_defaults(client, inbox, email):
    result = verify_code(client, email, request_code(client, inbox, email)).json()

    assert result["isNewUser"] is True
    assert result["user"]["email"] == email
    assert result["user"]["reminderTime"] == "19:00"
    assert result["user"]["isPro"] is False


def test_address_is_trimmed_and_case_insensitive(client, inbox, user):
    code = request_code(client, inbox, user.email)

    result = verify_code(client, f"  {user.email.upper()} ", code).json()

    assert (result["user"]["id"], result["isNewUser"]) == (user.id, False)


@pytest.mark.parametrize("address", ["", "learner", "a@example.com\r\nBcc: b@example.com"])
def test_request_code_rejects_an_invalid_address(client, address):
    response = client.post("/auth/code", json={"email": address})

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": "Enter a valid email address."}


def test_code_is_not_stored_in_plain_text(client, inbox, worker, email):
    code = request_code(client, inbox, email)

    [row] = execute_sql(worker, "SELECT * FROM sign_in_codes WHERE email = :email", email=email)

    assert code not in row


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, inbox, email, wrong_count, expected_status):
    code = request_code(client, inbox, email)
    for _ in range(wrong_count):
        verify_code(client, email, get_wrong_code(code))

    assert verify_code(client, email, code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(client, inbox, email):
    request_code(client, inbox, email)

    assert verify_code(client, email, request_code(client, inbox, email)).status_code == 200


def test_new_code_restores_the_attempts(client, inbox, email):
    code = request_code(client, inbox, email)
    for _ in range(5):
        verify_code(client, email, get_wrong_code(code))

    assert verify_code(client, email, request_code(client, inbox, email)).status_code == 200


def test_concurrent_requests_cannot_exceed_five_attempts(client, inbox, worker, email):
    code = request_code(client, inbox, email)

    run_concurrently(lambda: verify_code(client, email, get_wrong_code(code)), 12)

    query = "SELECT attempt_count FROM sign_in_codes WHERE email = :email"
    assert execute_sql(worker, query, email=email) == [(5,)]


def test_concurrent_requests_cannot_reuse_a_code(client, inbox, email):
    code = request_code(client, inbox, email)

    statuses = run_concurrently(lambda: verify_code(client, email, code).status_code, 8)

    assert sorted(statuses) == [200] + [401] * 7


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(
    client, inbox, worker, email, elapsed_minutes, expected_status
):
    code = request_code(client, inbox, email)
    statement = "UPDATE sign_in_codes SET expires_at = expires_at - :elapsed WHERE email = :email"
    execute_sql(worker, statement, elapsed=timedelta(minutes=elapsed_minutes), email=email)

    assert verify_code(client, email, code).status_code == expected_status


def test_replies_do_not_reveal_whether_an_account_exists(client, user, email):
    replies = [
        (
            client.post("/auth/code", json={"email": address}).content,
            verify_code(client, address, "000000").content,
        )
        for address in (user.email, email)
    ]

    assert replies[0] == replies[1]


def test_request_code_reports_an_unreachable_mail_server(create_client, email):
    client = create_client(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")

    response = client.post("/auth/code", json={"email": email})

    assert response.status_code == 503
    assert "couldn’t send the email" in response.json()["message"]


def test_refresh_token_returns_a_valid_token(client, user):
    token = user.post("/auth/refresh").json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == user.id


def test_token_is_refused_once_it_expires_after_use(user, settings, monkeypatch):
    user.get("/me").raise_for_status()
    expiry = get_current_time() + timedelta(days=settings.token_lifetime_days)

    monkeypatch.setattr(tokens, "get_current_time", lambda: expiry)

    assert user.get("/me").status_code == 401


@pytest.mark.parametrize(("key_suffix", "lifetime_days"), [("", -1), ("-other", 1)])
def test_expired_or_foreign_token_is_refused(client, settings, user, key_suffix, lifetime_days):
    claims = {"sub": user.id, "exp": get_current_time() + timedelta(days=lifetime_days)}
    token = jwt.encode(
        claims, jwt.Key.from_secret(settings.secret_key.get_secret_value() + key_suffix)
    )

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
