from datetime import date
from uuid import UUID

from pydantic import Field

from saygist.camel_model import CamelModel
from saygist.schemas.fields import Timestamp, Timezone

MAX_SKIPPED_DATE_COUNT = 1000


class User(CamelModel):
    id: UUID
    email: str
    created_at: Timestamp
    timezone: str
    reminder_time: str
    reminders_on: bool
    is_pro: bool
    pro_expires_at: Timestamp | None
    skipped_dates: list[date] = Field(description="Dates excused by a time-zone switch")


class UserUpdate(CamelModel):
    """An absent or null field keeps its value. `skippedDates` is added to the stored dates."""

    timezone: Timezone | None = None
    reminder_time: str | None = Field(default=None, pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    reminders_on: bool | None = None
    skipped_dates: list[date] | None = Field(default=None, max_length=MAX_SKIPPED_DATE_COUNT)


class PurchaseInput(CamelModel):
    receipt: str = Field(min_length=1, max_length=100_000)
