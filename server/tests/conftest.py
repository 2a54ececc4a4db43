import shutil

import pytest
import time_machine
from sqlalchemy import create_engine

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.fakes import FakePushSender
from dev.mail_catcher import MailStore, start_mail_catcher
from dev.settings import DevSettings
from fanlight.core.clock import get_now
from fanlight.core.database import Base, db, get_row
from fanlight.core.rate_limits import limiter
from fanlight.models.accounts import User
from fanlight.services.auth import create_session
from tests.support.factories import HomeFactory, SubscriberFactory, UserFactory, session
from tests.support.servers import find_free_port

FIRST_TEST_REDIS_DATABASE = 2


@pytest.fixture(scope="session")
def settings(worker_id):
    worker_index = 0 if worker_id == "master" else int(worker_id.removeprefix("gw"))
    return DevSettings(
        dev_instance=f"test_{worker_index}",
        dev_instance_redis_database=FIRST_TEST_REDIS_DATABASE + worker_index,
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
    )


@pytest.fixture(scope="session")
def app(settings):
    prepare_database(settings, reset=True)
    session.configure(bind=create_engine(settings.sqlalchemy_url))
    mail_catcher = start_mail_catcher(settings)
    yield create_dev_app(settings)
    mail_catcher.stop()


@pytest.fixture(autouse=True)
def empty_state(app, settings):
    yield
    session.rollback()
    for table in reversed(Base.metadata.sorted_tables):
        session.execute(table.delete())
    session.commit()
    session.remove()
    limiter.reset()
    shutil.rmtree(settings.state_directory)
    settings.state_directory.mkdir()


@pytest.fixture
def create_token(app):
    def create(user):
        with app.app_context():
            token = create_session(get_row(User, user.id)).token
            db.session.commit()
        return token

    return create


@pytest.fixture
def sign_in(app, create_token):
    """Return a function that creates an HTTP client for an account."""

    def create_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
        return client

    return create_client


@pytest.fixture
def run_job(app):
    def run_until_drained(job):
        with app.app_context():
            while job():
                db.session.close()

    return run_until_drained


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    with time_machine.travel(get_now()) as traveller:
        yield traveller


@pytest.fixture
def mail_store(settings):
    return MailStore(settings.state_directory)


@pytest.fixture
def push_sender(settings):
    return FakePushSender(settings.state_directory)


@pytest.fixture
def owner():
    return UserFactory(display_name="Priya Nair")


@pytest.fixture
def buyer():
    return UserFactory(display_name="Tom Hale")


@pytest.fixture
def subscriber():
    return SubscriberFactory(display_name="Mei Lin")


@pytest.fixture
def home(owner):
    return HomeFactory(owner=owner)


@pytest.fixture
def off_market_home(owner):
    return HomeFactory(owner=owner, status="off_market")
