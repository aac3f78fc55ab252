import pytest
import sqlalchemy as sa
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.infrastructure import create_temporary_database
from saygist.database.base import Base
from saygist.database.connections import parse_database_url
from saygist.database.migrate import build_alembic_config, upgrade_database
from tests.api.api_user import ApiUser


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


def test_migrations_match_the_models(worker):
    with worker.database.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_migrations_run_down_and_up_on_a_database_with_data(database_url, create_client, inbox):
    ApiUser.sign_up(create_client(database_url=database_url), inbox).create_recorded_session()
    engine = sa.create_engine(parse_database_url(database_url), poolclass=sa.NullPool)

    command.downgrade(build_alembic_config(database_url), "base")
    tables_after_downgrade = sa.inspect(engine).get_table_names()
    upgrade_database(database_url)

    user = ApiUser.sign_up(create_client(database_url=database_url), inbox)
    assert tables_after_downgrade == ["alembic_version"]
    assert user.get(f"/sessions/{user.create_session()}").status_code == 200
