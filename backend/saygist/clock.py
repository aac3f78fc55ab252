from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Has millisecond precision, like the app's timestamps that it is compared with."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
