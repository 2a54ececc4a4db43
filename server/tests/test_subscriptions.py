from datetime import timedelta

import pytest

from fanlight.tasks import jobs
from tests.support.factories import get_time_from_now
from tests.support.responses import get_error, list_notification_types


def verify_receipt(client, status="active", days_left=30, transaction_id="t1"):
    period_end = int(get_time_from_now(days=days_left).timestamp())
    return client.post(
        "/subscription/verify",
        json={"receipt": f"fake:monthly:{status}:{period_end}:{transaction_id}"},
    )


@pytest.mark.parametrize(
    ("status", "days_left", "expected_access"),
    [
        ("active", 1, True),
        ("active", -1, False),
        ("past_due", -6, True),
        ("past_due", -8, False),
        ("cancelled", 30, False),
    ],
)
def test_receipt_decides_access(sign_in, buyer, status, days_left, expected_access):
    assert verify_receipt(sign_in(buyer), status, days_left).json["hasAccess"] is expected_access


def test_unrecognised_receipt_is_refused(sign_in, buyer):
    response = sign_in(buyer).post("/subscription/verify", json={"receipt": "forged"})

    assert get_error(response) == (422, "invalid_receipt")


def test_receipt_belongs_to_the_first_account(sign_in, buyer, owner):
    verify_receipt(sign_in(buyer))

    assert get_error(verify_receipt(sign_in(owner))) == (409, "receipt_in_use")


def test_same_transaction_updates_the_subscription(sign_in, buyer):
    client = sign_in(buyer)
    verify_receipt(client)

    assert verify_receipt(client, "cancelled").json["status"] == "cancelled"


def test_lapsed_receipt_does_not_end_another_purchase(sign_in, buyer):
    client = sign_in(buyer)
    verify_receipt(client)

    assert verify_receipt(client, days_left=-100, transaction_id="old").json["hasAccess"] is True


@pytest.mark.parametrize(
    ("elapsed_days", "expected_types"), [(6, []), (8, ["subscription_lapsed"])]
)
def test_job_announces_a_lapse_once(sign_in, buyer, clock, run_job, elapsed_days, expected_types):
    client = sign_in(buyer)
    verify_receipt(client, "past_due", days_left=0)
    clock.shift(timedelta(days=elapsed_days))

    run_job(jobs.record_expiries)
    run_job(jobs.record_expiries)

    assert list_notification_types(client) == expected_types


def test_operator_grants_a_subscription(app, sign_in, buyer):
    app.test_cli_runner().invoke(args=["subscriptions", "grant", buyer.email, "--days", "7"])

    assert sign_in(buyer).get("/me").json["subscription"]["hasAccess"] is True


def test_operator_revokes_a_subscription(app, sign_in, subscriber):
    app.test_cli_runner().invoke(args=["subscriptions", "revoke", subscriber.email])

    assert sign_in(subscriber).get("/me").json["subscription"]["hasAccess"] is False
