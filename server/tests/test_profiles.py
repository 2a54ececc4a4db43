from tests.support.factories import (
    BookingFactory,
    CompletedViewingFactory,
    HomeFactory,
    OfferFactory,
)


def test_offer_count_omits_seller_counters(sign_in, owner, buyer):
    OfferFactory(buyer=buyer, status="countered")
    OfferFactory(buyer=buyer, from_role="seller")

    assert sign_in(owner).get(f"/users/{buyer.id}").json["offerCount"] == 1


def test_listing_count_omits_drafts(sign_in, owner, buyer, home):
    HomeFactory(owner=owner, status="draft")

    assert sign_in(buyer).get(f"/users/{owner.id}").json["listingCount"] == 1


def test_visit_count_has_only_completed_viewings(sign_in, owner, buyer):
    BookingFactory(buyer=buyer)
    CompletedViewingFactory(buyer=buyer)
    CompletedViewingFactory(buyer=buyer, status="cancelled")

    assert sign_in(owner).get(f"/users/{buyer.id}").json["visitCount"] == 1


def test_profile_hides_the_email_address(sign_in, owner, buyer):
    assert buyer.email not in sign_in(owner).get(f"/users/{buyer.id}").text
