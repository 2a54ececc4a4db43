from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.orm import joinedload

from fanlight.core.clock import get_now
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.viewings import ViewingRequest, ViewingRequestStatus
from fanlight.policies.home_access import is_seller
from fanlight.queries.home_cards import HomeCardView, load_home_summaries


@dataclass(frozen=True)
class ViewingRequestView:
    record: ViewingRequest
    home: HomeCardView


def build_pending_condition() -> ColumnElement[bool]:
    return and_(
        ViewingRequest.status == ViewingRequestStatus.PENDING, ViewingRequest.expires_at > get_now()
    )


def list_home_viewing_requests(user: User, home: Home) -> list[ViewingRequestView]:
    """List the earliest page of pending requests: all for a seller, their own for a buyer."""
    is_visible = true() if is_seller(user, home) else ViewingRequest.buyer_id == user.id
    return _list_pending(
        user, PageRequest(), is_visible & (ViewingRequest.home_id == home.id)
    ).items


def list_buyer_viewing_requests(user: User, page: PageRequest) -> Page[ViewingRequestView]:
    return _list_pending(user, page, ViewingRequest.buyer_id == user.id)


def load_viewing_request_views(
    user: User, requests: list[ViewingRequest]
) -> list[ViewingRequestView]:
    homes = load_home_summaries(user, {request.home_id for request in requests})
    return [ViewingRequestView(request, homes[request.home_id]) for request in requests]


def _list_pending(
    user: User, page: PageRequest, condition: ColumnElement[bool]
) -> Page[ViewingRequestView]:
    statement = (
        select(ViewingRequest)
        .options(joinedload(ViewingRequest.buyer))
        .where(condition, build_pending_condition())
    )
    sort_key = (ViewingRequest.starts_at, ViewingRequest.id)
    request_page = fetch_page(statement, sort_key, page, descending=False)
    return Page(load_viewing_request_views(user, request_page.items), request_page.next_cursor)
