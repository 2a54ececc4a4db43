from flask import Flask
from flask_cors import CORS

from dev.fakes import FakePushSender, FakeReceiptVerifier
from dev.routes import create_dev_blueprint
from dev.settings import DevSettings
from fanlight.app import create_app
from fanlight.core.integrations import Integrations

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):[0-9]+$"


def create_dev_app(settings: DevSettings) -> Flask:
    integrations = Integrations(FakeReceiptVerifier(), FakePushSender(settings.state_directory))
    app = create_app(settings, integrations)
    app.register_blueprint(create_dev_blueprint(settings))
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, max_age=600)
    return app
