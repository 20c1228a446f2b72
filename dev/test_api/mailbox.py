"""Reads the messages that Django's file-based email backend wrote."""

import email
import email.policy
from email.message import EmailMessage
from pathlib import Path

MESSAGE_SEPARATOR = b"-" * 79 + b"\n"


def find_last_mail(mail_directory: Path, address: str) -> EmailMessage | None:
    paths = sorted(mail_directory.glob("*.log"), key=lambda path: path.stat().st_mtime_ns)
    for path in reversed(paths):
        # The last element is empty, or a message that is still being written.
        *contents, _ = path.read_bytes().split(MESSAGE_SEPARATOR)
        for content in reversed(contents):
            message = email.message_from_bytes(content, policy=email.policy.default)
            if message["To"].lower() == address.lower():
                return message
    return None
