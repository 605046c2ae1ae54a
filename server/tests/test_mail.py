import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from gatefold.mail import MailDeliveryError, MailMessage, SmtpMailer
from gatefold.settings import SmtpSettings
from tests.smtp_server import SmtpServer


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
def send_message(create_configured_app, smtp_server):
    def send_over_smtp(
        subject="Gate change", body="Gate C4", recipient="name@example.com", **overrides
    ):
        values = {
            "smtp_host": "127.0.0.1",
            "smtp_port": smtp_server.port,
            "smtp_security": "none",
            "smtp_sender": "Gatefold <no-reply@example.com>",
            **overrides,
        }
        with create_configured_app().app_context():
            SmtpMailer(SmtpSettings(**values)).send(MailMessage(recipient, subject, body))

    return send_over_smtp


def test_message_arrives_with_its_text(send_message, smtp_server):
    send_message("Flug nach Zürich", "東京 🛫")

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == (
        "Gatefold <no-reply@example.com>",
        "name@example.com",
    )
    assert (message["Subject"], message.get_content().strip()) == ("Flug nach Zürich", "東京 🛫")


def test_line_break_in_the_subject_adds_no_header(send_message, smtp_server):
    send_message("Trip\r\nBcc: other@example.com")

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("Trip Bcc: other@example.com", None)


def test_international_domain_is_encoded_by_idna_2008(send_message, smtp_server):
    send_message(recipient="name@straße.example.com")

    assert smtp_server.envelopes[0].rcpt_tos == ["name@xn--strae-oqa.example.com"]


def test_8_bit_body_is_declared(send_message, smtp_server):
    send_message(body="東京")

    assert "BODY=8BITMIME" in smtp_server.envelopes[0].mail_options


def test_message_id_has_the_domain_of_the_sender(send_message, smtp_server):
    send_message()

    assert smtp_server.messages[0]["Message-ID"].endswith("@example.com>")


def test_connection_lost_after_delivery_is_no_error(send_message, smtp_server):
    smtp_server.drops_connection_on_quit = True

    send_message()

    assert len(smtp_server.messages) == 1


def test_unreachable_server_raises_a_delivery_error(send_message, closed_port):
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        send_message(smtp_port=closed_port)


def test_starttls_does_not_fall_back_to_plain_text(send_message, smtp_server):
    with pytest.raises(MailDeliveryError):
        send_message(smtp_security="starttls")

    assert smtp_server.messages == []


@pytest.mark.usefixtures("trusted_authority")
def test_starttls_delivers_after_login(send_message, tls_context):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"gatefold", b"secret"), handled=False)

    with SmtpServer(
        tls_context=tls_context, auth_required=True, authenticator=authenticate
    ) as server:
        send_message(
            smtp_port=server.port,
            smtp_security="starttls",
            smtp_username="gatefold",
            smtp_password="secret",
        )

    assert len(server.messages) == 1


@pytest.mark.usefixtures("trusted_authority")
def test_implicit_tls_delivers(send_message, tls_context):
    with SmtpServer(ssl_context=tls_context) as server:
        send_message(smtp_port=server.port, smtp_security="tls")

    assert len(server.messages) == 1


def test_untrusted_certificate_is_refused(send_message, tls_context):
    with (
        SmtpServer(tls_context=tls_context) as server,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_message(smtp_port=server.port, smtp_security="starttls")
