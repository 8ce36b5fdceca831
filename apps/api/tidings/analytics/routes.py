from apiflask import APIBlueprint

from tidings.analytics.operations import build_usage_report, increment_usage_counter
from tidings.analytics.schemas import AnalyticsEvent, UsageReport
from tidings.auth.tokens import editor_auth
from tidings.core.database import db
from tidings.core.rate_limits import limiter

blueprint = APIBlueprint("analytics", __name__)


@blueprint.post("/analytics")
@blueprint.input(AnalyticsEvent, arg_name="event")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[429])
@limiter.limit("600 per minute", error_message="Too many usage events. Try again in a minute.")
def record_analytics_event(event: AnalyticsEvent) -> None:
    """Add one to today's anonymous counter for an event name and screen."""
    increment_usage_counter(event)
    db.session.commit()


@blueprint.get("/editor/usage")
@blueprint.auth_required(editor_auth)
@blueprint.output(UsageReport)
def get_usage_report() -> UsageReport:
    """Get the counts of the last 30 island dates, by day and by screen."""
    return build_usage_report()
