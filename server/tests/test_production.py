import logging
import subprocess
import sys

import pytest
import requests

from fanlight.core.request_logging import RequestFormatter
from tests.support.servers import build_environment, find_free_port, run_production_server


@pytest.fixture(scope="module")
def server_url(app, settings):
    with run_production_server(settings) as url:
        yield url


@pytest.fixture
def headers(create_token, buyer):
    return {"Authorization": f"Bearer {create_token(buyer)}"}


def test_dev_routes_are_absent(server_url):
    assert requests.get(f"{server_url}/dev/mail").status_code == 404


def test_fake_receipt_is_refused(server_url, headers):
    body = {"receipt": "fake:monthly:active:4102444800:t1"}

    response = requests.post(f"{server_url}/subscription/verify", json=body, headers=headers)

    assert response.json()["code"] == "invalid_receipt"


def test_missing_secret_stops_the_server_with_one_line(settings):
    environment = build_environment(settings) | {"SECRET_KEY": ""}

    result = subprocess.run(
        [sys.executable, "-m", "fanlight.wsgi"], env=environment, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (
        1,
        "Invalid settings. SECRET_KEY: Field required\n",
    )


@pytest.mark.parametrize("path", ["/homes", "/health/ready"])
def test_unreachable_database_gives_503(settings, headers, path):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/fanlight"

    with run_production_server(settings.model_copy(update={"database_url": database_url})) as url:
        assert requests.get(url + path, headers=headers).status_code == 503


def test_browse_works_without_redis(settings, headers, home):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with run_production_server(settings.model_copy(update={"redis_url": redis_url})) as url:
        assert len(requests.get(f"{url}/homes", headers=headers).json()["items"]) == 1


def test_log_line_omits_the_query_string():
    record = logging.makeLogRecord({"msg": "Error handling request /ws/?token=secret"})

    assert RequestFormatter().format(record).endswith("request_id=- Error handling request /ws/")
