"""Schema migrations."""

from alembic import command
from alembic.config import Config


def migrate_database(database_url: str) -> None:
    """Apply all pending migrations. Starts its own event loop."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sweepline:migrations")
    command.upgrade(config, "head")
