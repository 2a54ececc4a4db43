"""Writes openapi.json. Run with `python -m dev.openapi`."""

import json

from dev.settings import SERVER_DIRECTORY, DevSettings
from fanlight.app import create_app
from fanlight.core.integrations import Integrations
from fanlight.core.settings import load_settings
from fanlight.routes.openapi import build_openapi_document

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    document = build_openapi_document(create_app(load_settings(DevSettings), Integrations()))
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
