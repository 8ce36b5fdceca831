from collections.abc import Iterable, Iterator

from pydantic import BaseModel
from pydantic_core import to_json


def serialize_json_array(batches: Iterable[BaseModel]) -> Iterator[bytes]:
    """Yield one JSON array in chunks. Each of `batches` is a root model of a non-empty list."""
    yield b"["
    for index, batch in enumerate(batches):
        if index > 0:
            yield b","
        yield to_json(batch)[1:-1]
    yield b"]"
