"""Routes that inspect the fake senders and arrange data for end-to-end tests."""

from datetime import timedelta
from http import HTTPStatus
from ipaddress import ip_address
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Query, Request

from dev.accounts import PASSWORD
from dev.fakes import FakeSenders, SentPush
from dev.jobs import build_job_context
from dev.schemas import SenderBehavior, SentMessages, ShareCodeAge, UserCreate
from sweepline.accounts.passwords import hash_password
from sweepline.accounts.roles import get_or_create_company
from sweepline.accounts.schemas import SignInResult
from sweepline.accounts.service import build_profile
from sweepline.authentication import issue_token
from sweepline.config import SettingsDependency
from sweepline.database import SessionDependency
from sweepline.errors import ForbiddenError, NotFoundError
from sweepline.models import ShareCode, User
from sweepline.models.delivery import DeliveryChannel


async def require_loopback_client(request: Request) -> None:
    """The dev server listens on the local network for phones, and these routes take no token."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError(f"client={request.client} is not a loopback address")


async def get_fake_senders(request: Request) -> FakeSenders:
    senders: FakeSenders = request.app.state.senders
    return senders


FakeSendersDependency = Annotated[FakeSenders, Depends(get_fake_senders)]

router = APIRouter(prefix="/dev", tags=["dev"], dependencies=[Depends(require_loopback_client)])


@router.get("/pushes")
async def list_pushes(
    senders: FakeSendersDependency, user_id: Annotated[UUID | None, Query(alias="userId")] = None
) -> list[SentPush]:
    return [push for push in senders.push.sent if user_id in (None, push.user_id)]


@router.get("/messages")
async def list_messages(senders: FakeSendersDependency, to: str | None = None) -> SentMessages:
    return SentMessages(
        sms=[message for message in senders.sms.sent if to in (None, message.to)],
        voice=[message for message in senders.voice.sent if to in (None, message.to)],
        mail=[message for message in senders.mail.sent if to in (None, message.to)],
    )


@router.put("/senders/{channel}", status_code=HTTPStatus.NO_CONTENT)
async def set_sender_behavior(
    channel: DeliveryChannel, behavior: SenderBehavior, senders: FakeSendersDependency
) -> None:
    sender = getattr(senders, channel)
    sender.is_failing = behavior.is_failing
    sender.delay_seconds = behavior.delay_seconds


@router.post("/jobs/run", status_code=HTTPStatus.NO_CONTENT)
async def run_jobs(request: Request) -> None:
    context = build_job_context(request.app)
    for job in request.app.state.jobs:
        await job.run(context)


@router.post("/users", status_code=HTTPStatus.CREATED)
async def create_user(
    body: UserCreate, session: SessionDependency, settings: SettingsDependency
) -> SignInResult:
    """Create a signed-in user with any role and the password of the test logins."""
    user = User(
        name=body.name,
        role=body.role,
        company_id=body.company_id,
        email=body.email or f"{body.role}.{uuid4().hex[:8]}@example.com",
        phone=body.phone,
        password_hash=await hash_password(PASSWORD),
    )
    if body.company_name:
        user.company_id = (await get_or_create_company(session, body.company_name)).id
    session.add(user)
    await session.flush()
    token = await issue_token(session, settings, user.id)
    return SignInResult(token=token, user=await build_profile(session, user))


@router.post("/share-codes/{code}/age", status_code=HTTPStatus.NO_CONTENT)
async def age_share_code(code: str, age: ShareCodeAge, session: SessionDependency) -> None:
    share_code = await session.get(ShareCode, code)
    if share_code is None:
        raise NotFoundError(f"code={code} was not found")
    share_code.expires_at -= timedelta(hours=age.hours)
