import hashlib
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.infrastructure import find_free_port
from tests.api.api_user import request_code
from tests.api.factories import create_email, create_id
from tests.api.json_server import serve_json
from tests.api.storage import execute_sql

NONCE = "a-random-value-from-the-app"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
OTHER_KEY = rsa.generate_private_key(65537, 2048)


def build_providers(issuer):
    return [{"id": "local", "name": "Local", "issuer": issuer, "clientId": "saygist"}]


@pytest.fixture(scope="module")
def issuer():
    public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    documents = {"/keys": {"keys": [public_key | {"kid": "1"}]}}
    with serve_json(lambda path, _body: (200, documents[path])) as url:
        documents["/.well-known/openid-configuration"] = {"jwks_uri": f"{url}/keys"}
        yield url


@pytest.fixture
def social_client(create_client, issuer):
    return create_client(identity_providers=build_providers(issuer))


@pytest.fixture
def claims(issuer):
    return {
        "iss": issuer,
        "aud": "saygist",
        "sub": create_id(),
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": create_email(),
        "email_verified": True,
    }


def sign_in(client, claims, key=SIGNING_KEY, algorithm="RS256", **fields):
    id_token = jwt.encode(
        claims, key and jwt.Key.load(key, algorithm), algorithm, headers={"kid": "1"}
    )
    body = {"providerId": "local", "idToken": id_token, "nonce": NONCE, "timezone": "UTC"}
    return client.post("/auth/social", json=body | fields)


def test_config_lists_only_the_configured_providers(client, social_client):
    assert client.get("/config").json()["identityProviders"] == []
    assert social_client.get("/config").json()["identityProviders"][0]["clientId"] == "saygist"


def test_verified_new_address_creates_an_account(social_client, claims):
    result = sign_in(social_client, claims).json()

    assert (result["user"]["email"], result["isNewUser"]) == (claims["email"], True)


def test_user_is_identified_by_subject_after_the_address_changes(social_client, claims):
    first_user = sign_in(social_client, claims).json()["user"]

    assert sign_in(social_client, claims | {"email": create_email()}).json()["user"] == first_user


def test_same_subject_at_another_issuer_is_another_user(social_client, claims, user, worker):
    statement = "INSERT INTO identities VALUES ('another-issuer', :subject, :user_id)"
    execute_sql(worker, statement, subject=claims["sub"], user_id=user.id)

    assert sign_in(social_client, claims).json()["user"]["id"] != user.id


@pytest.mark.parametrize(
    "wrong_claim",
    [{"iss": "http://127.0.0.1/other"}, {"aud": "other"}, {"exp": 1000}, {"nonce": NONCE}],
    ids=["issuer", "audience", "expiry", "nonce"],
)
def test_wrong_claim_is_refused(social_client, claims, wrong_claim):
    response = sign_in(social_client, claims | wrong_claim)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_id_token")


@pytest.mark.parametrize("claim_name", ["exp", "sub", "nonce"])
def test_token_without_a_required_claim_is_refused(social_client, claims, claim_name):
    del claims[claim_name]

    assert sign_in(social_client, claims).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [(OTHER_KEY, "RS256"), (None, "none")])
def test_wrong_signature_is_refused(social_client, claims, key, algorithm):
    assert sign_in(social_client, claims, key, algorithm).status_code == 401


def test_unknown_provider_is_refused(social_client, claims):
    assert sign_in(social_client, claims, providerId="other").status_code == 401


def test_sign_ins_per_client_are_limited(create_client, issuer, claims):
    providers = build_providers(issuer)
    client = create_client(create_id(), identity_providers=providers, hourly_sign_ins_per_client=1)

    assert [sign_in(client, claims).status_code for _ in range(2)] == [200, 429]


def test_existing_account_is_not_linked_without_an_email_code(social_client, claims, user):
    response = sign_in(social_client, claims | {"email": user.email})

    assert response.status_code == 409
    assert response.json()["code"] == "email_code_required"
    assert response.json()["email"] == user.email


def test_email_code_links_an_existing_account(social_client, inbox, claims, user):
    code = request_code(social_client, inbox, user.email)

    sign_in(social_client, claims, confirmation={"email": user.email, "code": code})

    assert sign_in(social_client, claims).json()["user"]["id"] == user.id


def test_wrong_email_code_does_not_link(social_client, claims, user):
    response = sign_in(social_client, claims, confirmation={"email": user.email, "code": "000000"})

    assert response.json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    "claim", [{"email_verified": False}, {"email_verified": "false"}, {"email": None}]
)
def test_unverified_or_missing_address_requires_an_email_code(social_client, claims, claim):
    assert sign_in(social_client, claims | claim).json()["code"] == "email_code_required"


def test_unreachable_issuer_is_reported_as_unavailable(create_client, claims):
    providers = build_providers(f"http://127.0.0.1:{find_free_port()}")

    assert sign_in(create_client(identity_providers=providers), claims).status_code == 503
