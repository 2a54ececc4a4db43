import json
import re
from uuid import uuid4

import pytest
import schemathesis
from alembic import command
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.database import build_alembic_config
from dev.openapi import OPENAPI_PATH
from tests.support import factories
from tests.support.responses import get_error

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
PUBLIC_PATHS = {
    "/auth/code",
    "/auth/verify",
    "/auth/password",
    "/health",
    "/health/ready",
    "/media/{fileHandle}/{variant}",
}
OPERATIONS = [
    (method, path)
    for path, item in DOCUMENT["paths"].items()
    for method in item
    if method != "parameters"
]
schema = schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def row_ids(sign_in, buyer, home):
    return {
        "homeId": home.id,
        "userId": buyer.id,
        "slotId": factories.BookingFactory(home=home, buyer=buyer).id,
        "offerId": factories.OfferFactory(home=home, buyer=buyer).id,
        "saleId": factories.SaleFactory(home__owner=home.owner, buyer=buyer).id,
        "photoId": factories.PhotoFactory(home=home).id,
        "documentId": factories.DocumentFactory(home=home).id,
        "inviteId": factories.InviteFactory(home=home).id,
        "markId": factories.MarkFactory(home=home, buyer=buyer).id,
        "requestId": factories.ViewingRequestFactory(home=home, buyer=buyer).id,
        "threadId": sign_in(buyer).post(f"/homes/{home.id}/threads").json["id"],
    }


@pytest.fixture
def tokens(create_token, owner, buyer):
    return [create_token(owner), create_token(buyer)]


@schema.parametrize()
@seed(1)
@settings(max_examples=15, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, row_ids, tokens):
    for name in row_ids.keys() & case.path_parameters.keys():
        case.path_parameters[name] = str(row_ids[name])

    for token in tokens:
        response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
        case.validate_response(
            response,
            checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
        )


@pytest.mark.parametrize(
    ("method", "path"), [operation for operation in OPERATIONS if operation[1] not in PUBLIC_PATHS]
)
def test_route_requires_a_token(client, method, path):
    response = client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ("{", (422, "validation_failed")),
        ("[]", (422, "validation_failed")),
        ("[" * 50_000, (422, "validation_failed")),
        (" " * 200_000, (413, "request_too_large")),
    ],
    ids=["truncated", "array", "deeply_nested", "oversized"],
)
def test_malformed_body_gets_a_json_error(sign_in, owner, body, expected_error):
    assert (
        get_error(sign_in(owner).post("/homes", data=body, content_type="application/json"))
        == expected_error
    )


def test_requests_are_rate_limited_per_account(sign_in, owner, buyer, app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "request_rate_limit", "1/minute")
    sign_in(owner).get("/me")

    assert [sign_in(user).get("/homes").status_code for user in (owner, buyer)] == [429, 200]


def test_migrations_match_the_models(app):
    command.check(build_alembic_config(app.extensions["settings"]))
