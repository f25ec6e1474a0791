"""The interfaces of the services that deliver messages."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Senders:
    """The configured senders."""
