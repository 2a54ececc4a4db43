"""Runs against two gunicorn processes that share PostgreSQL and Redis."""

import pytest
import socketio

from fanlight.tasks import jobs
from tests.support.chat_client import ChatClient
from tests.support.factories import BlockFactory, InviteFactory, NotificationFactory
from tests.support.requests import set_status
from tests.support.responses import list_notification_types, list_values
from tests.support.servers import run_production_server


@pytest.fixture(scope="module")
def server_urls(app, settings):
    with run_production_server(settings) as first, run_production_server(settings) as second:
        yield first, second


@pytest.fixture
def connect_socket(server_urls, create_token):
    clients = []

    def connect_client(user, server_index=0, token=None):
        clients.append(ChatClient(server_urls[server_index], token or create_token(user)))
        return clients[-1]

    yield connect_client
    for client in clients:
        client.socket.disconnect()


@pytest.fixture
def thread_id(sign_in, buyer, home):
    return sign_in(buyer).post(f"/homes/{home.id}/threads").json["id"]


def list_bodies(client, thread_id):
    return list_values(client.get(f"/threads/{thread_id}/messages?limit=100"), "body")[::-1]


def get_refusal(socket, thread_id, body="Hello"):
    socket.emit_message(thread_id, body)
    error = socket.wait_for_event("message.error")
    return error["clientId"], error["code"]


def test_invalid_token_cannot_connect(connect_socket, buyer):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(buyer, token="invalid")


def test_message_reaches_a_client_on_another_process(connect_socket, owner, buyer, thread_id):
    owner_socket = connect_socket(owner, server_index=1)

    connect_socket(buyer).send_message(thread_id, "Is the loft boarded?")

    assert owner_socket.wait_for_event("message.new")["body"] == "Is the loft boarded?"


def test_retry_with_the_same_client_id_stores_one_message(
    connect_socket, sign_in, buyer, thread_id
):
    connect_socket(buyer).send_message(thread_id)

    connect_socket(buyer, server_index=1).send_message(thread_id)

    assert list_bodies(sign_in(buyer), thread_id) == ["Hello"]


def test_burst_of_100_messages_keeps_its_order(connect_socket, sign_in, buyer, thread_id):
    socket, bodies = connect_socket(buyer), [str(index) for index in range(100)]

    for body in bodies:
        socket.emit_message(thread_id, body, client_id=body)
    for _ in bodies:
        socket.wait_for_event("message.ack")

    assert list_bodies(sign_in(buyer), thread_id) == bodies


def test_burst_notifies_once(connect_socket, sign_in, owner, buyer, thread_id):
    socket = connect_socket(buyer)

    for client_id in "abc":
        socket.send_message(thread_id, client_id=client_id)

    assert list_notification_types(sign_in(owner)) == ["message_received"]


def test_reading_updates_the_sender(connect_socket, owner, buyer, thread_id):
    buyer_socket = connect_socket(buyer)
    buyer_socket.send_message(thread_id)

    connect_socket(owner).socket.emit("message.read", {"threadId": thread_id})

    update = buyer_socket.wait_for_event("read.update")
    assert (update["userId"], update["lastReadSequence"]) == (str(owner.id), 1)


@pytest.mark.parametrize(
    "body", ["", "  \n", "x" * 2001, "a\0b", None], ids=["empty", "blank", "long", "nul", "null"]
)
def test_invalid_body_is_refused(connect_socket, buyer, thread_id, body):
    assert get_refusal(connect_socket(buyer), thread_id, body) == ("client-1", "validation_failed")


def test_non_participant_is_refused(connect_socket, subscriber, thread_id):
    assert get_refusal(connect_socket(subscriber), thread_id) == ("client-1", "not_found")


def test_thread_of_a_withdrawn_home_is_read_only(
    connect_socket, sign_in, owner, buyer, home, thread_id
):
    set_status(sign_in(owner), home, "withdrawn")

    assert get_refusal(connect_socket(buyer), thread_id) == ("client-1", "thread_read_only")


def test_blocked_account_is_refused(connect_socket, owner, buyer, thread_id):
    BlockFactory(blocker=owner, blocked_user=buyer)

    assert get_refusal(connect_socket(buyer), thread_id) == ("client-1", "blocked")


def test_message_past_the_rate_limit_is_refused(connect_socket, buyer, thread_id):
    socket = connect_socket(buyer)
    for index in range(200):
        socket.emit_message(thread_id, client_id=str(index))

    assert get_refusal(socket, thread_id) == ("client-1", "rate_limited")


def test_sign_out_stops_an_open_socket_from_sending(
    connect_socket, client, create_token, buyer, thread_id
):
    token = create_token(buyer)
    socket = connect_socket(buyer, token=token)

    client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert get_refusal(socket, thread_id) == ("client-1", "unauthenticated")


def test_sign_out_stops_an_open_socket_from_receiving(
    connect_socket, client, create_token, owner, buyer, thread_id
):
    token = create_token(owner)
    revoked_socket, valid_socket = (
        connect_socket(owner, token=token),
        connect_socket(owner, server_index=1),
    )
    client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    connect_socket(buyer).send_message(thread_id)

    valid_socket.wait_for_event("message.new")
    assert revoked_socket.events["message.new"].empty()


def test_revocation_applies_to_an_open_socket(connect_socket, sign_in, owner, home, thread_id):
    invite = InviteFactory(home=home)
    sign_in(invite.agent).post(f"/agent-invites/{invite.id}/accept")
    socket = connect_socket(invite.agent)
    socket.send_message(thread_id, client_id="before-revocation")

    sign_in(owner).post(f"/agent-invites/{invite.id}/revoke")

    assert get_refusal(socket, thread_id) == ("client-1", "not_found")


def test_worker_delivers_a_notification_to_an_open_socket(connect_socket, buyer, run_job):
    socket = connect_socket(buyer)
    NotificationFactory(user=buyer)

    run_job(jobs.deliver_pushes)

    assert socket.wait_for_event("notification.new")["body"] == "A home you follow is now for sale."
