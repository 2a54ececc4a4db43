from sqlalchemy import delete, select, update

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.accounts import PartyRole, SignInCode, User
from fanlight.models.favourites import Favourite
from fanlight.models.homes import Home, HomeStatus, PageView
from fanlight.models.interests import OwnerUpdate
from fanlight.models.notifications import Notification
from fanlight.models.offers import Offer
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Block
from fanlight.models.sales import Sale
from fanlight.models.saved_searches import SavedSearch
from fanlight.models.subscriptions import Receipt, Subscription
from fanlight.models.viewings import Slot
from fanlight.services.account_closure import close_account_activity
from fanlight.services.homes import delete_media_rows

DELETED_DISPLAY_NAME = "Deleted account"


def delete_account(user: User) -> list[str]:
    """Return the file handles that the caller deletes after the commit.

    Messages, feedback and offer amounts stay in other accounts' history, without the name.
    """
    close_account_activity(user)
    file_handles = []
    for home in db.session.scalars(select(Home).filter_by(owner_id=user.id)).all():
        file_handles += delete_media_rows(home)
        _erase_home(home)
    _delete_private_rows(user)
    _erase_shared_rows(user)
    user.email = user.password_hash = user.agency_name = user.funding = user.chain_position = None
    user.display_name = DELETED_DISPLAY_NAME
    user.pull_out_count = 0
    user.deleted_at = get_now()
    return file_handles


def _erase_home(home: Home) -> None:
    if home.status is HomeStatus.DRAFT:
        db.session.delete(home)
        return
    home.address_line = home.postcode = home.description = ""
    home.area_name = None
    home.key_features = []
    db.session.execute(delete(OwnerUpdate).filter_by(home_id=home.id))
    db.session.execute(update(Sale).filter_by(home_id=home.id).values(seller_conveyancer=""))


def _delete_private_rows(user: User) -> None:
    for model in (Favourite, SavedSearch, PageView, Notification, Receipt, Subscription):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    db.session.execute(delete(SignInCode).filter_by(email=user.email))
    db.session.execute(delete(PullOutMark).filter_by(buyer_id=user.id))
    db.session.execute(delete(Block).filter_by(blocker_id=user.id))
    db.session.execute(delete(Block).filter_by(blocked_id=user.id))


def _erase_shared_rows(user: User) -> None:
    offers = update(Offer).filter_by(buyer_id=user.id)
    for statement in (
        offers.values(funding=None, chain_position=None),
        offers.filter_by(from_role=PartyRole.BUYER).values(note=""),
        update(Slot).filter_by(booked_by=user.id).values(buyer_note=""),
        update(Sale).filter_by(buyer_id=user.id).values(buyer_conveyancer=""),
    ):
        db.session.execute(statement)
