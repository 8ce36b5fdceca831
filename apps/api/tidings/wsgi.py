"""Production entry for gunicorn and the `flask` command."""

from tidings.app import create_app
from tidings.core.settings import Settings

app = create_app(Settings())
