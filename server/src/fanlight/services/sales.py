from uuid import UUID

from fanlight.core.clock import get_now
from fanlight.core.database import lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.sales import Sale, SaleStep
from fanlight.policies.home_access import require_listed, require_party_role
from fanlight.policies.sales import check_in_progress
from fanlight.queries.home_locks import lock_parent_home
from fanlight.queries.open_offers import find_sale_in_progress
from fanlight.services.home_status import change_home_status
from fanlight.services.notifications import announce_action


def set_sale_step(user: User, sale_id: UUID, step: SaleStep, is_complete: bool) -> None:
    sale, _role = _lock_sale_in_progress(user, sale_id)
    if is_complete == (step in sale.completed_steps):
        return
    other_steps = {name: value for name, value in sale.completed_steps.items() if name != step}
    sale.completed_steps = other_steps | (
        {step.value: get_now().isoformat()} if is_complete else {}
    )
    verb = "ticked off" if is_complete else "reopened"
    _announce_progress(user, sale, f"{verb} “{step.replace('_', ' ').capitalize()}”")


def set_conveyancer(user: User, sale_id: UUID, conveyancer: str) -> None:
    sale, role = _lock_sale_in_progress(user, sale_id)
    if role is PartyRole.BUYER:
        sale.buyer_conveyancer = conveyancer
    else:
        sale.seller_conveyancer = conveyancer
    _announce_progress(user, sale, "updated their conveyancer")


def cancel_sale(
    user: User, home_id: UUID, reason: str = "", pulled_out_role: PartyRole | None = None
) -> Sale:
    home = lock_row(Home, home_id)
    require_listed(user, home)
    sale = find_sale_in_progress(home.id)
    if sale is None:
        raise ApiError(ErrorCode.SALE_NOT_IN_PROGRESS, f"home_id={home.id} has no sale in progress")
    if require_party_role(user, home, sale, sale.buyer_id) is PartyRole.BUYER:
        pulled_out_role = PartyRole.BUYER
    if pulled_out_role is None:
        message = "pulledOutRole is required of a seller"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, "pulledOutRole")
    sale.cancellation_reason = reason
    change_home_status(home, HomeStatus.ON_MARKET, user, pulled_out_role)
    return sale


def _lock_sale_in_progress(user: User, sale_id: UUID) -> tuple[Sale, PartyRole]:
    home, sale = lock_parent_home(Sale, sale_id)
    role = require_party_role(user, home, sale, sale.buyer_id)
    require_allowed(check_in_progress(sale), sale_id=sale.id, status=sale.status)
    return sale, role


def _announce_progress(actor: User, sale: Sale, phrase: str) -> None:
    announce_action(
        actor,
        [sale.buyer_id, *sale.home.seller_ids],
        NotificationType.SALE_UPDATED,
        f"{phrase}.",
        home_id=sale.home_id,
        target_id=sale.id,
    )
