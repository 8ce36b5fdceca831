"""Response bodies as the response cache stores them."""

import gzip
import hashlib
from collections.abc import Iterable, Iterator
from functools import cached_property
from io import BytesIO
from itertools import chain

from tidings.core.compression import GZIP_LEVEL

MAX_UNCOMPRESSED_BYTES = 1024 * 1024
DECOMPRESSION_CHUNK_BYTES = 64 * 1024


class UncompressedEntry:
    """Compresses on demand: after an edit, most bodies are rendered only to answer with a 304."""

    def __init__(self, body: bytes) -> None:
        self._body = body
        self.uncompressed_length = len(body)
        self.etag = hashlib.sha1(body, usedforsecurity=False).hexdigest()
        # Includes an allowance for gzip_body.
        self.byte_count = len(body) * 3 // 2

    @cached_property
    def gzip_body(self) -> bytes:
        return gzip.compress(self._body, GZIP_LEVEL, mtime=0)

    def read_chunks(self) -> Iterator[bytes]:
        yield self._body


class CompressedEntry:
    """Holds one uncompressed chunk at a time, when it is built and when it is read."""

    def __init__(self, chunks: Iterable[bytes]) -> None:
        buffer = BytesIO()
        digest = hashlib.sha1(usedforsecurity=False)
        with gzip.GzipFile(fileobj=buffer, mode="wb", compresslevel=GZIP_LEVEL, mtime=0) as file:
            for chunk in chunks:
                file.write(chunk)
                digest.update(chunk)
            self.uncompressed_length = file.tell()
        self.gzip_body = buffer.getvalue()
        self.etag = digest.hexdigest()
        self.byte_count = len(self.gzip_body)

    def read_chunks(self) -> Iterator[bytes]:
        file = gzip.GzipFile(fileobj=BytesIO(self.gzip_body))
        return iter(lambda: file.read(DECOMPRESSION_CHUNK_BYTES), b"")


CacheEntry = UncompressedEntry | CompressedEntry


def build_cache_entry(chunks: Iterable[bytes]) -> CacheEntry:
    remaining_chunks = iter(chunks)
    buffer = BytesIO()
    for chunk in remaining_chunks:
        buffer.write(chunk)
        if buffer.tell() > MAX_UNCOMPRESSED_BYTES:
            return CompressedEntry(chain([buffer.getvalue()], remaining_chunks))
    return UncompressedEntry(buffer.getvalue())
