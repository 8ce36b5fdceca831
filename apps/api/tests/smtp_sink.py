"""An SMTP server on a loopback port that keeps the messages it receives."""

import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.ports import find_free_port


class SmtpSink:
    def __init__(self, **server_options):
        self.port = find_free_port()
        self.messages = []
        # A reply such as "550 No such user" refuses every recipient.
        self.recipient_reply = "250 OK"
        self._server_options = server_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.stop()

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, ready_timeout=60, **self._server_options
        )
        self._controller.start()

    def stop(self):
        self._controller.stop()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def find_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"
