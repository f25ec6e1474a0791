from uuid import uuid4

import pytest
from fastapi import WebSocketException

from sweepline.live.outbox import MAX_QUEUED_MESSAGE_COUNT, MAX_UPDATES_PER_MESSAGE, Outbox
from sweepline.live.schemas import AccessChangedMessage, CloseCode, StatusUpdate


def build_update(vehicle_id=None, state="parked"):
    return StatusUpdate.model_construct(id=vehicle_id or uuid4(), state=state)


async def test_newer_update_replaces_the_unsent_update_of_its_vehicle():
    outbox = Outbox()
    older_update = build_update()
    newer_update = build_update(older_update.id, state="moving")

    outbox.add_updates([older_update])
    outbox.add_updates([newer_update])

    assert (await outbox.take_message()).updates == [newer_update]


async def test_updates_over_the_message_limit_go_into_the_next_message():
    outbox = Outbox()

    outbox.add_updates(build_update() for _ in range(MAX_UPDATES_PER_MESSAGE + 1))

    update_counts = [len((await outbox.take_message()).updates) for _ in range(2)]
    assert update_counts == [MAX_UPDATES_PER_MESSAGE, 1]


async def test_retain_updates_discards_other_vehicles():
    outbox = Outbox()
    visible_update = build_update()
    outbox.add_updates([build_update(), visible_update])

    outbox.retain_updates({visible_update.id})

    assert (await outbox.take_message()).updates == [visible_update]


async def test_overflow_closes_the_outbox():
    outbox = Outbox()

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        outbox.add_message(AccessChangedMessage())

    with pytest.raises(WebSocketException) as error:
        await outbox.take_message()
    assert error.value.code == CloseCode.TRY_AGAIN_LATER
