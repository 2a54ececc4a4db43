import pytest

from tests.support.factories import BookingFactory, CompletedViewingFactory, FeedbackFactory
from tests.support.requests import set_status
from tests.support.responses import get_error, list_values


def post_feedback(client, slot):
    return client.post(f"/slots/{slot.id}/feedback", json={"rating": 4, "priceView": "too_high"})


def test_feedback_is_refused_before_the_viewing_ends(sign_in):
    booking = BookingFactory()

    assert get_error(post_feedback(sign_in(booking.buyer), booking)) == (
        409,
        "viewing_not_completed",
    )


def test_feedback_is_allowed_once(sign_in, buyer):
    client, viewing = sign_in(buyer), CompletedViewingFactory(buyer=buyer)
    post_feedback(client, viewing)

    assert get_error(post_feedback(client, viewing)) == (409, "feedback_exists")


def test_only_the_viewer_leaves_feedback(sign_in, buyer):
    assert get_error(post_feedback(sign_in(buyer), CompletedViewingFactory())) == (404, "not_found")


def test_author_reads_their_feedback(sign_in):
    feedback = FeedbackFactory(rating=2)

    assert sign_in(feedback.buyer).get(f"/slots/{feedback.slot_id}").json["feedback"]["rating"] == 2


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/homes/{0.home_id}/feedback", 403), ("/slots/{0.slot_id}", 404)]
)
def test_third_account_cannot_read_feedback(sign_in, buyer, path, expected_status):
    assert sign_in(buyer).get(path.format(FeedbackFactory())).status_code == expected_status


def test_totals_cover_every_page(sign_in, owner, home):
    FeedbackFactory(home=home, rating=5, price_view="fair")
    FeedbackFactory(home=home, rating=2, price_view="too_high")

    page = sign_in(owner).get(f"/homes/{home.id}/feedback?limit=1").json

    assert (page["averageRating"], page["tooHighCount"], page["fairCount"]) == (3.5, 1, 1)


def test_feedback_keeps_the_asking_price_at_the_time(sign_in, owner, buyer, off_market_home):
    client, path = sign_in(owner), f"/homes/{off_market_home.id}"
    set_status(client, off_market_home, "on_market", askingPrice=435_000_00)
    post_feedback(sign_in(buyer), CompletedViewingFactory(home=off_market_home, buyer=buyer))

    client.patch(path, json={"askingPrice": 400_000_00})

    assert list_values(client.get(f"{path}/feedback"), "askingPrice") == [435_000_00]
