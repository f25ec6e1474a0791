"""The production entry point: `uvicorn sweepline.main:app`."""

from sweepline.app import create_app
from sweepline.config import Settings
from sweepline.delivery.factory import create_senders
from sweepline.logs import configure_logging

configure_logging()
settings = Settings()
app = create_app(settings, create_senders(settings))
