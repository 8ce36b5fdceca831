"""Production entry for gunicorn and the `flask` command."""

import gc

import click

from tidings.app import create_app
from tidings.core.logs import configure_logging
from tidings.core.settings import load_settings
from tidings.services import create_production_services

settings = load_settings()
app = create_app(settings, create_production_services(settings.redis_url))
# Only the `flask` command migrates, so gunicorn's workers save the memory of importing Alembic.
if click.get_current_context(silent=True):
    from tidings.core.migrations import init_migrations

    init_migrations(app)
configure_logging()
# Objects created so far live until the process exits, so full collections can skip them.
gc.freeze()
