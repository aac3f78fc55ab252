from typing import Literal

import sqlalchemy as sa
from alembic import context

from saygist.database import accounts, plan, practice  # noqa: F401 - registers the tables
from saygist.database.base import Base
from saygist.database.connections import parse_database_url
from saygist.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Writes a column's storage type, so that a migration imports nothing from the models."""
    if kind == "type" and isinstance(item, sa.TypeDecorator):
        return f"sa.{type(item.impl_instance).__name__}()"
    if kind == "type" and isinstance(item, sa.Enum):
        return f"sa.String({item.length})"
    return False


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with sa.create_engine(
    parse_database_url(database_url), poolclass=sa.NullPool
).begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
