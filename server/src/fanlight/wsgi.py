"""The production entry point, for gunicorn and the `flask` command."""

from fanlight.app import create_app
from fanlight.core.integrations import Integrations
from fanlight.core.request_logging import configure_logging
from fanlight.core.settings import Settings, load_settings

configure_logging()
app = create_app(load_settings(Settings), Integrations())
