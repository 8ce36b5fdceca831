from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def post_concurrently(client, requests):
    """Send each `(url, body)` of `requests` from its own thread, and return the responses."""
    barrier = Barrier(len(requests))

    def post_request(url, body):
        with client.application.app_context():
            barrier.wait()
            return client.post(url, json=body)

    with ThreadPoolExecutor(len(requests)) as executor:
        futures = [executor.submit(post_request, url, body) for url, body in requests]
    return [future.result() for future in futures]
