"""Delivery of messages by SMTP and by the company's SMS gateway."""

import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib
import httpx
from pydantic import SecretStr

from raseed.settings import Settings

DELIVERY_TIMEOUT_SECONDS = 10


class DeliveryError(Exception):
    """The SMTP server or the SMS gateway did not accept a message.

    Its text names only the kind of failure: a server's reply may quote a sign-in code.
    """


class MailSender(Protocol):
    async def send_mail(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `DeliveryError`."""


class SmsGateway(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Deliver `text` to the E.164 number `phone`, or raise `DeliveryError`."""


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings

    async def send_mail(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                timeout=DELIVERY_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None


@dataclass(frozen=True)
class HttpSmsGateway:
    """Posts `{"to", "text"}` to `url`. Any 2xx response means that the message was accepted."""

    url: str
    token: SecretStr | None
    # Loading the certificate store blocks, so it happens once.
    ssl_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    async def send_sms(self, phone: str, text: str) -> None:
        headers = {"Authorization": f"Bearer {self.token.get_secret_value()}"} if self.token else {}
        try:
            async with httpx.AsyncClient(
                timeout=DELIVERY_TIMEOUT_SECONDS, verify=self.ssl_context
            ) as client:
                response = await client.post(
                    self.url, json={"to": phone, "text": text}, headers=headers
                )
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}") from None
        if not response.is_success:
            raise DeliveryError(f"SMS gateway responded with status {response.status_code}")
