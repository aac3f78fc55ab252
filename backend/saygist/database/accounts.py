from datetime import date, datetime
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from saygist.clock import get_current_time
from saygist.database.base import Base, ValidatedJson, build_revision_index
from saygist.schemas.changes import DeletionKind


def is_pro_active(pro_expires_at: datetime | None) -> bool:
    return pro_expires_at is not None and pro_expires_at > get_current_time()


class UserRow(Base):
    """Every transaction that changes a row of the change feed locks this row first.

    The lock makes revisions commit in ascending order, so the change feed cannot skip one.
    """

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    timezone: Mapped[str]
    reminder_time: Mapped[str] = mapped_column(default="19:00")
    reminders_on: Mapped[bool] = mapped_column(default=True)
    pro_expires_at: Mapped[datetime | None]
    skipped_dates: Mapped[list[date]] = mapped_column(ValidatedJson(list[date]), default=list)
    revision: Mapped[int] = mapped_column(sa.BigInteger, default=0)
    history_deletion_count: Mapped[int] = mapped_column(default=0)

    @property
    def is_pro(self) -> bool:
        return is_pro_active(self.pro_expires_at)

    def allocate_revision(self) -> int:
        """The caller must hold the lock on this row."""
        self.revision += 1
        return self.revision

    def extend_pro(self, expires_at: datetime) -> None:
        self.pro_expires_at = max(expires_at, self.pro_expires_at or expires_at)


def select_locked_user(user_id: UUID) -> sa.Select[UserRow]:
    return sa.select(UserRow).where(UserRow.id == user_id).with_for_update(key_share=True)


class IdentityRow(Base):
    __tablename__ = "identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(UserRow.id, ondelete="CASCADE"), index=True)


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeletionRow(Base):
    """A tombstone: it reports a deletion to other devices and refuses a late write to the id."""

    __tablename__ = "deletions"
    __table_args__ = (build_revision_index(),)

    user_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(UserRow.id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[DeletionKind] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(sa.BigInteger)
