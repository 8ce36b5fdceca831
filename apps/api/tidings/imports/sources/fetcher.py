"""Downloads a feed with limits on time, size and redirects, from public IP addresses only."""

import asyncio
import socket
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus

import aiohttp
from aiohttp.abc import AbstractResolver

from tidings.imports.errors import SourceError
from tidings.imports.limits import check_file_size
from tidings.imports.sources.addresses import is_public_address

TIMEOUT_SECONDS = 20
MAX_REDIRECT_COUNT = 5
CHUNK_BYTES = 64 * 1024
REQUEST_HEADERS = {"User-Agent": "Tidings calendar import", "Accept": "text/calendar, */*"}


@dataclass(frozen=True)
class FeedFetcher:
    resolver: AbstractResolver | None = None
    is_allowed_address: Callable[[str], bool] = is_public_address
    timeout_seconds: float = TIMEOUT_SECONDS

    def fetch_feed(self, url: str) -> bytes:
        try:
            return asyncio.run(self._download_body(url))
        except TimeoutError as error:
            raise SourceError("The site took too long to answer.") from error
        except aiohttp.TooManyRedirects as error:
            raise SourceError("This address redirects too many times.") from error
        except aiohttp.ClientConnectorDNSError as error:
            raise SourceError("This site couldn’t be found. Check the address.") from error
        except aiohttp.ClientSSLError as error:
            raise SourceError("This site’s secure connection doesn’t work.") from error
        except (aiohttp.ClientError, ValueError) as error:
            raise SourceError("This site couldn’t be reached.") from error

    async def _download_body(self, url: str) -> bytes:
        connector = aiohttp.TCPConnector(resolver=self.resolver, socket_factory=self._create_socket)
        timeout = aiohttp.ClientTimeout(total=self.timeout_seconds)
        async with (
            aiohttp.ClientSession(connector=connector, timeout=timeout) as session,
            # aiohttp fails when the count reaches max_redirects.
            session.get(
                url, headers=REQUEST_HEADERS, max_redirects=MAX_REDIRECT_COUNT + 1
            ) as response,
        ):
            if response.status != HTTPStatus.OK:
                raise SourceError(_describe_status(response.status))
            body = bytearray()
            # Chunks are already decompressed, so the limit also stops a compression bomb.
            async for chunk in response.content.iter_chunked(CHUNK_BYTES):
                body += chunk
                check_file_size(len(body))
            return bytes(body)

    def _create_socket(self, address_info: aiohttp.AddrInfoType) -> socket.socket:
        # This runs for each connection after name resolution, so it covers IP literals, redirects
        # and DNS rebinding.
        family, socket_type, protocol, _, socket_address = address_info
        if not self.is_allowed_address(socket_address[0]):
            raise SourceError("This address isn’t on the public internet.")
        return socket.socket(family, socket_type, protocol)


def _describe_status(status: int) -> str:
    if status in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        return f"There is no calendar at this address (error {status})."
    if status in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return f"This calendar isn’t public (error {status})."
    return f"The site had a problem (error {status})."
