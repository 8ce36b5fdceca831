import datetime

from pydantic import Field, RootModel

from tidings.core.schemas import RequestSchema, ResponseSchema


class HolidayQuery(RequestSchema):
    year: int = Field(ge=2000, le=2100)


class Holiday(ResponseSchema):
    date: datetime.date
    name: str
    country_code: str


class HolidayList(RootModel[list[Holiday]]):
    pass
