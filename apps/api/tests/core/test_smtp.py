import ssl
import traceback

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.ports import find_free_port
from tests.smtp_sink import SmtpSink
from tidings.core.mail import PermanentMailError, TemporaryMailError, send_mail
from tidings.core.smtp import deliver_over_smtp

RECIPIENT = "ada@example.com"


@pytest.fixture
def send_over_smtp(app, mail_transport, monkeypatch):
    mail_transport.side_effect = deliver_over_smtp

    def send(port, use_tls=False, username=None, password=None):
        options = {"port": port, "use_tls": use_tls, "username": username, "password": password}
        for name, value in {"server": "127.0.0.1", **options}.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        send_mail(RECIPIENT, "“Café Night – Kids’ Edition” is listed", "São João")

    return send


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def test_delivers_non_ascii_text_unchanged(send_over_smtp):
    with SmtpSink() as sink:
        send_over_smtp(sink.port)

    [message] = sink.messages
    assert message["Subject"] == "“Café Night – Kids’ Edition” is listed"
    assert message.get_content().strip() == "São João"


def test_logs_in_over_tls_with_a_trusted_certificate(
    send_over_smtp, certificate_authority, tls_context, monkeypatch
):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"tidings", b"relay-password"))

    with (
        SmtpSink(tls_context=tls_context, authenticator=authenticate, auth_required=True) as sink,
        certificate_authority.cert_pem.tempfile() as certificate_path,
    ):
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_over_smtp(sink.port, use_tls=True, username="tidings", password="relay-password")

    assert len(sink.messages) == 1


def test_refuses_an_untrusted_certificate(send_over_smtp, tls_context):
    with (
        SmtpSink(tls_context=tls_context) as sink,
        pytest.raises(TemporaryMailError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_over_smtp(sink.port, use_tls=True)


def test_raises_a_temporary_error_when_the_server_is_down(send_over_smtp):
    with pytest.raises(TemporaryMailError):
        send_over_smtp(find_free_port())


@pytest.mark.parametrize(
    ("reply_code", "expected_error"), [(450, TemporaryMailError), (550, PermanentMailError)]
)
def test_reports_a_refusal_without_the_recipient(send_over_smtp, reply_code, expected_error):
    with SmtpSink() as sink:
        sink.recipient_reply = f"{reply_code} <{RECIPIENT}>: mailbox unavailable"
        with pytest.raises(expected_error) as raised:
            send_over_smtp(sink.port)

    assert RECIPIENT not in "".join(traceback.format_exception(raised.value))
