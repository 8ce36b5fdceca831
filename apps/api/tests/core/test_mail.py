import pytest

from tidings.core.mail import PermanentMailError, send_mail


def test_sends_from_the_default_sender(mail_outbox):
    send_mail("ada@example.com", "Approved", "Your event is listed.")

    [message] = mail_outbox.messages
    assert message.sender == "Tidings <hello@tidings.example>"
    assert message.recipients == ["ada@example.com"]


def test_replaces_line_breaks_in_the_subject(mail_outbox):
    send_mail("ada@example.com", "Dock Dance\r\nBcc: eve@example.com", "Listed.")

    assert mail_outbox.messages[0].subject == "Dock Dance Bcc: eve@example.com"


def test_keeps_body_lines_within_the_smtp_limit(mail_outbox):
    send_mail("ada@example.com", "Rejected", "🎆" * 1000)

    assert max(map(len, mail_outbox.messages[0].as_bytes().splitlines())) <= 998


def test_encodes_an_internationalized_domain(mail_outbox):
    send_mail("ada@café.example.com", "Approved", "Listed.")

    assert mail_outbox.messages[0].recipients == ["ada@xn--caf-dma.example.com"]


@pytest.mark.parametrize(
    "recipient", ["508-555-0142", "joão@example.com", "ada@example.com\nBcc: eve@example.com"]
)
def test_raises_a_permanent_error_for_an_undeliverable_recipient(recipient):
    with pytest.raises(PermanentMailError):
        send_mail(recipient, "Approved", "Listed.")
