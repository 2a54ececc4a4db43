import pytest

from tests.support.factories import HomeFactory, SubscriberFactory, UserFactory, get_time_from_now
from tests.support.responses import list_values

ACCOUNT_KINDS = ("owner", "agent", "active", "past_due_6", "past_due_8", "cancelled", "none")
DETAIL_STATUS_CODES = {
    "draft": (200, 200, 404, 404, 404, 404, 404),
    "withdrawn": (200, 200, 404, 404, 404, 404, 404),
    "off_market": (200, 200, 200, 200, 403, 403, 403),
    "on_market": (200, 200, 200, 200, 200, 200, 200),
    "under_offer": (200, 200, 200, 200, 200, 200, 200),
    "sold": (200, 200, 200, 200, 200, 200, 200),
}
BROWSE_CARD_TYPES = {
    "draft": (None, None, None, None, None, None, None),
    "withdrawn": (None, None, None, None, None, None, None),
    "off_market": ("full", "full", "full", "full", "locked", "locked", "locked"),
    "on_market": ("full", "full", "full", "full", "full", "full", "full"),
    "under_offer": ("full", "full", "full", "full", "full", "full", "full"),
    "sold": (None, None, None, None, None, None, None),
}


def list_cases(table):
    return [
        (status, kind, expected)
        for status, row in table.items()
        for kind, expected in zip(ACCOUNT_KINDS, row, strict=True)
    ]


def create_account(kind):
    if kind.startswith("past_due"):
        period_end = get_time_from_now(days=-int(kind[-1]))
        return SubscriberFactory(plus__status="past_due", plus__current_period_end=period_end)
    return (
        SubscriberFactory(plus__status=kind) if kind in ("active", "cancelled") else UserFactory()
    )


def create_home(status, kind, user):
    return HomeFactory(status=status, **({kind: user} if kind in ("owner", "agent") else {}))


@pytest.mark.parametrize(
    ("status", "kind", "expected_status_code"), list_cases(DETAIL_STATUS_CODES)
)
def test_detail_follows_the_access_table(sign_in, status, kind, expected_status_code):
    user = create_account(kind)
    home = create_home(status, kind, user)

    assert sign_in(user).get(f"/homes/{home.id}").status_code == expected_status_code


@pytest.mark.parametrize(("status", "kind", "expected_card_type"), list_cases(BROWSE_CARD_TYPES))
def test_browse_follows_the_access_table(sign_in, status, kind, expected_card_type):
    user = create_account(kind)
    create_home(status, kind, user)

    card_types = list_values(sign_in(user).get("/homes"), "cardType")

    assert next(iter(card_types), None) == expected_card_type
