from datetime import timedelta

from dev.fakes import FakePushSender
from fanlight.tasks import jobs
from tests.support.factories import NotificationFactory, UserFactory
from tests.support.servers import find_free_port


def list_subjects(mail_store):
    return [message["Subject"] for message in mail_store.list_messages()]


def test_push_is_delivered_once(run_job, push_sender):
    notification = NotificationFactory(user=UserFactory(push_token="device"))

    run_job(jobs.deliver_pushes)
    run_job(jobs.deliver_pushes)

    assert [push["link"] for push in push_sender.list_pushes("device")] == [
        f"fanlight://homes/{notification.home_id}"
    ]


def test_failed_push_is_retried(run_job, push_sender, clock, monkeypatch):
    def raise_connection_error(*_arguments):
        raise ConnectionError

    NotificationFactory(user=UserFactory(push_token="device"))
    with monkeypatch.context() as patch:
        patch.setattr(FakePushSender, "send_push", raise_connection_error)
        run_job(jobs.deliver_pushes)

    clock.shift(timedelta(seconds=30))
    run_job(jobs.deliver_pushes)

    assert len(push_sender.list_pushes("device")) == 1


def test_email_is_delivered_after_an_smtp_outage(
    buyer, run_job, mail_store, settings, clock, monkeypatch
):
    NotificationFactory(user=buyer)
    with monkeypatch.context() as patch:
        patch.setattr(settings, "smtp_port", find_free_port())
        run_job(jobs.deliver_emails)

    clock.shift(timedelta(seconds=30))
    run_job(jobs.deliver_emails)

    assert list_subjects(mail_store) == ["Now for sale"]


def test_muted_category_sends_no_email(sign_in, buyer, run_job, mail_store):
    NotificationFactory(user=buyer, type="home_for_sale")
    NotificationFactory(user=buyer, type="offer_received")
    sign_in(buyer).patch(
        "/me/notification-preferences", json={"category": "followed_homes", "isEmailEnabled": False}
    )

    run_job(jobs.deliver_emails)

    assert list_subjects(mail_store) == ["New offer"]


def test_muted_category_sends_no_push(run_job, push_sender):
    NotificationFactory(
        user=UserFactory(push_token="device", muted_push_categories=["followed_homes"])
    )

    run_job(jobs.deliver_pushes)

    assert push_sender.list_pushes("device") == []


def test_push_token_moves_to_the_latest_account(sign_in, buyer, run_job, push_sender):
    NotificationFactory(user=UserFactory(push_token="device"))
    sign_in(buyer).put("/me/push-token", json={"pushToken": "device"})

    run_job(jobs.deliver_pushes)

    assert push_sender.list_pushes("device") == []


def test_registering_a_push_token_twice_keeps_it(sign_in, run_job, push_sender):
    user = UserFactory(push_token="device")
    NotificationFactory(user=user)
    sign_in(user).put("/me/push-token", json={"pushToken": "device"})

    run_job(jobs.deliver_pushes)

    assert len(push_sender.list_pushes("device")) == 1


def test_reading_one_notification_leaves_the_others_unread(sign_in, buyer):
    first, _second = NotificationFactory.create_batch(2, user=buyer)
    client = sign_in(buyer)

    client.post("/me/notifications/read", json={"id": first.id})

    assert client.get("/me/counts").json["unreadNotificationCount"] == 1
