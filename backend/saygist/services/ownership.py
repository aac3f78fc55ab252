"""Locks a user, finds the user's rows, and deletes them with a tombstone."""

from typing import TypeVar
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saygist.database.accounts import DeletionRow, UserRow, select_locked_user
from saygist.database.base import OwnedRow
from saygist.database.plan import ImportRow, MemorizationTestRow, ProgramRow, TopicRow
from saygist.database.practice import PracticeSessionRow
from saygist.errors import DeletedError, NotFoundError, UnauthorizedError
from saygist.schemas.changes import DeletionKind

RowT = TypeVar("RowT", bound=OwnedRow)

DELETION_KINDS: dict[type[OwnedRow], DeletionKind] = {
    PracticeSessionRow: DeletionKind.SESSION,
    ProgramRow: DeletionKind.PROGRAM,
    TopicRow: DeletionKind.TOPIC,
    MemorizationTestRow: DeletionKind.TEST,
    ImportRow: DeletionKind.IMPORT,
}


async def lock_user(db: AsyncSession, user_id: UUID) -> UserRow:
    """Must be the first statement of a transaction that changes the user's data."""
    user = await db.scalar(select_locked_user(user_id))
    if user is None:
        raise UnauthorizedError
    return user


async def find_owned_row(
    db: AsyncSession, model: type[RowT], user_id: UUID, row_id: UUID, *, for_update: bool = False
) -> RowT | None:
    """Returns None for an unused id. Raises for a deleted id and for another user's row."""
    row = await db.get(model, row_id, with_for_update=for_update or None)
    if row is not None:
        if row.user_id != user_id:
            raise NotFoundError
        return row
    kind = DELETION_KINDS.get(model)
    if kind and await db.get(DeletionRow, (user_id, kind, row_id)) is not None:
        raise DeletedError
    return None


async def get_owned_row(
    db: AsyncSession, model: type[RowT], user_id: UUID, row_id: UUID, *, for_update: bool = False
) -> RowT:
    row = await find_owned_row(db, model, user_id, row_id, for_update=for_update)
    if row is None:
        raise NotFoundError
    return row


async def _write_tombstones(
    db: AsyncSession, user: UserRow, model: type[OwnedRow], row_ids: list[UUID]
) -> None:
    fields = {"user_id": user.id, "kind": DELETION_KINDS[model]}
    await db.execute(
        insert(DeletionRow).on_conflict_do_nothing(),
        [{**fields, "id": row_id, "revision": user.allocate_revision()} for row_id in row_ids],
    )


async def delete_rows(
    db: AsyncSession, user: UserRow, model: type[OwnedRow], *conditions: sa.ColumnElement[bool]
) -> list[UUID]:
    """Deletes the user's rows that meet `conditions`, and returns their ids."""
    statement = sa.delete(model).where(model.user_id == user.id, *conditions).returning(model.id)
    row_ids = list(await db.scalars(statement))
    if row_ids:
        await _write_tombstones(db, user, model, row_ids)
    return row_ids


async def delete_row(db: AsyncSession, user: UserRow, model: type[OwnedRow], row_id: UUID) -> None:
    """An unused id gets a tombstone too, because a deletion can overtake the creation."""
    owner_id = await db.scalar(sa.select(model.user_id).where(model.id == row_id))
    if owner_id not in (None, user.id):
        raise NotFoundError
    await db.execute(sa.delete(model).where(model.id == row_id, model.user_id == user.id))
    await _write_tombstones(db, user, model, [row_id])
