from uuid import uuid4

from dev.seed.clock import rewind_clock
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.services.messages import send_message
from fanlight.services.threads import open_thread

# Each conversation is a home and its messages. The first sender opens the thread.
CONVERSATIONS = [
    (
        "sion",
        [("subscriber", "Is there parking for the viewing?"), ("agent", "Yes, use the drive.")],
    ),
    (
        "wharf",
        [
            ("buyer", "The searches came back clear."),
            ("owner", "That’s a relief. Have you found a surveyor?"),
            ("buyer", "Yes, the survey is booked for next week."),
            ("owner", "Perfect. I’ll leave a key with the concierge."),
        ],
    ),
    (
        "royal",
        [("buyer", "Is the roof terrace private?"), ("helen", "It is, and it gets the sun.")],
    ),
    ("sion", [("amara", "Have the owners had a chance to look at our offer?")]),
    ("well", [("amara", "Is the field behind yours as well?")]),
    (
        "alder",
        [
            ("subscriber", "Hello Priya, has the loft been boarded?"),
            ("owner", "It has, and insulated last spring. The certificate is in the documents."),
            ("subscriber", "Could we bring a builder to the second viewing?"),
        ],
    ),
]


def seed_threads(users: dict[str, User], homes: dict[str, Home]) -> None:
    age_minutes = 45
    for home_key, messages in CONVERSATIONS:
        thread = open_thread(users[messages[0][0]], homes[home_key].id)
        for sender_key, body in messages:
            age_minutes -= 3
            with rewind_clock(minutes=age_minutes):
                send_message(users[sender_key], thread.id, body, uuid4().hex)
