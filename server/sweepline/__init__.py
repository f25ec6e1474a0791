"""The Sweepline API server."""

__version__ = "1.0.0"
