"""Files that the dev server shares with the app's dev project."""

from pathlib import Path

_APP_DEV_DIRECTORY = Path(__file__).parents[2] / "dev"

ACCOUNTS_PATH = _APP_DEV_DIRECTORY / "accounts.json"
BASEMAP_DIRECTORY = _APP_DEV_DIRECTORY / "public" / "basemap"
