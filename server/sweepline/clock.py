from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC time. SQL statements bind this value instead of calling `now()`."""
    return datetime.now(UTC)
