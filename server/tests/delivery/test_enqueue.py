from uuid import uuid4

from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.delivery.schemas import NotificationData
from sweepline.delivery.senders import PushDevice
from sweepline.delivery.service import Push, enqueue_pushes
from sweepline.models import AuthToken
from sweepline.models.auth_token import PushPlatform
from sweepline.models.delivery import DeliveryChannel
from tests.support.database import delete_user
from tests.support.senders import count_deliveries


def build_push(user_id):
    return Push(user_id, "Speeding", "SW-4821", NotificationData(type="alarm", id=uuid4()))


async def test_push_reaches_the_sender_with_its_text(enqueue_push, job_context, senders, driver):
    await enqueue_push()

    await dispatch_deliveries(job_context)

    [push] = senders.push.sent
    assert (push.user_id, push.title, push.body) == (driver.id, "Speeding", "SW-4821")


async def test_push_data_names_the_subject_and_android_channel(
    session, job_context, senders, driver
):
    push = build_push(driver.id)
    await enqueue_pushes(session, [push])
    await session.commit()

    await dispatch_deliveries(job_context)

    data = senders.push.sent[0].data
    assert (data["type"], data["id"], data["channelId"]) == ("alarm", str(push.data.id), "alarms")


async def test_push_lists_only_the_recipients_registered_devices(
    enqueue_push, job_context, senders, factory, driver, admin
):
    await factory.insert_rows(
        AuthToken(user_id=driver.id, push_token="driver-token", push_platform=PushPlatform.IOS),
        AuthToken(user_id=driver.id),
        AuthToken(user_id=admin.id, push_token="admin-token", push_platform=PushPlatform.ANDROID),
    )
    await enqueue_push()

    await dispatch_deliveries(job_context)

    assert senders.push.sent[0].devices == [PushDevice(PushPlatform.IOS, "driver-token")]


async def test_socket_notification_has_the_id_of_the_push(
    enqueue_push, job_context, senders, connect_user, driver
):
    socket = await connect_user(driver)

    await enqueue_push()
    await dispatch_deliveries(job_context)

    notification = await socket.receive_message("notification")
    assert notification["id"] == senders.push.sent[0].data["notificationId"]


async def test_sms_reaches_only_the_sms_messenger(enqueue_message, job_context, senders, driver):
    await enqueue_message(DeliveryChannel.SMS)

    await dispatch_deliveries(job_context)

    [message] = senders.sms.sent
    assert (message.to, message.text) == (driver.phone, "Your code is 481920")
    assert senders.voice.sent == []


async def test_mail_reaches_the_mailer_with_its_subject(enqueue_message, job_context, senders):
    await enqueue_message(DeliveryChannel.MAIL, "luis@example.com")

    await dispatch_deliveries(job_context)

    [mail] = senders.mail.sent
    assert (mail.to, mail.subject) == ("luis@example.com", "Reset code")


async def test_rolled_back_transaction_sends_nothing(session, job_context, senders, driver):
    await enqueue_pushes(session, [build_push(driver.id)])

    await session.rollback()
    await dispatch_deliveries(job_context)

    assert senders.push.attempts == []


async def test_deleted_recipient_does_not_prevent_other_pushes(
    session, job_context, senders, driver
):
    await enqueue_pushes(session, [build_push(uuid4()), build_push(driver.id)])
    await session.commit()

    await dispatch_deliveries(job_context)

    assert [push.user_id for push in senders.push.sent] == [driver.id]


async def test_account_deletion_removes_pending_deliveries(enqueue_message, session, driver):
    await enqueue_message(DeliveryChannel.SMS)

    await delete_user(session, driver)

    assert await count_deliveries(session) == 0
