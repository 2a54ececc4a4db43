"""The development entry point, for gunicorn and the `flask` command."""

from dev.app import create_dev_app
from dev.settings import DevSettings
from fanlight.core.request_logging import configure_logging
from fanlight.core.settings import load_settings

configure_logging()
app = create_dev_app(load_settings(DevSettings))
