from typing import Any

from flask_smorest import Blueprint
from sqlalchemy import Row

from fanlight.core.database import db
from fanlight.core.rate_limits import limiter
from fanlight.core.storage import delete_files
from fanlight.queries.accounts import AccountView, build_account_view, load_account_counts
from fanlight.routes.authentication import get_auth_session, get_current_user
from fanlight.schemas.accounts import (
    AccountCountsSchema,
    AccountSchema,
    AccountUpdateSchema,
    PushTokenRequestSchema,
)
from fanlight.schemas.auth import PasswordChangeSchema, SignInResultSchema
from fanlight.schemas.base import Payload
from fanlight.services import account_deletion, accounts, auth

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.response(200, AccountSchema)
def get_account() -> AccountView:
    return build_account_view(get_current_user())


@blueprint.patch("/me")
@blueprint.arguments(AccountUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_account(body: Payload) -> AccountView:
    accounts.update_account(get_current_user(), body)
    db.session.commit()
    return build_account_view(get_current_user())


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    file_handles = account_deletion.delete_account(get_current_user())
    db.session.commit()
    delete_files(file_handles)


@blueprint.get("/me/counts")
@blueprint.response(200, AccountCountsSchema)
def get_account_counts() -> Row[*tuple[Any, ...]]:
    return load_account_counts(get_current_user())


@blueprint.put("/me/password")
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(200, SignInResultSchema)
@limiter.limit("10 per hour")
def change_password(body: Payload) -> auth.SignInResult:
    """Revoke every token, and return a new one."""
    result = auth.change_password(get_current_user(), **body)
    db.session.commit()
    return result


@blueprint.put("/me/push-token")
@blueprint.arguments(PushTokenRequestSchema)
@blueprint.response(204)
def set_push_token(body: Payload) -> None:
    accounts.set_push_token(get_current_user(), **body)
    db.session.commit()


@blueprint.post("/me/data-export")
@blueprint.response(204)
@limiter.limit("3 per day")
def request_data_export() -> None:
    accounts.request_data_export(get_current_user())
    db.session.commit()


@blueprint.delete("/auth/session")
@blueprint.response(204)
def delete_session() -> None:
    auth.revoke_session(get_auth_session())
    db.session.commit()
