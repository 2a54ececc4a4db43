from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*requests):
    """Start the requests together, each on its own thread and database connection."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))


def sort_status_codes(responses):
    return sorted(response.status_code for response in responses)
