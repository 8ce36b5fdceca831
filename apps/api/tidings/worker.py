"""Production entry for `celery --app tidings.worker worker` and `... beat`."""

from celery import Celery
from celery.signals import setup_logging

from tidings.core.logs import configure_logging
from tidings.wsgi import app as flask_app

app: Celery = flask_app.extensions["celery"]


@setup_logging.connect
def replace_celery_logging(**_kwargs: object) -> None:
    """Celery installs no handlers of its own when this signal has a receiver."""
    configure_logging()
