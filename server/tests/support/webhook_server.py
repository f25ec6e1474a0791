import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn
from fastapi import Request, Response


class WebhookReceiver:
    """An ASGI app that records requests. It responds only while `can_respond` is set."""

    def __init__(self, url):
        self.url = url
        self.status_code = 204
        self.requests = []
        self.can_respond = asyncio.Event()
        self.can_respond.set()

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        await request.body()
        self.requests.append(request)
        await self.can_respond.wait()
        await Response(status_code=self.status_code)(scope, receive, send)


@asynccontextmanager
async def serve_webhook():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        receiver = WebhookReceiver(f"http://127.0.0.1:{listening_socket.getsockname()[1]}")
        server = uvicorn.Server(uvicorn.Config(receiver, lifespan="off", log_config=None))
        task = asyncio.create_task(server.serve([listening_socket]))
        yield receiver
        receiver.can_respond.set()
        server.should_exit = True
        await task
