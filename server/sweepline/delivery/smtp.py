"""Mail by SMTP."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from urllib.parse import unquote

from pydantic import AnyUrl

from sweepline.clock import get_current_time
from sweepline.delivery.senders import SEND_TIMEOUT_SECONDS

MAX_CONNECTION_COUNT = 8


class SmtpMailer:
    """Sends through `smtp[s]://[user:password@]host[:port][?from=address]`.

    `smtps` uses implicit TLS. `smtp` with a user requires STARTTLS, and without a user it is
    unencrypted, for a relay on a trusted network. `from` defaults to the user.
    """

    def __init__(self, url: AnyUrl, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self._url = url
        self._timeout_seconds = timeout_seconds
        self._username = unquote(url.username or "")
        self._sender = dict(url.query_params()).get("from", self._username)
        self._sender_domain = parseaddr(self._sender)[1].partition("@")[2]
        if not self._sender_domain:
            raise ValueError("SMTP_URL needs ?from=ADDRESS unless its user is an e-mail address")
        # A hanging mail server must not occupy the default executor, which hashes passwords.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="smtp")

    async def send(self, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(text, cte="quoted-printable")
        loop = asyncio.get_running_loop()
        await loop.run_in_executor(self._executor, self._send_message, message)

    def _send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._username:
                if self._url.scheme == "smtp":
                    connection.starttls(context=ssl.create_default_context())
                connection.login(self._username, unquote(self._url.password or ""))
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host = str(self._url.host).strip("[]")
        # smtplib replaces port 0 with the default port of the scheme.
        port = self._url.port or 0
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host,
                port,
                self._sender_domain,
                timeout=self._timeout_seconds,
                context=ssl.create_default_context(),
            )
        return smtplib.SMTP(host, port, self._sender_domain, timeout=self._timeout_seconds)
