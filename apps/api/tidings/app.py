"""The application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from tidings.auth.tokens import init_tokens
from tidings.blueprints import BLUEPRINTS
from tidings.core.api_request import ApiRequest
from tidings.core.database import init_database
from tidings.core.errors import register_error_handlers
from tidings.core.jobs import init_jobs
from tidings.core.live_updates import init_live_updates
from tidings.core.mail import init_mail
from tidings.core.openapi import configure_openapi
from tidings.core.rate_limits import init_rate_limits
from tidings.core.response_cache import init_response_cache
from tidings.core.settings import Settings
from tidings.periodic_tasks import PERIODIC_TASKS
from tidings.seed.commands import seed_database
from tidings.services import Services
from tidings.uploads.operations import init_uploads

# Routes that accept a file raise this through `request.max_content_length`.
MAX_REQUEST_BYTES = 1024 * 1024


def create_app(settings: Settings, services: Services) -> APIFlask:
    # docs_path=None: that page loads its scripts from a CDN.
    app = APIFlask("tidings", title="Tidings API", version="1.0.0", docs_path=None)
    app.request_class = ApiRequest
    app.extensions["settings"] = settings
    app.extensions["feed_transport"] = services.feed_transport
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_database(app, settings.database_url)
    init_response_cache(app)
    init_jobs(app, services.celery_config, PERIODIC_TASKS)
    init_mail(app, settings, services.mail_transport)
    init_live_updates(app, services.live_update_transport)
    init_rate_limits(app, settings.redis_url)
    init_tokens(app, settings.secret_key.get_secret_value())
    init_uploads(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(seed_database)
    return app
