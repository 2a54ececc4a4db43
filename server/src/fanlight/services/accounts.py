from collections.abc import Mapping

from sqlalchemy import update

from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.notifications import NotificationType
from fanlight.services.notifications import notify_users


def update_account(user: User, changes: Mapping[str, object]) -> None:
    for name, value in changes.items():
        setattr(user, name, value)
    if not user.is_agent or not user.agency_name:
        user.agency_name = None


def set_push_token(user: User, push_token: str) -> None:
    # A device receives pushes only for the account that registered it last.
    db.session.execute(update(User).filter_by(push_token=push_token).values(push_token=None))
    user.push_token = push_token


def request_data_export(user: User) -> None:
    body = "The copy of your data that you asked for has been sent to your e-mail address."
    notify_users([user.id], NotificationType.DATA_EXPORT, body)
