from uuid import UUID

from fanlight.core.database import add_row, has_rows
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.feedback import Feedback, PriceView
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot
from fanlight.policies.home_access import require_party_role
from fanlight.policies.viewings import check_feedback
from fanlight.queries.home_locks import lock_parent_home
from fanlight.queries.homes import find_public_price
from fanlight.services.notifications import announce_action


def create_feedback(
    user: User, slot_id: UUID, rating: int, price_view: PriceView, comment: str = ""
) -> Feedback:
    home, slot = lock_parent_home(Slot, slot_id)
    if require_party_role(user, home, slot, slot.booked_by) is not PartyRole.BUYER:
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={user.id} did not book slot_id={slot.id}")
    refusal = check_feedback(slot, has_rows(Feedback.slot_id == slot.id))
    require_allowed(refusal, slot_id=slot.id, status=slot.current_status)
    text = "left feedback after their viewing."
    announce_action(
        user, home.seller_ids, NotificationType.FEEDBACK_RECEIVED, text, home_id=home.id
    )
    feedback = Feedback(
        home_id=home.id,
        slot_id=slot.id,
        buyer_id=user.id,
        rating=rating,
        price_view=price_view,
        comment=comment,
        asking_price=find_public_price(home.id),
    )
    return add_row(feedback)
