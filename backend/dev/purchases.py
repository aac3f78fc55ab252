from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from saygist.errors import InvalidReceiptError
from saygist.schemas.fields import Timestamp

TIMESTAMP_ADAPTER = TypeAdapter(Timestamp)


class FakePurchaseVerifier:
    """Accepts `fake-receipt:<plan id>:<expiry in ISO 8601>`, which the app's fake store issues."""

    async def verify_receipt(self, user_id: UUID, receipt: str) -> datetime:
        parts = receipt.split(":", maxsplit=2)
        if len(parts) != 3 or parts[0] != "fake-receipt":
            raise InvalidReceiptError
        try:
            return TIMESTAMP_ADAPTER.validate_python(parts[2])
        except ValidationError as error:
            raise InvalidReceiptError from error
