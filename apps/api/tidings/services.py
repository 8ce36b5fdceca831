"""The collaborators that differ between production and development."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import partial

from redis import Redis

from tidings.core.live_updates import LiveUpdateTransport, publish_to_redis
from tidings.core.mail import MailTransport
from tidings.core.redis_options import REQUEST_REDIS_OPTIONS
from tidings.core.smtp import deliver_over_smtp
from tidings.imports.sources.operations import FeedTransport


@dataclass(frozen=True)
class Services:
    celery_config: Mapping[str, object]
    mail_transport: MailTransport
    live_update_transport: LiveUpdateTransport
    feed_transport: FeedTransport


def create_production_services(redis_url: str) -> Services:
    celery_config = {
        "broker_url": redis_url,
        # A worker reconnects for as long as an outage lasts.
        "broker_connection_max_retries": None,
        # A request does not retry: periodic tasks find its work in the database.
        "broker_transport_options": {**REQUEST_REDIS_OPTIONS, "max_retries": 0},
        "task_publish_retry": False,
    }
    redis = Redis.from_url(redis_url, **REQUEST_REDIS_OPTIONS)
    return Services(celery_config, deliver_over_smtp, partial(publish_to_redis, redis), _fetch_feed)


def _fetch_feed(url: str) -> bytes:
    # Only Celery workers fetch feeds, so API processes save the memory of importing aiohttp.
    from tidings.imports.sources.fetcher import FeedFetcher

    return FeedFetcher().fetch_feed(url)
