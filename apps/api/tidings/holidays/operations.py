"""Computes public holidays from the data bundled in the holidays package."""

from calendar import MONDAY
from datetime import date, timedelta

from holidays import country_holidays

from tidings.holidays.schemas import Holiday, HolidayList

COUNTRY_CODE = "US"


def list_public_holidays(year: int) -> HolidayList:
    """Return the federal holidays of `year`, their observed dates, and Patriots' Day."""
    names_by_date = dict(country_holidays(COUNTRY_CODE, years=year, language="en_US"))
    # Added here because the package's Massachusetts subdivision differs between versions.
    names_by_date[_compute_patriots_day(year)] = "Patriots' Day"
    return HolidayList(
        [
            Holiday(date=holiday_date, name=name, country_code=COUNTRY_CODE)
            for holiday_date, name in sorted(names_by_date.items())
        ]
    )


def _compute_patriots_day(year: int) -> date:
    """Return the third Monday of April."""
    earliest_date = date(year, 4, 15)
    return earliest_date + timedelta(days=(MONDAY - earliest_date.weekday()) % 7)
