"""Adjusts the OpenAPI document so that the generated TypeScript client has plain names."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

# APIFlask names a nested schema once per parent, as in "PublicEvent.Town".
PARENT_PREFIX_PATTERN = re.compile(r"(?<=#/components/schemas/)\w+\.")


def configure_openapi(app: APIFlask) -> None:
    app.config.update(OPENAPI_VERSION="3.1.0", AUTO_OPERATION_ID=True, AUTO_SERVERS=False)
    app.spec_processor(_process_spec)


def _process_spec(original_spec: Any) -> Any:
    spec = json.loads(PARENT_PREFIX_PATTERN.sub("", json.dumps(original_spec)))
    schemas = {
        name.split(".")[-1]: schema for name, schema in spec["components"]["schemas"].items()
    }
    spec["components"]["schemas"] = dict(sorted(schemas.items()))
    spec["paths"] = dict(sorted(spec["paths"].items()))
    for path_item in spec["paths"].values():
        for operation in path_item.values():
            # The default id is "{method}_{blueprint}_{view}"; blueprint names have no underscore.
            operation["operationId"] = to_camel(operation["operationId"].split("_", 2)[2])
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return spec
