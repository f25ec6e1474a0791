"""Senders that POST JSON to the operator's webhooks."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

import httpx2
from pydantic import HttpUrl, SecretStr

from sweepline.delivery.senders import SEND_TIMEOUT_SECONDS, PushDevice, SendError


class Webhook:
    def __init__(
        self, url: HttpUrl, api_key: SecretStr | None, timeout_seconds: float = SEND_TIMEOUT_SECONDS
    ) -> None:
        self._url = str(url)
        self._client = httpx2.AsyncClient(
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=timeout_seconds,
            # The dispatcher bounds concurrency for each priority. A limit here would make an SOS
            # wait for the connections of other deliveries.
            limits=httpx2.Limits(max_connections=None),
        )

    async def post_json(self, payload: Mapping[str, object], idempotency_key: UUID) -> None:
        response = await self._client.post(
            self._url, json=payload, headers={"Idempotency-Key": str(idempotency_key)}
        )
        if not response.is_success:
            raise SendError(f"The webhook returned status={response.status_code}; expected 2xx")


@dataclass(frozen=True)
class WebhookPushSender:
    webhook: Webhook

    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        *,
        devices: Sequence[PushDevice],
        idempotency_key: UUID,
    ) -> None:
        if not devices:
            return
        payload = {
            "userId": str(user_id),
            "devices": [asdict(device) for device in devices],
            "title": title,
            "body": body,
            "data": data,
        }
        await self.webhook.post_json(payload, idempotency_key)


@dataclass(frozen=True)
class WebhookMessenger:
    webhook: Webhook

    async def send(self, to: str, text: str, *, idempotency_key: UUID) -> None:
        await self.webhook.post_json({"to": to, "text": text}, idempotency_key)
