"""Every URL here leads to this module's own loopback server, even without the address guard."""

import gzip
import socket
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from unittest.mock import Mock

import pytest
from aiohttp.abc import AbstractResolver

from tidings.imports.errors import SourceError
from tidings.imports.sources.fetcher import FeedFetcher


class LoopbackResolver(AbstractResolver):
    async def resolve(self, host, port=0, family=socket.AF_INET):
        if host == "unknown.test":
            raise socket.gaierror(socket.EAI_NONAME, "Name or service not known")
        address = {"host": "127.0.0.1", "port": port, "family": socket.AF_INET}
        return [{"hostname": host, "proto": 0, "flags": 0, **address}]

    async def close(self):
        pass


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_paths.append(self.path)
        status, headers, body = self.server.responses[self.path]
        self.send_response_only(status)
        for name, value in {"Content-Length": len(body), **headers}.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            self.wfile.write(body)
            # Keeps the connection open until the client closes it.
            self.rfile.read()


@pytest.fixture
def server():
    with ThreadingHTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.request_paths = []
        server.responses = {"/feed": (200, {}, b"calendar")}
        server.url = f"http://venue.test:{server.server_port}"
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


def fetch_from_loopback(url, is_allowed_address=lambda host: host == "127.0.0.1", **options):
    return FeedFetcher(LoopbackResolver(), is_allowed_address, **options).fetch_feed(url)


def test_follows_a_redirect(server):
    server.responses["/old"] = (301, {"Location": "/feed"}, b"")

    assert fetch_from_loopback(f"{server.url}/old") == b"calendar"


@pytest.mark.parametrize("host", ["venue.test", "127.0.0.1"])
def test_does_not_connect_to_a_non_public_address(server, host):
    with pytest.raises(SourceError, match="isn’t on the public internet"):
        FeedFetcher(LoopbackResolver()).fetch_feed(f"http://{host}:{server.server_port}/feed")

    assert server.request_paths == []


def test_checks_the_address_again_after_a_redirect(server):
    location = f"http://internal.test:{server.server_port}/feed"
    server.responses["/old"] = (302, {"Location": location}, b"")

    with pytest.raises(SourceError, match="isn’t on the public internet"):
        fetch_from_loopback(f"{server.url}/old", Mock(side_effect=[True, False]))

    assert server.request_paths == ["/old"]


def test_stops_after_five_redirects(server):
    server.responses["/loop"] = (302, {"Location": "/loop"}, b"")

    with pytest.raises(SourceError, match="redirects too many times"):
        fetch_from_loopback(f"{server.url}/loop")

    assert len(server.request_paths) == 6


def test_refuses_a_redirect_to_another_scheme(server, tmp_path):
    server.responses["/feed"] = (302, {"Location": (tmp_path / "feed.ics").as_uri()}, b"")

    with pytest.raises(SourceError, match="couldn’t be reached"):
        fetch_from_loopback(f"{server.url}/feed")


def test_limits_the_decompressed_size(server):
    body = gzip.compress(bytes(10 * 1024 * 1024 + 1))
    server.responses["/feed"] = (200, {"Content-Encoding": "gzip"}, body)

    with pytest.raises(SourceError, match="larger than 10 MB"):
        fetch_from_loopback(f"{server.url}/feed")


def test_times_out_on_a_body_that_never_completes(server):
    server.responses["/feed"] = (200, {"Content-Length": 100}, b"partial")

    with pytest.raises(SourceError, match="took too long"):
        fetch_from_loopback(f"{server.url}/feed", timeout_seconds=0.2)


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [(404, "no calendar at this address"), (403, "isn’t public"), (500, "had a problem")],
)
def test_describes_an_error_status(server, status, expected_message):
    server.responses["/feed"] = (status, {}, b"")

    with pytest.raises(SourceError, match=expected_message):
        fetch_from_loopback(f"{server.url}/feed")


def test_describes_an_unknown_host(server):
    with pytest.raises(SourceError, match="couldn’t be found"):
        fetch_from_loopback(f"http://unknown.test:{server.server_port}/feed")
