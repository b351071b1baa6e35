import json
import re
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from tests.support.clients import get_error, read_json


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.messages.append(body | {"authorization": self.headers["Authorization"]})
        self.send_response_only(self.server.response_status)
        self.end_headers()


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.messages = []
        server.response_status = 202
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def setting_overrides(gateway):
    url = f"http://127.0.0.1:{gateway.server_port}/sms"
    return {"SMS_GATEWAY_URL": url, "SMS_GATEWAY_TOKEN": "gateway-token"}


@pytest.fixture(autouse=True)
async def employee_record(finance):
    return await finance.create_employee(email="sara@example.com", phone="+966501234567")


async def request_code(client, identifier="٠٥٠ ١٢٣ ٤٥٦٧", **fields):
    return await client.post("/auth/code", json={"identifier": identifier, **fields})


async def test_code_from_the_sms_signs_in(client, gateway):
    assert read_json(await request_code(client))["channel"] == "sms"
    code = re.search("[0-9]{6}", gateway.messages[0]["text"])[0]

    response = await client.post("/auth/verify", json={"identifier": "501234567", "code": code})

    assert read_json(response)["employee"]["email"] == "sara@example.com"


async def test_gateway_receives_the_e164_number_and_its_token(client, gateway):
    read_json(await request_code(client))

    [message] = gateway.messages

    assert (message["to"], message["authorization"]) == ("+966501234567", "Bearer gateway-token")


@pytest.mark.parametrize(("locale", "prefix"), [(None, "رمز الدخول"), ("en", "Your sign-in code")])
async def test_sms_and_mail_follow_the_apps_language(
    client, gateway, smtp_sink, clock, locale, prefix
):
    read_json(await request_code(client, locale=locale))
    clock.advance(seconds=60)
    read_json(await request_code(client, "sara@example.com"))

    assert gateway.messages[0]["text"].startswith(prefix)
    assert smtp_sink.get_last_text("sara@example.com").startswith(prefix)


async def test_gateway_error_is_a_delivery_failure(client, gateway):
    gateway.response_status = 500

    assert get_error(await request_code(client)) == (503, "delivery_failed")


@pytest.mark.parametrize("setting_overrides", [{}])
async def test_phone_sign_in_uses_email_without_a_gateway(client, smtp_sink):
    assert read_json(await request_code(client))["channel"] == "email"
    assert smtp_sink.messages[0]["To"] == "sara@example.com"
