"""Serves the development entry point. Run with `python -m dev.api [gunicorn options]`."""

import os
import sys

from dev.settings import DevSettings
from fanlight.core.settings import load_settings

settings = load_settings(DevSettings)
address = f"{settings.dev_host}:{settings.dev_api_port}"
command = [sys.executable, "-m", "gunicorn", "--bind", address, *sys.argv[1:], "dev.wsgi:app"]
os.execv(sys.executable, command)
