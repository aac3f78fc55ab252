import pytest

from dev.deployment import create_deployment
from tests.deployment.cluster import Cluster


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
