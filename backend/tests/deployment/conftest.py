import pytest

from dev.deployment import create_deployment
from tests.deployment.cluster import Cluster


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """A cluster is slow to start, so one pytest-xdist worker runs all the tests that use it."""
    for item in items:
        if "shared_cluster" in item.fixturenames:
            item.add_marker(pytest.mark.xdist_group("cluster"))


@pytest.fixture(scope="session")
def shared_cluster(tmp_path_factory):
    with create_deployment() as deployment:
        yield Cluster(deployment, tmp_path_factory.mktemp("redis"))


@pytest.fixture
def cluster(shared_cluster):
    shared_cluster.restore()
    yield shared_cluster
    shared_cluster.transcription.resume()


@pytest.fixture
def user(cluster):
    return cluster.create_pro_user()
