"""Sign-in mail through an SMTP server that requires TLS and a login."""

import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from tests.support.clients import get_error, read_json
from tests.support.smtp_sink import SmtpSink

USERNAME = "raseed"
PASSWORD = "a password"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in a `.key` file beside it."""
    path = tmp_path_factory.mktemp("tls") / "smtp.pem"
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp"
        " -addext subjectAltName=IP:127.0.0.1 -out smtp.pem -keyout smtp.key"
    )
    subprocess.run(command.split(), cwd=path.parent, check=True, capture_output=True)
    return path


@pytest.fixture(params=["starttls", "tls"])
def security(request):
    return request.param


@pytest.fixture
def accepted_logins():
    return {(USERNAME.encode(), PASSWORD.encode())}


@pytest.fixture
async def smtp_sink(certificate_path, security, accepted_logins):
    def authenticate_login(_server, _session, _envelope, _mechanism, login):
        return AuthResult(success=login in accepted_logins, handled=False)

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    sink = SmtpSink()
    if security == "tls":
        await sink.start(context, authenticator=authenticate_login, auth_require_tls=False)
    else:
        await sink.start(authenticator=authenticate_login, tls_context=context)
    yield sink
    sink.stop()


@pytest.fixture
def setting_overrides(certificate_path, security):
    return {
        "SMTP_SECURITY": security,
        "SMTP_USERNAME": USERNAME,
        "SMTP_PASSWORD": PASSWORD,
        "SSL_CERT_FILE": str(certificate_path),
    }


async def request_code(client, finance):
    email = (await finance.create_employee())["email"]
    return await client.post("/auth/code", json={"identifier": email})


async def test_code_is_delivered_after_a_login(client, finance, smtp_sink):
    read_json(await request_code(client, finance))

    assert len(smtp_sink.messages) == 1


async def test_refused_login_is_a_delivery_failure(client, finance, accepted_logins):
    accepted_logins.clear()

    assert get_error(await request_code(client, finance)) == (503, "delivery_failed")


async def test_untrusted_certificate_is_a_delivery_failure(client, finance, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert get_error(await request_code(client, finance)) == (503, "delivery_failed")


async def test_server_without_tls_gets_no_mail(client, finance, smtp_sink):
    smtp_sink.stop()
    await smtp_sink.start(auth_require_tls=False, authenticator=lambda *_: AuthResult(success=True))

    assert get_error(await request_code(client, finance)) == (503, "delivery_failed")
    assert smtp_sink.messages == []
