import threading
from collections.abc import Callable
from typing import TypeVar

import gevent

from fanlight.core.errors import ApiError

ResultT = TypeVar("ResultT")

# One job per process bounds memory and leaves processor time for other requests.
_job_lock = threading.Lock()


def run_in_thread_pool(job: Callable[[], ResultT]) -> ResultT:
    """Run a blocking `job` on a native thread, so that it does not stall the event loop."""

    def capture_api_error() -> ResultT | ApiError:
        # gevent prints a traceback for every exception that leaves a pool thread.
        try:
            return job()
        except ApiError as error:
            return error

    with _job_lock:
        result = gevent.get_hub().threadpool.apply(capture_api_error)
    if isinstance(result, ApiError):
        raise result
    return result
