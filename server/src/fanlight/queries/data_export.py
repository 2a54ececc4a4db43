from typing import Any

from sqlalchemy import ColumnElement, select

from fanlight.core.database import Base, db
from fanlight.models.accounts import User
from fanlight.models.agents import AgentInvite
from fanlight.models.documents import Document
from fanlight.models.favourites import Favourite
from fanlight.models.feedback import Feedback
from fanlight.models.homes import Home, PageView
from fanlight.models.interests import Interest, OwnerUpdate
from fanlight.models.notifications import Notification
from fanlight.models.offers import Offer
from fanlight.models.photos import Photo
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Block, Report
from fanlight.models.sales import Sale
from fanlight.models.saved_searches import SavedSearch
from fanlight.models.subscriptions import Subscription
from fanlight.models.threads import Message
from fanlight.models.viewings import Slot, ViewingRequest

EXCLUDED_COLUMNS = {"password_hash", "push_token", "file_handle", "blurred_data_uri"}


def load_data_export(user: User) -> dict[str, list[dict[str, Any]]]:
    """Return the rows that the user wrote or that describe them, by table name."""
    home_ids = db.session.scalars(select(Home.id).filter_by(owner_id=user.id)).all()
    conditions: dict[type[Base], ColumnElement[bool]] = {
        User: User.id == user.id,
        Subscription: Subscription.user_id == user.id,
        Home: Home.owner_id == user.id,
        Photo: Photo.home_id.in_(home_ids),
        Document: Document.home_id.in_(home_ids),
        OwnerUpdate: OwnerUpdate.home_id.in_(home_ids),
        AgentInvite: (AgentInvite.agent_id == user.id) | AgentInvite.home_id.in_(home_ids),
        Offer: (Offer.buyer_id == user.id) | Offer.home_id.in_(home_ids),
        Sale: (Sale.buyer_id == user.id) | Sale.home_id.in_(home_ids),
        PullOutMark: (PullOutMark.buyer_id == user.id) | (PullOutMark.marked_by == user.id),
        Interest: Interest.buyer_id == user.id,
        Favourite: Favourite.user_id == user.id,
        SavedSearch: SavedSearch.user_id == user.id,
        PageView: PageView.user_id == user.id,
        Slot: Slot.booked_by == user.id,
        ViewingRequest: ViewingRequest.buyer_id == user.id,
        Feedback: Feedback.buyer_id == user.id,
        Message: Message.sender_id == user.id,
        Notification: Notification.user_id == user.id,
        Block: Block.blocker_id == user.id,
        Report: Report.reporter_id == user.id,
    }
    return {
        model.__tablename__: _list_rows(model, condition) for model, condition in conditions.items()
    }


def _list_rows(model: type[Base], condition: ColumnElement[bool]) -> list[dict[str, Any]]:
    columns = [column for column in model.__table__.columns if column.name not in EXCLUDED_COLUMNS]
    return [dict(row) for row in db.session.execute(select(*columns).where(condition)).mappings()]
