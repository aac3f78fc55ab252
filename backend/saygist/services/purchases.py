from datetime import datetime
from typing import Protocol
from uuid import UUID

from saygist.errors import InvalidReceiptError


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, user_id: UUID, receipt: str) -> datetime:
        """Returns the expiry of the user's subscription, or raises `InvalidReceiptError`."""


class RejectingPurchaseVerifier:
    """No store is connected, so no receipt can be verified."""

    async def verify_receipt(self, user_id: UUID, receipt: str) -> datetime:
        raise InvalidReceiptError
