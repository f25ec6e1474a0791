from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sweepline.authentication import CurrentAdmin, CurrentUser
from sweepline.database import SessionDependency
from sweepline.delivery.senders import SendersDependency
from sweepline.notices import audience, queries, service
from sweepline.notices.schemas import (
    AudienceSelection,
    NoticeCreate,
    NoticeReach,
    NoticeSchema,
    UnreadNoticeCount,
)
from sweepline.pagination import PageDependency
from sweepline.schemas import Page

router = APIRouter(prefix="/notices", tags=["notices"])


@router.get("")
async def list_notices(
    user: CurrentUser, page: PageDependency, session: SessionDependency
) -> Page[NoticeSchema]:
    return await queries.list_notices(session, user, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_notice(
    admin: CurrentAdmin, body: NoticeCreate, senders: SendersDependency, session: SessionDependency
) -> NoticeSchema:
    """Send a notice. A repeated `clientRef` returns the first notice and sends nothing."""
    notice_id = await service.create_notice(session, senders, admin, body)
    return await queries.get_notice(session, admin.user, notice_id)


@router.get("/unread-count")
async def count_unread_notices(user: CurrentUser, session: SessionDependency) -> UnreadNoticeCount:
    return UnreadNoticeCount(count=await queries.count_unread_notices(session, user))


@router.get("/reach")
async def get_notice_reach(
    admin: CurrentAdmin,
    selection: Annotated[AudienceSelection, Query()],
    senders: SendersDependency,
    session: SessionDependency,
) -> NoticeReach:
    """Return each channel's availability and its recipient count for an audience."""
    company_id = await audience.resolve_company_id(session, admin, selection)
    return await audience.get_reach(session, senders, company_id)


@router.get("/{notice_id}")
async def get_notice(
    notice_id: UUID, user: CurrentUser, session: SessionDependency
) -> NoticeSchema:
    return await queries.get_notice(session, user, notice_id)


@router.post("/{notice_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notice_read(notice_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await queries.mark_notice_read(session, user, notice_id)
