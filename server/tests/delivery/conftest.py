import pytest

from sweepline.delivery.schemas import NotificationData
from sweepline.delivery.service import Message, Push, enqueue_messages, enqueue_pushes


@pytest.fixture
def enqueue_push(session_factory, driver):
    async def enqueue_driver_push(count=1):
        push = Push(driver.id, "Speeding", "SW-4821", NotificationData(type="alarms"))
        async with session_factory.begin() as session:
            await enqueue_pushes(session, [push] * count)

    return enqueue_driver_push


@pytest.fixture
def enqueue_message(session_factory, driver):
    async def enqueue_driver_message(channel, address=driver.phone, count=1):
        message = Message(driver.id, address, "Your code is 481920", subject="Reset code")
        async with session_factory.begin() as session:
            await enqueue_messages(session, channel, [message] * count)

    return enqueue_driver_message
