"""Every blueprint that the application registers."""

from tidings.analytics.routes import blueprint as analytics_blueprint
from tidings.auth.routes import blueprint as auth_blueprint
from tidings.events.editor_routes import blueprint as editor_events_blueprint
from tidings.events.routes import blueprint as events_blueprint
from tidings.guides.editor_routes import blueprint as editor_guides_blueprint
from tidings.guides.routes import blueprint as guides_blueprint
from tidings.holidays.routes import blueprint as holidays_blueprint
from tidings.imports.routes import blueprint as imports_blueprint
from tidings.imports.sources.routes import blueprint as import_sources_blueprint
from tidings.review.routes import blueprint as review_blueprint
from tidings.series.routes import blueprint as series_blueprint
from tidings.sharing.app_link_routes import blueprint as app_links_blueprint
from tidings.sharing.feed_routes import blueprint as feeds_blueprint
from tidings.sharing.page_routes import blueprint as share_pages_blueprint
from tidings.sponsors.editor_routes import blueprint as editor_sponsors_blueprint
from tidings.sponsors.routes import blueprint as sponsors_blueprint
from tidings.submissions.routes import blueprint as submissions_blueprint
from tidings.system.routes import blueprint as system_blueprint
from tidings.uploads.routes import blueprint as uploads_blueprint
from tidings.venues.editor_routes import blueprint as editor_venues_blueprint
from tidings.venues.routes import blueprint as venues_blueprint
from tidings.weekends.editor_routes import blueprint as editor_weekends_blueprint
from tidings.weekends.routes import blueprint as weekends_blueprint

BLUEPRINTS = [
    app_links_blueprint,
    analytics_blueprint,
    auth_blueprint,
    editor_events_blueprint,
    editor_guides_blueprint,
    editor_sponsors_blueprint,
    editor_venues_blueprint,
    editor_weekends_blueprint,
    events_blueprint,
    feeds_blueprint,
    guides_blueprint,
    holidays_blueprint,
    review_blueprint,
    import_sources_blueprint,
    imports_blueprint,
    share_pages_blueprint,
    series_blueprint,
    sponsors_blueprint,
    submissions_blueprint,
    system_blueprint,
    uploads_blueprint,
    venues_blueprint,
    weekends_blueprint,
]
