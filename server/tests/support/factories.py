from datetime import time, timedelta

from factory import LazyAttribute, LazyFunction, RelatedFactory, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

from fanlight.core.clock import combine_uk_time, get_now, get_uk_today
from fanlight.models.accounts import User
from fanlight.models.agents import AgentInvite
from fanlight.models.documents import Document
from fanlight.models.favourites import Favourite
from fanlight.models.feedback import Feedback
from fanlight.models.homes import LISTING_RANK_SEQUENCE, Home
from fanlight.models.interests import Interest
from fanlight.models.notifications import Notification
from fanlight.models.offers import Offer
from fanlight.models.photos import Photo
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Block
from fanlight.models.sales import Sale
from fanlight.models.subscriptions import Subscription
from fanlight.models.viewings import Slot, ViewingRequest

session = scoped_session(sessionmaker(expire_on_commit=False))


def get_time_from_now(**offset):
    return get_now() + timedelta(**offset)


def get_next_week_time(wall_time):
    return combine_uk_time(get_uk_today() + timedelta(days=7), time.fromisoformat(wall_time))


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    display_name = Sequence(lambda index: f"User {index}")


class SubscriptionFactory(ModelFactory):
    class Meta:
        model = Subscription
        exclude = ("user",)

    user_id = SelfAttribute("user.id")
    plan = "monthly"
    status = "active"
    current_period_end = LazyFunction(lambda: get_time_from_now(days=30))


class SubscriberFactory(UserFactory):
    plus = RelatedFactory(SubscriptionFactory, "user")


class HomeFactory(ModelFactory):
    class Meta:
        model = Home

    owner = SubFactory(UserFactory)
    status = "on_market"
    address_line = "14 Alder Road"
    town = "Bath"
    postcode = "BA2 3QP"
    type = "terraced"
    bedrooms = 3
    bathrooms = 1
    asking_price = 425_000_00
    listing_rank = LazyFunction(lambda: session.scalar(LISTING_RANK_SEQUENCE.next_value().select()))
    listed_at = LazyAttribute(lambda home: None if home.status == "draft" else get_now())
    first_on_market_at = LazyAttribute(
        lambda home: None if home.status in ("draft", "off_market") else get_now()
    )


class HomeChildFactory(ModelFactory):
    class Meta:
        abstract = True

    class Params:
        home = SubFactory(HomeFactory)

    home_id = SelfAttribute("home.id")


class PhotoFactory(HomeChildFactory):
    class Meta:
        model = Photo

    file_handle = Sequence(lambda index: f"photo{index}")
    position = 0
    width = 60
    height = 40
    blurred_data_uri = "data:image/jpeg;base64,AAAA"


class DocumentFactory(HomeChildFactory):
    class Meta:
        model = Document

    file_handle = Sequence(lambda index: f"document{index}")
    title = "EPC"
    size_bytes = 100
    visible_to = "owner_only"


class InterestFactory(HomeChildFactory):
    class Meta:
        model = Interest

    buyer = SubFactory(UserFactory)


class FavouriteFactory(HomeChildFactory):
    class Meta:
        model = Favourite
        exclude = ("user",)

    user_id = SelfAttribute("user.id")


class NotificationFactory(HomeChildFactory):
    class Meta:
        model = Notification

    type = "home_for_sale"
    text = "A home you follow is now for sale."
    push_due_at = LazyFunction(get_now)
    email_due_at = LazyFunction(get_now)


class SlotFactory(HomeChildFactory):
    class Meta:
        model = Slot

    starts_at = LazyFunction(lambda: get_next_week_time("10:00"))
    ends_at = LazyAttribute(lambda slot: slot.starts_at + timedelta(minutes=30))


class BookingFactory(SlotFactory):
    status = "booked"
    buyer = SubFactory(UserFactory)


class CompletedViewingFactory(BookingFactory):
    starts_at = Sequence(lambda index: get_time_from_now(hours=-1 - index))


class ViewingRequestFactory(SlotFactory):
    class Meta:
        model = ViewingRequest

    buyer = SubFactory(UserFactory)
    expires_at = LazyFunction(lambda: get_time_from_now(hours=48))


class FeedbackFactory(HomeChildFactory):
    class Meta:
        model = Feedback

    buyer = SubFactory(UserFactory)
    slot_id = LazyAttribute(lambda row: CompletedViewingFactory(home=row.home, buyer=row.buyer).id)
    rating = 4
    price_view = "fair"


class OfferFactory(HomeChildFactory):
    class Meta:
        model = Offer

    buyer = SubFactory(UserFactory)
    from_role = "buyer"
    amount = 250_000_00


class SaleFactory(HomeChildFactory):
    class Meta:
        model = Sale

    class Params:
        home = SubFactory(HomeFactory, status="under_offer")

    buyer = SubFactory(UserFactory)
    offer = LazyAttribute(
        lambda row: OfferFactory(home=row.home, buyer=row.buyer, status="accepted")
    )


class MarkFactory(HomeChildFactory):
    class Meta:
        model = PullOutMark
        exclude = ("buyer",)

    buyer = SubFactory(UserFactory, pull_out_count=1)
    buyer_id = SelfAttribute("buyer.id")
    marked_by = SelfAttribute("home.owner_id")


class InviteFactory(HomeChildFactory):
    class Meta:
        model = AgentInvite

    agent = SubFactory(UserFactory, is_agent=True)


class BlockFactory(ModelFactory):
    class Meta:
        model = Block
        exclude = ("blocker",)

    blocker_id = SelfAttribute("blocker.id")
    blocked_user = SubFactory(UserFactory)
