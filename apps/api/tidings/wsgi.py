"""Production entry for gunicorn and the `flask` command."""

from tidings.app import create_app
from tidings.core.logs import configure_logging
from tidings.core.settings import load_settings
from tidings.services import create_production_services

settings = load_settings()
app = create_app(settings, create_production_services(settings.redis_url))
configure_logging()
