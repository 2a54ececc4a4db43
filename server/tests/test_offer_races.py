from functools import partial

import pytest

from tests.support.concurrency import run_concurrently, sort_status_codes
from tests.support.factories import OfferFactory
from tests.support.offer_invariants import assert_offer_invariants

pytestmark = pytest.mark.parametrize("attempt_index", range(8))
AMOUNT = {"amount": 300_000_00}


@pytest.fixture
def offer(home):
    return OfferFactory(home=home)


@pytest.fixture
def race_acceptance(sign_in, owner, offer):
    def run_race(user, path, body=None):
        responses = run_concurrently(
            partial(sign_in(owner).post, f"/offers/{offer.id}/accept"),
            partial(sign_in(user).post, path, json=body),
        )
        assert_offer_invariants(offer.home_id)
        return sort_status_codes(responses)

    return run_race


def test_one_of_two_acceptances_succeeds(race_acceptance, owner, home, attempt_index):
    assert race_acceptance(owner, f"/offers/{OfferFactory(home=home).id}/accept") == [200, 409]


def test_acceptance_succeeds_against_a_new_offer(race_acceptance, buyer, home, attempt_index):
    assert race_acceptance(buyer, f"/homes/{home.id}/offers", AMOUNT) in ([200, 201], [200, 409])


def test_acceptance_or_counter_succeeds(race_acceptance, owner, offer, attempt_index):
    assert race_acceptance(owner, f"/offers/{offer.id}/counter", AMOUNT) in ([200, 409], [201, 409])


def test_acceptance_or_withdrawal_succeeds(race_acceptance, offer, attempt_index):
    assert race_acceptance(offer.buyer, f"/offers/{offer.id}/withdraw") == [200, 409]
