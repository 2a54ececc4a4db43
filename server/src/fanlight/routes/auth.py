from flask import request
from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.rate_limits import limiter
from fanlight.core.settings import get_settings
from fanlight.queries.auth import find_user
from fanlight.schemas.auth import (
    CodeRequestSchema,
    CodeVerificationSchema,
    PasswordSignInSchema,
    SignInResultSchema,
)
from fanlight.schemas.base import Payload
from fanlight.schemas.fields import Email
from fanlight.services import auth, sign_in_codes

blueprint = Blueprint("public_auth", __name__, url_prefix="/auth")

limit_by_ip = limiter.limit(lambda: get_settings().sign_in_ip_rate_limit)


def get_request_email() -> str:
    return Email().normalise_text(request.get_json()["email"])


@blueprint.post("/code")
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
@limit_by_ip
@limiter.limit("5 per 10 minutes; 20 per day", key_func=get_request_email)
def request_code(body: Payload) -> None:
    code = sign_in_codes.create_code(body["email"])
    db.session.commit()
    sign_in_codes.send_code(body["email"], code)


@blueprint.post("/verify")
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, SignInResultSchema)
@limit_by_ip
def verify_code(body: Payload) -> auth.SignInResult:
    """After `sign_up_required` the code stays valid, so the client can add `displayName`."""
    if not sign_in_codes.attempt_code(body["email"], body.pop("code")):
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, used or expired", "code")
    result = auth.sign_in_verified_email(**body)
    db.session.commit()
    return result


@blueprint.post("/password")
@blueprint.arguments(PasswordSignInSchema)
@blueprint.response(200, SignInResultSchema)
@limit_by_ip
@limiter.limit(
    "10 per 15 minutes",
    key_func=get_request_email,
    deduct_when=lambda response: response.status_code == 422,
)
def sign_in_with_password(body: Payload) -> auth.SignInResult:
    user = find_user(body["email"])
    # Return the connection to the pool while the password waits to be hashed.
    db.session.commit()
    result = auth.sign_in_with_password(user, body["password"])
    db.session.commit()
    return result
