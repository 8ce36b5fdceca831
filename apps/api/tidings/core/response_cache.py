"""A per-process cache of public responses, keyed by the content revision."""

from collections.abc import Callable, Hashable, Iterable
from http import HTTPStatus
from threading import Lock

from cachetools import LRUCache
from flask import Flask, Response, current_app, request
from pydantic import BaseModel

from tidings.core.content_revision import read_content_revision
from tidings.core.island_time import get_current_date
from tidings.core.response_bodies import ResponseBody, build_response_body, serve_body

MAX_CACHE_BYTES = 16 * 1024 * 1024
# Approximate size of a key and its bookkeeping; it bounds the number of tiny entries.
ENTRY_OVERHEAD_BYTES = 2048


class ResponseCache:
    def __init__(self) -> None:
        self._lock = Lock()
        self._latest_revision = 0
        self._entries: LRUCache[Hashable, ResponseBody] = LRUCache(
            MAX_CACHE_BYTES, getsizeof=_get_entry_size
        )

    def evict_older_revisions(self, revision: int) -> None:
        """Free the entries that can no longer be served once `revision` exists."""
        with self._lock:
            if revision > self._latest_revision:
                self._latest_revision = revision
                self._entries.clear()

    def get_or_render(
        self, key: Hashable, render_chunks: Callable[[], Iterable[bytes]]
    ) -> ResponseBody:
        with self._lock:
            entry = self._entries.get(key)
        if entry is None:
            entry = build_response_body(render_chunks())
            if _get_entry_size(entry) <= MAX_CACHE_BYTES:
                with self._lock:
                    self._entries[key] = entry
        return entry


def init_response_cache(app: Flask) -> None:
    app.extensions["response_cache"] = ResponseCache()
    app.after_request(_set_default_cache_control)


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
    return serve_cached_chunks(lambda: [render_body()], mimetype, parameters)


def serve_cached_chunks(
    render_chunks: Callable[[], Iterable[bytes]], mimetype: str, parameters: Hashable = None
) -> Response:
    """Like `serve_cached`, for a body that is too large to hold in memory uncompressed."""
    # The revision is read before the content, so an entry is never older than its key.
    revision = read_content_revision()
    key = (revision, get_current_date(), request.path, parameters)
    cache: ResponseCache = current_app.extensions["response_cache"]
    cache.evict_older_revisions(revision)
    body = cache.get_or_render(key, render_chunks)

    if request.if_none_match.contains_weak(body.etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED, headers={"Vary": "Accept-Encoding"})
    else:
        response = serve_body(body, mimetype)
    # The ETag is weak because the gzip and identity encodings share it.
    response.set_etag(body.etag, weak=True)
    response.headers["Cache-Control"] = "no-cache"
    return response


def _get_entry_size(entry: ResponseBody) -> int:
    return entry.byte_count + ENTRY_OVERHEAD_BYTES


def _set_default_cache_control(response: Response) -> Response:
    # A phone's HTTP cache must not keep a submitter's contact or serve an outdated receipt.
    response.headers.setdefault("Cache-Control", "no-store")
    return response
