import re
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from fanlight.models.accounts import SignInCode, User
from tests.support.factories import UserFactory, session
from tests.support.responses import get_error
from tests.support.servers import find_free_port

EMAIL = "sam@example.com"
PASSWORD = "correct horse"


@pytest.fixture
def request_code(client, mail_store):
    def read_new_code(email=EMAIL):
        client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", mail_store.list_messages()[0].get_content())[0]

    return read_new_code


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def send_password(client, password, email=EMAIL):
    return client.post("/auth/password", json={"email": email, "password": password})


def get_account(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def token(client, request_code):
    return verify_code(client, request_code(), displayName="Sam", password=PASSWORD).json["token"]


def test_sign_up_creates_an_agent_account(client, request_code):
    response = verify_code(
        client, request_code(), displayName="Jo", isAgent=True, agencyName="Avon"
    )

    account = get_account(client, response.json["token"]).json
    assert (account["displayName"], account["isAgent"], account["agencyName"]) == (
        "Jo",
        True,
        "Avon",
    )


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [(" Sam@Example.com", "sam@example.com"), ("sam+agent@example.com", "sam+agent@example.com")],
)
def test_email_is_normalised(client, request_code, typed_email, expected_email):
    response = verify_code(client, request_code(typed_email), typed_email, displayName="Sam")

    assert response.json["user"]["email"] == expected_email


def test_email_with_a_header_break_is_refused(client):
    response = client.post("/auth/code", json={"email": "a@example.com\nBcc: b@example.com"})

    assert get_error(response) == (422, "validation_failed")


def test_code_keeps_its_leading_zero(request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42917)

    assert request_code() == "042917"


def test_unknown_email_requires_sign_up_after_the_code_is_proved(client, request_code):
    assert get_error(verify_code(client, request_code())) == (422, "sign_up_required")


def test_code_stays_valid_after_sign_up_required(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code, displayName="Sam").status_code == 200


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code, displayName="Sam")

    assert get_error(verify_code(client, code)) == (422, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 422)])
def test_code_lasts_ten_minutes(client, request_code, clock, age_minutes, expected_status):
    code = request_code()
    clock.shift(timedelta(minutes=age_minutes))

    assert verify_code(client, code, displayName="Sam").status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(client, "wrong!")

    assert verify_code(client, code, displayName="Sam").status_code == expected_status


def test_code_is_stored_hashed(request_code):
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", session.scalar(select(SignInCode.code_hash)))


def test_sixth_code_request_for_one_email_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    assert get_error(client.post("/auth/code", json={"email": " SAM@example.com"})) == (
        429,
        "rate_limited",
    )


def test_code_request_returns_503_when_smtp_is_down(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")


def test_password_signs_in(client, token):
    assert send_password(client, PASSWORD).json["user"]["displayName"] == "Sam"


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com", "passwordless@example.com"])
def test_wrong_credentials_do_not_reveal_the_account(client, token, email):
    UserFactory(email="passwordless@example.com")

    assert get_error(send_password(client, "wrong", email)) == (422, "invalid_credentials")


def test_eleventh_wrong_password_is_rate_limited(client):
    for _ in range(10):
        send_password(client, "wrong")

    assert get_error(send_password(client, "wrong")) == (429, "rate_limited")


def test_code_replaces_a_forgotten_password(client, request_code, token):
    verify_code(client, request_code(), password="a new password")

    assert send_password(client, "a new password").status_code == 200


def test_password_change_revokes_other_tokens(client, token):
    other_token = send_password(client, PASSWORD).json["token"]

    client.put(
        "/me/password",
        json={"currentPassword": PASSWORD, "password": "a new password"},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert get_account(client, other_token).status_code == 401


def test_password_change_requires_the_current_password(client, token):
    response = client.put(
        "/me/password",
        json={"password": "a new password"},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert get_error(response) == (422, "wrong_password")


def test_sign_out_revokes_the_token(sign_in, buyer):
    client = sign_in(buyer)

    client.delete("/auth/session")

    assert get_error(client.get("/me")) == (401, "unauthenticated")


def test_sign_out_clears_the_push_token(sign_in):
    user = UserFactory(push_token="device")

    sign_in(user).delete("/auth/session")

    session.refresh(user)
    assert user.push_token is None


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"password_hash": "another hash"}, (422, "invalid_credentials")),
        ({"suspended_at": func.now()}, (403, "account_suspended")),
    ],
)
def test_sign_in_fails_when_the_account_changes_during_hashing(
    client, token, monkeypatch, changes, expected_error
):
    def verify_during_change(_password, _password_hash):
        session.execute(update(User).values(changes))
        session.commit()
        return True

    monkeypatch.setattr("fanlight.services.auth.verify_password", verify_during_change)

    assert get_error(send_password(client, PASSWORD)) == expected_error
