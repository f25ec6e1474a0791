from dataclasses import replace
from uuid import uuid4

import httpx2
import pytest
from pydantic import HttpUrl, SecretStr
from structlog.testing import capture_logs

from sweepline.delivery.factory import create_senders
from sweepline.delivery.senders import PushDevice, SendError, Senders
from sweepline.delivery.webhooks import Webhook
from sweepline.models.auth_token import PushPlatform
from sweepline.models.delivery import DeliveryChannel
from tests.support.senders import exhaust_retries
from tests.support.webhook_server import serve_webhook

PHONE = "+13125550142"


@pytest.fixture
async def receiver():
    async with serve_webhook() as receiver:
        yield receiver


@pytest.fixture
def webhook_senders(settings, receiver):
    webhook_settings = {
        "push_webhook_url": HttpUrl(f"{receiver.url}/push"),
        "sms_webhook_url": HttpUrl(f"{receiver.url}/sms?token=url-secret"),
        "voice_webhook_url": HttpUrl(f"{receiver.url}/voice"),
        "webhook_api_key": SecretStr("header-secret"),
    }
    return create_senders(settings.model_copy(update=webhook_settings))


def test_default_settings_configure_no_sender(settings):
    assert create_senders(settings) == Senders()


@pytest.mark.parametrize("channel", ["sms", "voice"])
async def test_messenger_posts_to_the_url_of_its_channel(channel, webhook_senders, receiver):
    await getattr(webhook_senders, channel).send(PHONE, "今日停止洒水", idempotency_key=uuid4())

    [request] = receiver.requests
    assert (request.method, request.url.path) == ("POST", f"/{channel}")
    assert await request.json() == {"to": PHONE, "text": "今日停止洒水"}


async def test_push_sender_posts_the_user_and_devices(webhook_senders, receiver):
    user_id = uuid4()
    devices = [PushDevice(PushPlatform.IOS, "device-token")]

    await webhook_senders.push.send(
        user_id, "Speeding", "SW-4821", {"type": "alarms"}, devices=devices, idempotency_key=uuid4()
    )

    assert await receiver.requests[0].json() == {
        "userId": str(user_id),
        "devices": [{"platform": "ios", "token": "device-token"}],
        "title": "Speeding",
        "body": "SW-4821",
        "data": {"type": "alarms"},
    }


async def test_push_without_devices_makes_no_request(webhook_senders, receiver):
    await webhook_senders.push.send(uuid4(), "", "", {}, devices=[], idempotency_key=uuid4())

    assert receiver.requests == []


async def test_request_has_the_bearer_key_and_idempotency_key(webhook_senders, receiver):
    key = uuid4()

    await webhook_senders.sms.send(PHONE, "Hello", idempotency_key=key)

    headers = receiver.requests[0].headers
    assert headers["Authorization"] == "Bearer header-secret"
    assert headers["Idempotency-Key"] == str(key)


async def test_request_without_an_api_key_has_no_authorization_header(receiver):
    await Webhook(HttpUrl(receiver.url), None).post_json({}, uuid4())

    assert "Authorization" not in receiver.requests[0].headers


@pytest.mark.parametrize("status_code", [302, 401, 500, 503])
async def test_status_other_than_2xx_raises(status_code, webhook_senders, receiver):
    receiver.status_code = status_code

    with pytest.raises(SendError, match=f"status={status_code}"):
        await webhook_senders.sms.send(PHONE, "Hello", idempotency_key=uuid4())


async def test_hanging_webhook_times_out(receiver):
    receiver.can_respond.clear()
    webhook = Webhook(HttpUrl(receiver.url), None, timeout_seconds=0.05)

    with pytest.raises(httpx2.TimeoutException):
        await webhook.post_json({}, uuid4())


async def test_5xx_response_is_logged_without_credentials(
    webhook_senders, receiver, enqueue_message, job_context, clock
):
    receiver.status_code = 503
    await enqueue_message(DeliveryChannel.SMS)

    with capture_logs() as logs:
        await exhaust_retries(replace(job_context, senders=webhook_senders), clock)

    [log] = logs
    assert "status=503" in log["error"]
    assert "secret" not in str(log)
