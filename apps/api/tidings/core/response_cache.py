"""A per-process cache of compressed public responses, keyed by the content revision."""

import gzip
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus
from threading import Lock

from cachetools import LRUCache
from flask import Flask, Response, current_app, request
from pydantic import BaseModel
from werkzeug.http import generate_etag

from tidings.core.content_revision import read_content_revision
from tidings.core.island_time import get_current_date

MAX_CACHE_BYTES = 16 * 1024 * 1024
# Approximate size of a key and its bookkeeping; it bounds the number of tiny entries.
ENTRY_OVERHEAD_BYTES = 2048
GZIP_LEVEL = 4


@dataclass(frozen=True)
class CacheEntry:
    gzip_body: bytes
    etag: str

    @property
    def byte_count(self) -> int:
        return len(self.gzip_body) + ENTRY_OVERHEAD_BYTES


class ResponseCache:
    def __init__(self) -> None:
        self._lock = Lock()
        self._entries: LRUCache[Hashable, CacheEntry] = LRUCache(
            MAX_CACHE_BYTES, getsizeof=lambda entry: entry.byte_count
        )

    def get_or_render(self, key: Hashable, render_body: Callable[[], bytes]) -> CacheEntry:
        with self._lock:
            entry = self._entries.get(key)
        if entry is None:
            body = render_body()
            entry = CacheEntry(gzip.compress(body, GZIP_LEVEL), generate_etag(body))
            if entry.byte_count <= MAX_CACHE_BYTES:
                with self._lock:
                    self._entries[key] = entry
        return entry


def init_response_cache(app: Flask) -> None:
    app.extensions["response_cache"] = ResponseCache()


def serve_cached_json(load_body: Callable[[], BaseModel], parameters: Hashable = None) -> Response:
    return serve_cached(
        lambda: load_body().model_dump_json().encode(), "application/json", parameters
    )


def serve_cached(
    render_body: Callable[[], bytes], mimetype: str, parameters: Hashable = None
) -> Response:
    """Respond with the result of `render_body`, which is called only on a cache miss.

    The body may depend only on the request path, `parameters`, the island date and data that is
    committed with `commit_public_changes`.
    """
    # The revision is read before the content, so an entry is never older than its key.
    key = (read_content_revision(), get_current_date(), request.path, parameters)
    cache: ResponseCache = current_app.extensions["response_cache"]
    entry = cache.get_or_render(key, render_body)

    # The ETag is weak because the gzip and identity encodings share it.
    headers = {"ETag": f'W/"{entry.etag}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(entry.etag):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(entry.gzip_body, mimetype=mimetype, headers=headers)
    return Response(gzip.decompress(entry.gzip_body), mimetype=mimetype, headers=headers)
