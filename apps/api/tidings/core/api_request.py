from typing import Any

from flask import Request


class ApiRequest(Request):
    """Parses an empty body as `{}`, so that a body with only optional fields can be omitted."""

    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        return super().on_json_loading_failed(e) if self.get_data() else {}
