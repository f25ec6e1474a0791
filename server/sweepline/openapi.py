"""Writes the OpenAPI description: `python -m sweepline.openapi OUTPUT_PATH`."""

import json
import secrets
import sys
from pathlib import Path

from pydantic import SecretStr

from sweepline.app import create_app
from sweepline.config import Settings
from sweepline.delivery.senders import Senders

if __name__ == "__main__":
    # The app is never started, so it opens no connection and signs no token.
    secret = SecretStr(secrets.token_hex())
    settings = Settings(database_url="postgresql://", jwt_secret=secret, gateway_api_key=secret)
    description = create_app(settings, Senders()).openapi()
    Path(sys.argv[1]).write_text(json.dumps(description, indent=2) + "\n")
