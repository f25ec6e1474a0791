"""Escalates unacknowledged SOS calls to voice calls."""

from datetime import timedelta

from sweepline.clock import get_current_time
from sweepline.database import begin_with_timeout
from sweepline.delivery.service import Message, enqueue_messages
from sweepline.jobs import Job, JobContext
from sweepline.models import SosCall
from sweepline.models.delivery import DeliveryChannel
from sweepline.sos.messages import format_voice_text
from sweepline.sos.queries import SELECT_CALLS
from sweepline.sos.service import list_admins


async def escalate_sos_calls(context: JobContext) -> None:
    async with begin_with_timeout(context.session_factory) as session:
        rows = await session.execute(
            SELECT_CALLS.where(SosCall.escalation_due_at <= get_current_time()).with_for_update(
                of=SosCall, skip_locked=True
            )
        )
        for row in rows.all():
            call: SosCall = row.SosCall
            call.escalation_due_at = None
            messages = [
                Message(
                    user_id=admin.id,
                    address=admin.phone,
                    body=format_voice_text(row.driver_name, row.plate, admin.language),
                )
                for admin in await list_admins(session, call.company_id)
                if admin.phone
            ]
            await enqueue_messages(session, DeliveryChannel.VOICE, messages, sos_call_id=call.id)


JOBS = [Job(escalate_sos_calls, timedelta(seconds=1))]
