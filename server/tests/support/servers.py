import os
import socket
import subprocess
import sys
from contextlib import contextmanager

from dev.settings import SERVER_DIRECTORY


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    names = (
        "secret_key",
        "database_url",
        "redis_url",
        "media_directory",
        "smtp_host",
        "mail_sender",
    )
    return os.environ | {name.upper(): str(getattr(settings, name)) for name in names}


@contextmanager
def run_production_server(settings):
    """Yield the URL of a gunicorn process. Requests wait on its socket until it has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "gunicorn",
                f"--bind=fd://{listener.fileno()}",
                "fanlight.wsgi:app",
            ],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            process.terminate()
            process.wait()
