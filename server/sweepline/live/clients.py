"""The sockets that are open on one worker."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from sweepline.events import Audience, Event
from sweepline.live.outbox import Outbox
from sweepline.live.service import Access
from sweepline.models.user import Role


@dataclass(eq=False)
class Client:
    token: str = field(repr=False)
    access: Access
    outbox: Outbox = field(default_factory=Outbox)


class ClientRegistry:
    def __init__(self) -> None:
        self._clients_by_user_id: dict[UUID, set[Client]] = {}

    def __iter__(self) -> Iterator[Client]:
        return chain.from_iterable(self._clients_by_user_id.values())

    def add_client(self, client: Client) -> None:
        self._clients_by_user_id.setdefault(client.access.user_id, set()).add(client)

    def remove_client(self, client: Client) -> None:
        user_clients = self._clients_by_user_id[client.access.user_id]
        user_clients.remove(client)
        if not user_clients:
            del self._clients_by_user_id[client.access.user_id]

    def find_recipients(self, event: Event) -> list[Client]:
        ids = set(event.audience_ids)
        match event.audience:
            case Audience.USERS:
                user_ids = ids & self._clients_by_user_id.keys()
                return [client for key in user_ids for client in self._clients_by_user_id[key]]
            case Audience.VEHICLE_VIEWERS:
                return [client for client in self if client.access.vehicle_ids & ids]
            case Audience.COMPANY_ADMINS:
                admins = (client for client in self if client.access.role == Role.ADMIN)
                return [client for client in admins if client.access.company_id in ids]
            case Audience.COMPANY_USERS:
                return [client for client in self if client.access.company_id in ids]
            case Audience.EVERYONE:
                return list(self)

    def filter_viewed_vehicle_ids(self, vehicle_ids: set[UUID]) -> set[UUID]:
        """Return those of `vehicle_ids` that at least one client may see."""
        return set().union(*(client.access.vehicle_ids & vehicle_ids for client in self))
