"""Seeds sent notices with their delivery counts."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import ACCOUNTS
from sweepline.clock import get_current_time
from sweepline.models import User
from sweepline.models.notice import Notice, NoticeChannel, NoticeChannelCount, NoticeRead
from sweepline.models.user import Role

MIN_AGE_OF_READ_NOTICE = timedelta(days=1)


@dataclass(frozen=True)
class SampleNotice:
    title: str
    body: str
    age: timedelta
    failed_counts: dict[NoticeChannel, int]
    sender_name: str = ACCOUNTS["admin"].name


SAMPLE_NOTICES = [
    SampleNotice(
        "No street washing while it’s below freezing",
        "Tankers stay in the depot until the road temperature is above 3 °C. Sweepers run dry "
        "today.\n\nDrain pumps and hoses at the end of your shift, and report any ice you see.",
        timedelta(hours=3),
        {NoticeChannel.APP: 0, NoticeChannel.SMS: 1, NoticeChannel.VOICE: 3},
    ),
    SampleNotice(
        "Kinzie Street bridge is closed this week",
        "Use Grand Avenue to cross the river until the repairs are finished. Allow an extra "
        "10 minutes on Near North routes.",
        timedelta(hours=27),
        {NoticeChannel.APP: 0, NoticeChannel.SMS: 0},
    ),
    SampleNotice(
        "New reflective jackets are ready to collect",
        "Pick up yours from the Lake Street depot office before your next shift, and hand in "
        "the old one.",
        timedelta(days=4, hours=2),
        {NoticeChannel.APP: 0},
    ),
    SampleNotice(
        "Switch off the engine on long stops",
        "If you’re stopped for more than 3 minutes and aren’t using the compactor or pump, "
        "switch off the engine.",
        timedelta(days=9, hours=1),
        {NoticeChannel.APP: 0, NoticeChannel.SMS: 0},
    ),
    SampleNotice(
        "Temporary overnight restrictions around the Medical District",
        "Resurfacing work closes the eastbound lanes of West Roosevelt Road between South Western "
        "Avenue and South Ashland Avenue from 22:00 to 05:00 for the next three weeks.\n\n"
        "Compactors and tankers follow the signed diversion along West Ogden Avenue. Keep every "
        "ambulance entrance clear, and don’t use reversing alarms beside the hospital wards.",
        timedelta(hours=5),
        {NoticeChannel.APP: 0, NoticeChannel.SMS: 1, NoticeChannel.VOICE: 1},
        ACCOUNTS["longAdmin"].name,
    ),
]


async def seed_notices(session: AsyncSession, users_by_name: dict[str, User]) -> None:
    for sample in SAMPLE_NOTICES:
        sender = users_by_name[sample.sender_name]
        notice = Notice(
            client_ref=uuid4(),
            title=sample.title,
            body=sample.body,
            company_id=sender.company_id,
            sender_id=sender.id,
            sender_company_id=sender.company_id,
            sent_at=get_current_time() - sample.age,
        )
        session.add(notice)
        await session.flush()

        staff = [user for user in users_by_name.values() if user.company_id == sender.company_id]
        drivers = [user for user in staff if user.role == Role.DRIVER]
        for channel, failed_count in sample.failed_counts.items():
            recipient_count = len(staff if channel == NoticeChannel.APP else drivers)
            session.add(
                NoticeChannelCount(
                    notice_id=notice.id,
                    channel=channel,
                    recipient_count=recipient_count,
                    delivered_count=recipient_count - failed_count,
                )
            )
        readers = staff if sample.age >= MIN_AGE_OF_READ_NOTICE else [sender]
        session.add_all(NoticeRead(user_id=user.id, notice_id=notice.id) for user in readers)
