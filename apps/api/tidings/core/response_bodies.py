"""Response bodies that can be sent with or without gzip. A large one is held only compressed."""

import gzip
import hashlib
import zlib
from collections.abc import Iterable, Iterator
from functools import cached_property
from io import BytesIO
from itertools import chain

from flask import Response, request

GZIP_LEVEL = 4
# Makes zlib read and write the gzip container.
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
MAX_UNCOMPRESSED_BYTES = 1024 * 1024


class UncompressedBody:
    """Compresses on demand: after an edit, most bodies are rendered only to answer with a 304."""

    def __init__(self, content: bytes) -> None:
        self._content = content
        self.uncompressed_length = len(content)
        self.etag = hashlib.sha1(content, usedforsecurity=False).hexdigest()
        # Includes an allowance for gzip_chunks.
        self.byte_count = len(content) * 3 // 2

    @cached_property
    def gzip_chunks(self) -> list[bytes]:
        return [gzip.compress(self._content, GZIP_LEVEL, mtime=0)]

    def read_chunks(self) -> Iterator[bytes]:
        yield self._content


class CompressedBody:
    """Holds one uncompressed chunk at a time, when it is built and when it is read."""

    def __init__(self, chunks: Iterable[bytes]) -> None:
        compressor = zlib.compressobj(GZIP_LEVEL, wbits=GZIP_WINDOW_BITS)
        digest = hashlib.sha1(usedforsecurity=False)
        self.uncompressed_length = 0
        # Unlike one large buffer, small chunks fit in the memory that earlier requests have freed.
        self.gzip_chunks: list[bytes] = []
        for chunk in chunks:
            self.uncompressed_length += len(chunk)
            digest.update(chunk)
            if gzip_chunk := compressor.compress(chunk):
                self.gzip_chunks.append(gzip_chunk)
        self.gzip_chunks.append(compressor.flush())
        self.etag = digest.hexdigest()
        self.byte_count = sum(map(len, self.gzip_chunks))

    def read_chunks(self) -> Iterator[bytes]:
        return map(zlib.decompressobj(GZIP_WINDOW_BITS).decompress, self.gzip_chunks)


ResponseBody = UncompressedBody | CompressedBody


def build_response_body(chunks: Iterable[bytes]) -> ResponseBody:
    remaining_chunks = iter(chunks)
    buffer = BytesIO()
    for chunk in remaining_chunks:
        buffer.write(chunk)
        if buffer.tell() > MAX_UNCOMPRESSED_BYTES:
            return CompressedBody(chain([buffer.getvalue()], remaining_chunks))
    return UncompressedBody(buffer.getvalue())


def serve_body(body: ResponseBody, mimetype: str) -> Response:
    """Respond with `body`, compressed if the client accepts gzip."""
    headers = {"Vary": "Accept-Encoding"}
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzip_chunks, mimetype=mimetype, headers=headers)
    headers["Content-Length"] = str(body.uncompressed_length)
    return Response(body.read_chunks(), mimetype=mimetype, headers=headers)
