"""A mail transport that prints and keeps messages instead of delivering them."""

from flask_mail import Message


class MailOutbox:
    def __init__(self) -> None:
        self.messages: list[Message] = []

    def deliver(self, message: Message) -> None:
        self.messages.append(message)
        print(f"Mail to {message.recipients[0]}: {message.subject}\n{message.body}", flush=True)
