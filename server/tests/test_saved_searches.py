import pytest

from fanlight.tasks import jobs
from tests.support.factories import HomeFactory
from tests.support.requests import set_status
from tests.support.responses import get_error, list_notification_bodies


@pytest.fixture
def list_new_home(sign_in, owner, run_job):
    def list_home(status):
        draft = HomeFactory(owner=owner, status="draft", asking_price=425_000_00, tenure="freehold")
        set_status(sign_in(owner), draft, status)
        run_job(jobs.send_search_alerts)

    return list_home


@pytest.mark.parametrize(
    ("status", "filters", "expected_alert_count"),
    [
        ("on_market", {"town": "bath", "types": ["terraced"], "status": "on_market"}, 1),
        ("on_market", {"town": "BA2", "tenure": "freehold"}, 1),
        ("on_market", {"town": "Frome"}, 0),
        ("on_market", {"maxPrice": 410_000_00}, 0),
        ("off_market", {"maxPrice": 410_000_00}, 1),
        ("off_market", {"tenure": "freehold"}, 0),
        ("off_market", {"town": "BA2"}, 0),
    ],
)
def test_alert_matches_as_browse_does(
    sign_in, buyer, list_new_home, status, filters, expected_alert_count
):
    client = sign_in(buyer)
    client.post("/me/saved-searches", json=filters)

    list_new_home(status)

    assert len(list_notification_bodies(client)) == expected_alert_count


def test_hidden_filter_alerts_only_the_subscriber_to_an_off_market_home(
    sign_in, buyer, subscriber, list_new_home
):
    clients = [sign_in(buyer), sign_in(subscriber)]
    for client in clients:
        client.post("/me/saved-searches", json={"tenure": "freehold"})

    list_new_home("off_market")

    assert [len(list_notification_bodies(client)) for client in clients] == [0, 1]


def test_two_matching_searches_give_one_alert(sign_in, buyer, list_new_home):
    client = sign_in(buyer)
    client.post("/me/saved-searches", json={"town": "Bath"})
    client.post("/me/saved-searches", json={"minBedrooms": 2})

    list_new_home("off_market")

    assert list_notification_bodies(client) == [
        "A 3 bed home in Bath, off market, matches your saved search."
    ]


def test_identical_search_is_saved_once(sign_in, buyer):
    client = sign_in(buyer)

    client.post("/me/saved-searches", json={"types": ["flat", "semi"]})
    client.post("/me/saved-searches", json={"types": ["semi", "flat"]})

    assert len(client.get("/me/saved-searches").json["items"]) == 1


def test_twenty_first_search_is_refused(sign_in, buyer):
    client = sign_in(buyer)
    for bedrooms in range(20):
        client.post("/me/saved-searches", json={"minBedrooms": bedrooms})

    assert get_error(client.post("/me/saved-searches", json={"town": "Bath"})) == (
        409,
        "saved_search_limit",
    )
