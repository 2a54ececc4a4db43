from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Sequence, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from fanlight.core.clock import get_now
from fanlight.core.database import Base, Entity
from fanlight.core.locations import build_town_key
from fanlight.core.money import MAX_PRICE, MIN_PRICE
from fanlight.models.accounts import User
from fanlight.models.key_facts import Heating, HomeType, OutdoorSpace, Parking, Season, Tenure

MAX_ROOM_COUNT = 20
LISTING_RANK_SEQUENCE = Sequence("listing_rank_sequence", metadata=Base.metadata)
# PostgreSQL tests a key column inside the index, several times faster than an included column.
BROWSE_KEY_COLUMNS = ("bedrooms", "asking_price", "status", "type", "tenure", "is_chain_free")
BROWSE_INCLUDED_COLUMNS = ("id", "listing_rank", "owner_id", "agent_id", "parking", "outdoor_space")


class HomeStatus(StrEnum):
    DRAFT = auto()
    OFF_MARKET = auto()
    ON_MARKET = auto()
    UNDER_OFFER = auto()
    SOLD = auto()
    WITHDRAWN = auto()


FOR_SALE_STATUSES = (HomeStatus.ON_MARKET, HomeStatus.UNDER_OFFER)
LISTED_STATUSES = (HomeStatus.OFF_MARKET, *FOR_SALE_STATUSES)


def _build_browse_index(name: str, *leading_columns: str) -> Index:
    """Cover every filter column, so that Browse reads no table row to select a page."""
    return Index(
        f"ix_homes_browse_{name}",
        *leading_columns,
        *(column for column in BROWSE_KEY_COLUMNS if column not in leading_columns),
        postgresql_include=[
            column for column in BROWSE_INCLUDED_COLUMNS if column not in leading_columns
        ],
        postgresql_where=text("status IN ('off_market', 'on_market', 'under_offer')"),
    )


class Home(Entity):
    __tablename__ = "homes"
    __table_args__ = (
        CheckConstraint(f"bedrooms BETWEEN 0 AND {MAX_ROOM_COUNT}", "bedrooms"),
        CheckConstraint(f"bathrooms BETWEEN 0 AND {MAX_ROOM_COUNT}", "bathrooms"),
        CheckConstraint(f"asking_price BETWEEN {MIN_PRICE} AND {MAX_PRICE}", "asking_price"),
        CheckConstraint(
            "asking_price IS NOT NULL OR status NOT IN ('on_market', 'under_offer')",
            "priced_for_sale",
        ),
        _build_browse_index("newest", "listing_rank"),
        _build_browse_index("price", "asking_price", "listing_rank"),
        _build_browse_index("town_newest", "town_key", "listing_rank"),
        _build_browse_index("town_price", "town_key", "asking_price", "listing_rank"),
        _build_browse_index("postcode", "outward_postcode", "listing_rank"),
        _build_browse_index("size", "type", "bedrooms", "asking_price"),
        _build_browse_index("tenure", "tenure", "type", "bedrooms"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[HomeStatus] = mapped_column(default=HomeStatus.DRAFT)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    address_line: Mapped[str]
    area_name: Mapped[str | None]
    town: Mapped[str]
    postcode: Mapped[str]
    # The C collation lets the Browse indexes serve prefix searches.
    town_key: Mapped[str] = mapped_column(Text(collation="C"))
    outward_postcode: Mapped[str] = mapped_column(Text(collation="C"))

    type: Mapped[HomeType]
    bedrooms: Mapped[int]
    bathrooms: Mapped[int]
    description: Mapped[str] = mapped_column(default="")
    asking_price: Mapped[int | None] = mapped_column(BigInteger)
    move_season: Mapped[Season | None]
    move_year: Mapped[int | None]

    tenure: Mapped[Tenure | None]
    lease_years_left: Mapped[int | None]
    ground_rent: Mapped[int | None] = mapped_column(BigInteger)
    service_charge: Mapped[int | None] = mapped_column(BigInteger)
    council_tax_band: Mapped[str | None]
    epc_rating: Mapped[str | None]
    floor_area_sq_ft: Mapped[int | None]
    parking: Mapped[Parking | None]
    outdoor_space: Mapped[OutdoorSpace | None]
    heating: Mapped[Heating | None]
    is_chain_free: Mapped[bool | None]
    key_features: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    # Orders Browse. Unlike a timestamp, a rank in a cursor reveals nothing about a locked home.
    listing_rank: Mapped[int | None] = mapped_column(BigInteger)
    listed_at: Mapped[datetime | None]
    first_on_market_at: Mapped[datetime | None]
    price_reduced_at: Mapped[datetime | None]
    early_viewings_until: Mapped[datetime | None]
    min_notice_hours: Mapped[int] = mapped_column(default=0)
    taken_down_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship(foreign_keys=[owner_id])
    agent: Mapped[User | None] = relationship(foreign_keys=[agent_id])

    @property
    def seller_ids(self) -> list[UUID]:
        return [self.owner_id, self.agent_id] if self.agent_id else [self.owner_id]

    @validates("town")
    def _derive_town_key(self, _name: str, town: str) -> str:
        self.town_key = build_town_key(town)
        return town

    @validates("postcode")
    def _derive_outward_postcode(self, _name: str, postcode: str) -> str:
        self.outward_postcode = postcode.partition(" ")[0]
        return postcode


class HomeChild(Entity):
    """A row that belongs to one home and is written under that home's lock."""

    __abstract__ = True

    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"))


class PriceChange(HomeChild):
    """An asking price that was public. Off-market prices are never recorded."""

    __tablename__ = "price_changes"
    __table_args__ = (Index(None, "home_id", "created_at"),)

    asking_price: Mapped[int] = mapped_column(BigInteger)


class PageView(Base):
    __tablename__ = "page_views"

    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
