"""Compresses large responses that cannot be cached."""

import gzip

from flask import Response, request
from pydantic import BaseModel

GZIP_LEVEL = 4


def serve_compressed_json(body: BaseModel) -> Response:
    response = Response(body.model_dump_json(), mimetype="application/json")
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.data = gzip.compress(response.data, GZIP_LEVEL)
        response.content_encoding = "gzip"
    return response
