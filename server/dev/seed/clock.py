from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import time_machine

from fanlight.core.clock import get_now
from fanlight.core.database import db


@contextmanager
def rewind_clock(days: float = 0, minutes: float = 0) -> Iterator[None]:
    """Run the real services in the past, so that the demo's history obeys every rule."""
    with time_machine.travel(get_now() - timedelta(days=days, minutes=minutes)):
        yield
        db.session.flush()
    db.session.expire_all()
