"""Writes the OpenAPI description: `python -m sweepline.openapi OUTPUT_PATH`."""

import json
import secrets
import sys
from pathlib import Path
from typing import Any

from pydantic import SecretStr
from pydantic.json_schema import models_json_schema

from sweepline.app import create_app
from sweepline.config import Settings
from sweepline.delivery.senders import Senders
from sweepline.live.schemas import ClientMessage, ServerMessage


def build_api_description() -> dict[str, Any]:
    """Describe the HTTP routes, and add the WebSocket messages as component schemas."""
    # The app is never started, so it opens no connection and signs no token.
    secret = SecretStr(secrets.token_hex())
    settings = Settings(database_url="postgresql://", jwt_secret=secret, gateway_api_key=secret)
    description = create_app(settings, Senders()).openapi()
    _, socket_schemas = models_json_schema(
        [(ServerMessage, "serialization"), (ClientMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    description["components"]["schemas"] |= socket_schemas["$defs"]
    return description


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_api_description(), indent=2) + "\n")
