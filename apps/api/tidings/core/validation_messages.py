"""Rewords pydantic validation errors for display in a form."""

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

# Keyed by pydantic error type; the placeholders are keys of the error's context.
MESSAGE_TEMPLATES = {
    "value_error": "{error}",
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Add at most {max_length:,}.",
    "greater_than_equal": "Enter a number no lower than {ge:g}.",
    "less_than_equal": "Enter a number no higher than {le:g}.",
    "model_type": "Expected a JSON object.",
    "enum": "Choose one of {expected}.",
    "date_from_datetime_parsing": "Enter a valid date.",
    "datetime_from_date_parsing": "Enter a valid date and time.",
}


def format_field_error(detail: ErrorDetails) -> str:
    """Return the message shown beside the field that `detail` refers to."""
    context = detail.get("ctx", {})
    if context.get("min_length") == 1:
        return MESSAGE_TEMPLATES["missing"]
    template = MESSAGE_TEMPLATES.get(detail["type"])
    return template.format(**context) if template else detail["msg"]


def format_summary(detail: ErrorDetails) -> str:
    """Return a message for `detail` that is understandable away from its field."""
    field_names = [part for part in detail["loc"] if isinstance(part, str)]
    # A ValueError from one of our validators is already a complete sentence.
    if detail["type"] == "value_error" or not field_names:
        return format_field_error(detail)
    label = to_snake(field_names[-1]).replace("_", " ").capitalize()
    return f"{label}: {format_field_error(detail)}"
