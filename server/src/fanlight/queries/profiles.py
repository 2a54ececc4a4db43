from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import count_rows, db, get_row, has_rows
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.offers import Offer
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Block
from fanlight.models.viewings import Slot
from fanlight.queries.viewings import build_completed_condition


@dataclass(frozen=True)
class ProfileMarkView:
    record: PullOutMark
    # Only the marked buyer reads the note on a profile.
    note: str | None


@dataclass(frozen=True)
class ProfileView:
    record: User
    offer_count: int
    listing_count: int
    visit_count: int
    pull_out_marks: Sequence[ProfileMarkView]
    is_blocked: bool


def load_profile(user: User, profile_id: UUID) -> ProfileView:
    profile = get_row(User, profile_id)
    marks = db.session.scalars(
        select(PullOutMark)
        .filter_by(buyer_id=profile.id, removed_at=None)
        .order_by(PullOutMark.created_at.desc())
    )
    return ProfileView(
        record=profile,
        offer_count=count_rows(Offer.buyer_id == profile.id, Offer.from_role == PartyRole.BUYER),
        listing_count=count_rows(Home.owner_id == profile.id, Home.status != HomeStatus.DRAFT),
        visit_count=count_rows(Slot.booked_by == profile.id, build_completed_condition()),
        pull_out_marks=[
            ProfileMarkView(mark, mark.note if user.id == profile.id else None) for mark in marks
        ],
        is_blocked=has_rows(Block.blocker_id == user.id, Block.blocked_id == profile.id),
    )
