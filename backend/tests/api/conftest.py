"""Runs the API and a Celery worker in this process, on a database and key prefix of their own."""

from contextlib import ExitStack

import pytest
from celery.contrib.testing.worker import start_worker
from fastapi.testclient import TestClient

from dev import infrastructure
from dev.inbox import Inbox
from dev.purchases import FakePurchaseVerifier
from dev.run import DEFAULT_ENVIRONMENT, RAISED_LIMITS
from saygist.database.migrate import upgrade_database
from saygist.main import create_app
from saygist.services.context import ApiServices
from saygist.services.worker.context import WorkerContext
from saygist.settings import Settings
from saygist.tasks.application import create_worker_app
from tests.api.api_user import ApiUser
from tests.api.stub_engines import StubEngines


@pytest.fixture(scope="session")
def inbox():
    return Inbox()


@pytest.fixture(scope="session")
def settings(inbox, tmp_path_factory):
    with (
        infrastructure.create_temporary_database() as database_url,
        infrastructure.create_temporary_key_prefix() as key_prefix,
        inbox.serve() as smtp_url,
    ):
        upgrade_database(database_url)
        values = {
            **{
                name.lower(): value for name, value in (DEFAULT_ENVIRONMENT | RAISED_LIMITS).items()
            },
            "database_url": database_url,
            "redis_url": infrastructure.get_redis_url(),
            "redis_key_prefix": key_prefix,
            "file_directory": tmp_path_factory.mktemp("files"),
            "smtp_url": smtp_url,
        }
        yield Settings(**values)


@pytest.fixture(scope="session")
def worker(settings):
    context = WorkerContext(settings, StubEngines())
    app = create_worker_app(context)
    # The thread pool acknowledges messages lazily, so a prefetch limit would delay jobs.
    app.conf.worker_prefetch_multiplier = 0
    with start_worker(app, pool="threads", concurrency=4, perform_ping_check=False):
        yield context
    context.database.engine.dispose()


@pytest.fixture
def engines(worker):
    worker.engines = StubEngines()
    yield worker.engines
    worker.engines.resume()


def open_client(settings, **client_options):
    services = ApiServices(FakePurchaseVerifier(), is_transcription_available=True)
    return TestClient(create_app(settings, services), **client_options)


@pytest.fixture(scope="session")
def shared_client(settings):
    with open_client(settings) as client:
        yield client


@pytest.fixture
def client(shared_client, engines):
    return shared_client


@pytest.fixture
def create_client(settings, engines):
    """Starts another API instance on the same storage, with some settings replaced."""
    with ExitStack() as stack:

        def create(client_address="testclient", **overrides):
            instance_settings = Settings(**settings.model_dump() | overrides)
            return stack.enter_context(open_client(instance_settings, client=(client_address, 1)))

        yield create


@pytest.fixture
def user(client, inbox):
    return ApiUser.sign_up(client, inbox)


@pytest.fixture
def other_user(client, inbox):
    return ApiUser.sign_up(client, inbox)


@pytest.fixture
def pro_user(user):
    user.buy_pro()
    return user
