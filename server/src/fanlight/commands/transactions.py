from collections.abc import Iterator
from contextlib import contextmanager

import click

from fanlight.core.database import db
from fanlight.core.errors import ApiError
from fanlight.models.accounts import User
from fanlight.queries.auth import find_user


@contextmanager
def commit_and_report(success_message: str) -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(success_message)


def get_user(email: str) -> User:
    user = find_user(email.strip().lower())
    if user is None:
        raise click.ClickException(f"email={email} matches no account")
    return user
