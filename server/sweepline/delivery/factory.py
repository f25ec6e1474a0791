from pydantic import HttpUrl

from sweepline.config import Settings
from sweepline.delivery.senders import Senders
from sweepline.delivery.smtp import SmtpMailer
from sweepline.delivery.webhooks import Webhook, WebhookMessenger, WebhookPushSender


def create_senders(settings: Settings) -> Senders:
    """Create a sender for each channel that `settings` configures."""

    def create_webhook(url: HttpUrl | None) -> Webhook | None:
        return Webhook(url, settings.webhook_api_key) if url else None

    push_webhook = create_webhook(settings.push_webhook_url)
    sms_webhook = create_webhook(settings.sms_webhook_url)
    voice_webhook = create_webhook(settings.voice_webhook_url)
    return Senders(
        push=WebhookPushSender(push_webhook) if push_webhook else None,
        sms=WebhookMessenger(sms_webhook) if sms_webhook else None,
        voice=WebhookMessenger(voice_webhook) if voice_webhook else None,
        mail=SmtpMailer(settings.smtp_url) if settings.smtp_url else None,
    )
