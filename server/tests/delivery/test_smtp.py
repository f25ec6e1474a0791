import smtplib
import ssl
import subprocess

import pytest
from pydantic import AnyUrl

from sweepline.delivery.smtp import SmtpMailer
from tests.support.smtp_server import serve_smtp

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    " -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def tls_context(certificate_directory):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    return context


@pytest.fixture
def trusted_tls_context(tls_context, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    return tls_context


@pytest.fixture
async def relay():
    async with serve_smtp() as server:
        yield server


def build_relay_url(server):
    return AnyUrl(f"smtp://127.0.0.1:{server.port}?from=fleet@example.com")


def build_login_url(server, scheme="smtp"):
    return AnyUrl(f"{scheme}://fleet%40example.com:p%2Fss@127.0.0.1:{server.port}")


async def send_mail(url, **options):
    await SmtpMailer(url, **options).send("luis@example.com", "验证码", "你的验证码是 481920")


async def test_mail_arrives_with_its_headers_and_text(relay):
    await send_mail(build_relay_url(relay))

    [message] = relay.messages
    assert (message["From"], message["To"]) == ("fleet@example.com", "luis@example.com")
    assert message["Subject"] == "验证码"
    assert message.get_content().strip() == "你的验证码是 481920"


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
async def test_credentials_are_decoded_and_sent_over_tls(scheme, trusted_tls_context):
    async with serve_smtp(trusted_tls_context, is_tls_implicit=scheme == "smtps") as server:
        await send_mail(build_login_url(server, scheme))

    assert server.logins == [("fleet@example.com", "p/ss", True)]


async def test_sender_address_defaults_to_the_user(trusted_tls_context):
    async with serve_smtp(trusted_tls_context) as server:
        await send_mail(build_login_url(server))

    assert server.messages[0]["From"] == "fleet@example.com"


async def test_credentials_are_not_sent_to_a_server_without_starttls(relay):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_mail(build_login_url(relay))

    assert relay.logins == []


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
async def test_untrusted_certificate_is_refused(scheme, tls_context):
    async with serve_smtp(tls_context, is_tls_implicit=scheme == "smtps") as server:
        with pytest.raises(ssl.SSLCertVerificationError):
            await send_mail(build_login_url(server, scheme))


async def test_5xx_reply_raises(relay):
    relay.replies["RCPT"] = "550 No such user"

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        await send_mail(build_relay_url(relay))


async def test_hanging_server_times_out(relay):
    del relay.replies["MAIL"]

    with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
        await send_mail(build_relay_url(relay), timeout_seconds=0.1)


def test_url_without_a_sender_address_is_refused():
    with pytest.raises(ValueError, match=r"\?from=ADDRESS"):
        SmtpMailer(AnyUrl("smtp://127.0.0.1"))
