from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, db, has_rows
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.interests import Interest, OwnerUpdate
from fanlight.models.notifications import NotificationType
from fanlight.policies.home_access import is_blocked_from_home
from fanlight.policies.homes import check_listed, check_register_interest
from fanlight.queries.home_locks import lock_readable_home, lock_seller_home
from fanlight.queries.interests import find_interest
from fanlight.services.home_alerts import announce_owner_update
from fanlight.services.notifications import announce_action

OWNER_UPDATE_INTERVAL = timedelta(days=1)


def register_interest(user: User, home_id: UUID, note: str | None = None) -> Interest:
    """Register once. A repeated request changes at most the note."""
    home = lock_readable_home(user, home_id)
    interest = find_interest(user, home_id)
    if interest is None:
        refusal = check_register_interest(user, home, is_blocked_from_home(user.id, home))
        require_allowed(refusal, home_id=home.id, status=home.status)
        interest = add_row(Interest(home_id=home.id, buyer_id=user.id))
        text = "registered interest in your home."
        announce_action(
            user, home.seller_ids, NotificationType.INTEREST_REGISTERED, text, home_id=home.id
        )
    if note is not None:
        interest.note = note
    return interest


def withdraw_interest(user: User, home_id: UUID) -> None:
    db.session.execute(delete(Interest).filter_by(home_id=home_id, buyer_id=user.id))


def create_owner_update(user: User, home_id: UUID, body: str) -> OwnerUpdate:
    home = lock_seller_home(user, home_id)
    require_allowed(check_listed(home), home_id=home.id, status=home.status)
    is_recent = OwnerUpdate.created_at > get_now() - OWNER_UPDATE_INTERVAL
    if has_rows(OwnerUpdate.home_id == home.id, is_recent):
        message = f"home_id={home.id} has an update from the last 24 hours"
        raise ApiError(ErrorCode.OWNER_UPDATE_LIMIT, message)
    announce_owner_update(home)
    return add_row(OwnerUpdate(home_id=home.id, body=body))
