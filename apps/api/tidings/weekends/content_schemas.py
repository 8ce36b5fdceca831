from datetime import date

from pydantic import ValidationInfo, field_validator

from tidings.core.fields import Description, IslandDate, OptionalWebUrl, Title, validate_date_order
from tidings.core.schemas import RequestSchema
from tidings.core.towns import Town


class WeekendContent(RequestSchema):
    """The fields of a weekend that a visitor may submit."""

    title: Title
    start_date: IslandDate
    end_date: IslandDate
    town: Town | None = None
    description: Description = ""
    url: OptionalWebUrl = None

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        return validate_date_order(info.data.get("start_date"), end_date)
