import json
from pathlib import Path

from dev.seed.clock import rewind_clock
from fanlight.core.database import add_row
from fanlight.core.integrations import SubscriptionPlan
from fanlight.core.passwords import hash_password
from fanlight.models.accounts import ChainPosition, Funding, User
from fanlight.services.subscriptions import grant_subscription

TEST_LOGINS = json.loads(Path(__file__).with_name("test_logins.json").read_text())

BUYERS = {
    "owner": ("Priya Nair", Funding.MORTGAGE_AGREED, ChainPosition.HOME_TO_SELL),
    "buyer": ("Sam Reid", Funding.MORTGAGE_AGREED, ChainPosition.FIRST_TIME_BUYER),
    "subscriber": ("Tom Hale", Funding.MORTGAGE_AGREED, ChainPosition.NOTHING_TO_SELL),
    "empty": ("Alex Morgan", None, None),
    "amara": ("Amara Okafor", Funding.CASH, ChainPosition.NOTHING_TO_SELL),
    "dan": ("Dan Whitlock", Funding.MORTGAGE_NEEDED, ChainPosition.HOME_TO_SELL),
    "mei": ("Mei Lin", Funding.MORTGAGE_AGREED, ChainPosition.FIRST_TIME_BUYER),
    "ravi": ("Ravi Kapoor", Funding.MORTGAGE_NEEDED, ChainPosition.HOME_TO_SELL),
    "helen": ("Helen Ashworth", Funding.CASH, ChainPosition.HOME_UNDER_OFFER),
    "owen": ("Owen Pritchard", Funding.MORTGAGE_AGREED, ChainPosition.HOME_UNDER_OFFER),
    "niamh": ("Niamh O’Connell", Funding.MORTGAGE_NEEDED, ChainPosition.FIRST_TIME_BUYER),
}
SUBSCRIBER_KEYS = ("helen", "owen", "niamh", "ravi", "mei", "dan", "amara", "subscriber")


def seed_accounts() -> dict[str, User]:
    """Return the accounts, keyed by the local part of their e-mail address."""
    users = {
        key: User(display_name=name, funding=funding, chain_position=chain_position)
        for key, (name, funding, chain_position) in BUYERS.items()
    }
    users["agent"] = User(display_name="Jo Barnes", is_agent=True, agency_name="Avon & Co")
    passwords = {login["email"]: login["password"] for login in TEST_LOGINS}
    for index, (key, user) in enumerate(users.items()):
        user.email = f"{key}@fanlight.example"
        if user.email in passwords:
            user.password_hash = hash_password(passwords[user.email])
        with rewind_clock(days=560 - 25 * index):
            add_row(user)
    with rewind_clock(days=220):
        for key in SUBSCRIBER_KEYS:
            subscription = grant_subscription(users[key], SubscriptionPlan.ANNUAL, 365)
            subscription.transaction_id = f"demo-{key}"
    return users
