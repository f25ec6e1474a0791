import asyncio
from base64 import b64decode
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes, policy


class SmtpServer:
    """The part of SMTP that the mailer uses. `replies` maps each command to its reply."""

    def __init__(self, tls_context):
        self.tls_context = tls_context
        self.port = None
        self.messages = []
        self.logins = []
        self.replies = {
            "EHLO": f"250-localhost\r\n{'250-STARTTLS' if tls_context else '250-HELP'}\r\n"
            "250 AUTH PLAIN",
            "STARTTLS": "220 Ready",
            "AUTH": "235 Authenticated",
            "MAIL": "250 OK",
            "RCPT": "250 OK",
            "DATA": "354 Continue",
            "RSET": "250 OK",
            "QUIT": "221 Closing",
        }

    async def handle_connection(self, reader, writer):
        with closing(writer), suppress(OSError):
            writer.write(b"220 localhost\r\n")
            while line := await reader.readline():
                command, *arguments = line.decode().split()
                await self.handle_command(command.upper(), arguments, reader, writer)

    async def handle_command(self, command, arguments, reader, writer):
        if command not in self.replies:
            return
        writer.write(f"{self.replies[command]}\r\n".encode())
        if command == "STARTTLS":
            await writer.start_tls(self.tls_context)
        elif command == "AUTH":
            _, username, password = b64decode(arguments[1]).decode().split("\0")
            is_encrypted = writer.get_extra_info("ssl_object") is not None
            self.logins.append((username, password, is_encrypted))
        elif command == "DATA":
            content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
            self.messages.append(message_from_bytes(content, policy=policy.default))
            writer.write(b"250 Queued\r\n")


@asynccontextmanager
async def serve_smtp(tls_context=None, *, is_tls_implicit=False):
    smtp_server = SmtpServer(tls_context)
    async with await asyncio.start_server(
        smtp_server.handle_connection, "127.0.0.1", 0, ssl=tls_context if is_tls_implicit else None
    ) as server:
        smtp_server.port = server.sockets[0].getsockname()[1]
        yield smtp_server
