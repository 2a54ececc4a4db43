from contextlib import contextmanager

import pytest
from sqlalchemy import event, insert

from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.interests import Interest
from fanlight.tasks import jobs
from tests.support import factories
from tests.support.factories import HomeFactory, UserFactory, get_time_from_now, session
from tests.support.requests import set_status

# Each function adds row number `index` to a list of `user`, who owns `home`.
ROW_CREATORS = {
    "/homes": lambda user, home, index: factories.PhotoFactory(),
    "/me/homes": lambda user, home, index: HomeFactory(agent=user),
    "/me/favourites": lambda user, home, index: factories.FavouriteFactory(user=user),
    "/me/interests": lambda user, home, index: factories.InterestFactory(buyer=user),
    "/me/offers": lambda user, home, index: factories.SaleFactory(buyer=user),
    "/me/blocks": lambda user, home, index: factories.BlockFactory(blocker=user),
    "/me/agent-invites": lambda user, home, index: factories.InviteFactory(agent=user),
    "/me/viewing-requests": lambda user, home, index: factories.ViewingRequestFactory(buyer=user),
    "/me/notifications": lambda user, home, index: factories.NotificationFactory(
        user=user, actor=UserFactory()
    ),
    "/me/viewings": lambda user, home, index: factories.BookingFactory(
        buyer=user, starts_at=get_time_from_now(days=index + 1)
    ),
    "/me/schedule": lambda user, home, index: factories.BookingFactory(home__agent=user),
    "/homes/{home_id}/interests": lambda user, home, index: factories.InterestFactory(home=home),
    "/homes/{home_id}/feedback": lambda user, home, index: factories.FeedbackFactory(home=home),
    "/homes/{home_id}/slots": lambda user, home, index: factories.BookingFactory(
        home=home, starts_at=get_time_from_now(days=index + 1)
    ),
}


@pytest.fixture
def record_statements(app):
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record():
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", record_statement)

    return record


@pytest.fixture
def count_job_statements(record_statements, run_job):
    def count(job):
        with record_statements() as statements:
            run_job(job)
        return len(statements)

    return count


@pytest.fixture
def count_statements(record_statements):
    def count(send_request):
        with record_statements() as statements:
            response = send_request()
        assert response.status_code == 200
        return len(statements)

    return count


def assert_constant_statement_count(count_statements, client, path):
    assert len(client.get(f"{path}?limit=100").json["items"]) == 100
    assert count_statements(lambda: client.get(f"{path}?limit=100")) == count_statements(
        lambda: client.get(f"{path}?limit=1")
    )


@pytest.mark.parametrize("path", ROW_CREATORS)
def test_list_of_100_runs_as_many_statements_as_a_list_of_1(
    sign_in, owner, home, count_statements, path
):
    for index in range(100):
        ROW_CREATORS[path](owner, home, index)

    assert_constant_statement_count(count_statements, sign_in(owner), path.format(home_id=home.id))


def test_inbox_of_100_runs_as_many_statements_as_an_inbox_of_1(sign_in, buyer, count_statements):
    client = sign_in(buyer)
    for home in HomeFactory.create_batch(100):
        client.post(f"/homes/{home.id}/offers", json={"amount": 250_000_00})

    assert_constant_statement_count(count_statements, client, "/threads")


def create_followed_home(owner, buyer_count):
    home = HomeFactory(owner=owner, status="off_market")
    buyer_ids = session.scalars(
        insert(User).returning(User.id), [{"display_name": "Buyer"}] * buyer_count
    ).all()
    session.execute(
        insert(Interest), [{"home_id": home.id, "buyer_id": buyer_id} for buyer_id in buyer_ids]
    )
    session.commit()
    return home


def test_going_on_market_runs_as_many_statements_for_10000_buyers_as_for_1(
    sign_in, owner, count_statements
):
    client = sign_in(owner)
    small_home, large_home = create_followed_home(owner, 1), create_followed_home(owner, 10_000)

    small_count = count_statements(lambda: set_status(client, small_home, "on_market"))
    large_count = count_statements(lambda: set_status(client, large_home, "on_market"))

    assert large_count == small_count


def test_delivering_50_pushes_runs_as_many_statements_as_delivering_1(count_job_statements):
    factories.NotificationFactory(user=UserFactory())
    small_count = count_job_statements(jobs.deliver_pushes)
    for user in UserFactory.create_batch(50):
        factories.NotificationFactory(user=user)

    assert count_job_statements(jobs.deliver_pushes) == small_count


def test_alerting_20_searches_runs_as_many_statements_as_alerting_none(
    sign_in, owner, count_job_statements
):
    set_status(sign_in(owner), HomeFactory(owner=owner, status="draft"), "on_market")
    small_count = count_job_statements(jobs.send_search_alerts)
    for buyer in UserFactory.create_batch(20):
        sign_in(buyer).post("/me/saved-searches", json={"town": "Bath"})
    set_status(sign_in(owner), HomeFactory(owner=owner, status="draft"), "on_market")

    assert count_job_statements(jobs.send_search_alerts) == small_count
