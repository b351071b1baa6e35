"""Rendering of a mail template as a plain-text and HTML message."""

import html
from collections.abc import Mapping
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from raseed.models import Language
from raseed.notifications.texts import MailTemplate


def build_mail(
    template: MailTemplate,
    values: Mapping[str, str],
    *,
    language: Language,
    sender: str,
    recipient: str,
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = _escape_header_text(template.subject.format_map(values))
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content("\n\n".join(template.paragraphs).format_map(values))
    # Plain text has no direction, so most mail clients would align Arabic to the left.
    message.add_alternative(_render_html(template, values, language), subtype="html")
    return message


def _escape_header_text(text: str) -> str:
    """Return `text` on one line, with no `=?` that a parser would decode as an encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def _render_html(template: MailTemplate, values: Mapping[str, str], language: Language) -> str:
    escaped_values = {name: f"<bdi>{html.escape(value)}</bdi>" for name, value in values.items()}
    body = "\n".join(
        f"<p>{paragraph.format_map(escaped_values)}</p>".replace("\n", "<br>\n")
        for paragraph in template.paragraphs
    )
    direction = "rtl" if language == Language.AR else "ltr"
    return f'<div lang="{language}" dir="{direction}">\n{body}\n</div>'
