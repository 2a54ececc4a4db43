from uuid import UUID

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import FOR_SALE_STATUSES, LISTING_RANK_SEQUENCE, Home, HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.saved_searches import PendingSearchAlert
from fanlight.policies.home_access import is_seller
from fanlight.policies.home_status import check_transition
from fanlight.policies.viewings import EARLY_VIEWINGS_DURATION
from fanlight.queries.home_locks import lock_seller_home
from fanlight.services.home_alerts import STATUS_PHRASES, announce_status_change
from fanlight.services.notifications import announce_action
from fanlight.services.offer_closure import close_sale, reject_pending_offers
from fanlight.services.prices import record_public_price, require_price
from fanlight.services.viewing_closure import cancel_future_slots, decline_viewing_requests


def set_home_status(
    user: User,
    home_id: UUID,
    status: HomeStatus,
    asking_price: int | None = None,
    has_early_viewings: bool = False,
    pulled_out_role: PartyRole | None = None,
) -> Home:
    """Apply a seller's choice. Repeating the current status changes nothing."""
    home = lock_seller_home(user, home_id)
    if home.status is status:
        return home
    if asking_price is not None:
        home.asking_price = asking_price
    change_home_status(home, status, user, pulled_out_role)
    if has_early_viewings and status is HomeStatus.ON_MARKET:
        home.early_viewings_until = get_now() + EARLY_VIEWINGS_DURATION
    return home


def change_home_status(
    home: Home, status: HomeStatus, actor: User | None, pulled_out_role: PartyRole | None = None
) -> None:
    """Run a status change and all its effects. The caller holds the home's lock.

    `actor` is None when an operator makes the change.
    """
    previous_status = home.status
    require_allowed(check_transition(home, status), previous_status=previous_status, status=status)
    require_price(status, home.asking_price)
    home.status = status
    home.early_viewings_until = None

    _rank_new_listing(home)
    record_public_price(home)
    if previous_status is HomeStatus.UNDER_OFFER:
        close_sale(home, actor, pulled_out_role)
    if previous_status is HomeStatus.ON_MARKET:
        reject_pending_offers(home)
        decline_viewing_requests(home)
    if status not in FOR_SALE_STATUSES and previous_status is not HomeStatus.DRAFT:
        cancel_future_slots(home)
    announce_status_change(home, previous_status, actor)
    if actor and is_seller(actor, home):
        text = f"updated your listing: it {STATUS_PHRASES[status]}."
        announce_action(
            actor, home.seller_ids, NotificationType.LISTING_CHANGED, text, home_id=home.id
        )


def _rank_new_listing(home: Home) -> None:
    """Move the home to the top of Browse when it is first listed and first put on the market."""
    is_first_sale_listing = home.status is HomeStatus.ON_MARKET and not home.first_on_market_at
    if is_first_sale_listing:
        home.first_on_market_at = get_now()
    if is_first_sale_listing or home.listed_at is None:
        home.listed_at = get_now()
        home.listing_rank = db.session.scalar(LISTING_RANK_SEQUENCE.next_value().select())
        db.session.add(PendingSearchAlert(home_id=home.id))
