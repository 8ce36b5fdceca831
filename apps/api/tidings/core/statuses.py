"""The two independent statuses of an event or a weekend."""

from enum import StrEnum


class ReviewStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ScheduleStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELED = "canceled"
    POSTPONED = "postponed"
