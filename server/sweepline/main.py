"""The production entry point: `uvicorn sweepline.main:app`."""

import gc

from sweepline.app import create_app
from sweepline.config import Settings
from sweepline.delivery.factory import create_senders
from sweepline.logs import configure_logging

configure_logging()
settings = Settings()
app = create_app(settings, create_senders(settings))
# Start-up objects are never freed. Excluding them from garbage collection shortens its pauses.
gc.freeze()
# A gateway batch allocates tens of thousands of objects that reference counting alone frees.
gc.set_threshold(50_000)
