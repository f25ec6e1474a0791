import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from sweepline.clock import get_current_time
from sweepline.live.hub import LiveHub
from sweepline.live.outbox import Outbox
from sweepline.live.schemas import ClientMessage, CloseCode, HeartbeatMessage, SocketMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30

router = APIRouter()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    # After a send timeout the client is not reading, so a close frame would not reach it either.
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            await serve_client(websocket, websocket.app.state.live_hub)
        except WebSocketException as error:
            if websocket.client_state == WebSocketState.CONNECTED:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await websocket.close(error.code, error.reason)


async def serve_client(websocket: WebSocket, hub: LiveHub) -> None:
    token = await receive_token(websocket)
    async with hub.register_client(token) as client:
        reader = asyncio.create_task(close_on_next_frame(websocket, client.outbox))
        try:
            await send_messages(websocket, client.outbox)
        finally:
            reader.cancel()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
    except TimeoutError as error:
        reason = f"No authenticate message within {AUTHENTICATION_TIMEOUT_SECONDS} s"
        raise WebSocketException(CloseCode.AUTHENTICATION_TIMEOUT, reason) from error
    try:
        return ClientMessage.model_validate_json(frame.get("text") or "").root.token
    except ValidationError as error:
        reason = "The first frame must be a JSON authenticate message"
        raise WebSocketException(CloseCode.INVALID_MESSAGE, reason) from error


async def close_on_next_frame(websocket: WebSocket, outbox: Outbox) -> None:
    """Close `outbox` when the client disconnects or sends a second message."""
    await websocket.receive()
    outbox.close(CloseCode.INVALID_MESSAGE, "No message is expected after authenticate")


async def send_messages(websocket: WebSocket, outbox: Outbox) -> None:
    while True:
        message = await take_message_or_heartbeat(outbox)
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.send_text(message.model_dump_json())


async def take_message_or_heartbeat(outbox: Outbox) -> SocketMessage:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await outbox.take_message()
    except TimeoutError:
        return HeartbeatMessage(server_time=get_current_time())
