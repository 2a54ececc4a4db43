"""My Homes: each home with its totals and the task that needs its seller next."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, case, exists, func, or_, select

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.locations import build_town_key
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import PartyRole, User
from fanlight.models.favourites import Favourite
from fanlight.models.feedback import Feedback
from fanlight.models.homes import LISTED_STATUSES, Home, HomeStatus, PageView
from fanlight.models.interests import Interest
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.photos import Photo
from fanlight.models.threads import Participant, Thread
from fanlight.models.viewings import RESERVED_STATUSES, Slot, SlotStatus, ViewingRequest
from fanlight.policies.home_access import build_seller_condition
from fanlight.queries.viewing_requests import build_pending_condition

SellerHomeRow = Row[*tuple[Any, ...]]


class SellerTask(StrEnum):
    ANSWER_OFFER = auto()
    ANSWER_VIEWING_REQUEST = auto()
    READ_MESSAGES = auto()
    FINISH_DRAFT = auto()
    ADD_PHOTOS = auto()
    ADD_SLOTS = auto()


def list_seller_homes(
    user: User, page: PageRequest, query: str = "", status: HomeStatus | None = None
) -> Page[SellerHomeRow]:
    """List homes by the urgency of their next task, then listed homes, newest first."""
    statement = select(Home.id).where(build_seller_condition(user.id))
    if status:
        statement = statement.where(Home.status == status)
    if key := build_town_key(query):
        address = func.concat(Home.address_line, Home.town_key, Home.postcode)
        address_key = func.regexp_replace(func.lower(address), "[^[:alnum:]]", "", "g")
        statement = statement.where(
            or_(address_key.contains(key), Home.address_line.icontains(query, autoescape=True))
        )
    conditions = [*_build_task_conditions(user).values(), Home.status.in_(LISTED_STATUSES)]
    priority = case(
        *((condition, len(conditions) - index) for index, condition in enumerate(conditions)),
        else_=0,
    ).label("priority")
    id_page = fetch_page(statement, (priority, Home.created_at, Home.id), page)
    return Page(load_seller_homes(user, id_page.items), id_page.next_cursor)


def load_seller_homes(user: User, home_ids: list[UUID]) -> list[SellerHomeRow]:
    tasks = _build_task_conditions(user)
    count = select(func.count())
    statement = select(
        Home.id,
        Home.status,
        Home.address_line,
        Home.town,
        Home.asking_price,
        (Home.owner_id == user.id).label("is_owner"),
        select(User.display_name).where(User.id == Home.owner_id).label("owner_name"),
        select(Photo.file_handle).filter_by(home_id=Home.id, position=0).label("cover_handle"),
        case(*((condition, task.value) for task, condition in tasks.items())).label("next_task"),
        count.where(Interest.home_id == Home.id).label("interest_count"),
        count.where(PageView.home_id == Home.id).label("view_count"),
        count.where(Favourite.home_id == Home.id).label("favourite_count"),
        count.where(Slot.home_id == Home.id, Slot.status.in_(RESERVED_STATUSES)).label(
            "viewing_count"
        ),
        count.where(Offer.home_id == Home.id, Offer.status == OfferStatus.PENDING).label(
            "open_offer_count"
        ),
        select(func.avg(Feedback.rating)).filter_by(home_id=Home.id).label("average_rating"),
    ).where(Home.id.in_(home_ids))
    return sorted(db.session.execute(statement), key=lambda row: home_ids.index(row.id))


def _build_task_conditions(user: User) -> dict[SellerTask, ColumnElement[bool]]:
    """Return the condition for each task, most urgent first."""
    has_open_slot = exists().where(
        Slot.home_id == Home.id, Slot.status == SlotStatus.OPEN, Slot.starts_at > get_now()
    )
    has_photo = exists().where(Photo.home_id == Home.id)
    return {
        SellerTask.ANSWER_OFFER: exists().where(
            Offer.home_id == Home.id,
            Offer.status == OfferStatus.PENDING,
            Offer.from_role == PartyRole.BUYER,
        ),
        SellerTask.ANSWER_VIEWING_REQUEST: exists().where(
            ViewingRequest.home_id == Home.id, build_pending_condition()
        ),
        SellerTask.READ_MESSAGES: exists().where(
            Thread.home_id == Home.id,
            Participant.thread_id == Thread.id,
            Participant.user_id == user.id,
            Participant.unread_count > 0,
        ),
        SellerTask.FINISH_DRAFT: Home.status == HomeStatus.DRAFT,
        SellerTask.ADD_PHOTOS: Home.status.in_(LISTED_STATUSES) & ~has_photo,
        SellerTask.ADD_SLOTS: (Home.status == HomeStatus.ON_MARKET) & ~has_open_slot,
    }
