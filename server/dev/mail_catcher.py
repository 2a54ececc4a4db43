"""An SMTP server that stores each message as a file. Run with `python -m dev.mail_catcher`."""

import signal
import time
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings
from fanlight.core.settings import load_settings


@dataclass(frozen=True)
class MailStore:
    state_directory: Path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        path = self.state_directory / "mail" / f"{time.time_ns()}.partial"
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(envelope.original_content or b"")
        path.rename(path.with_suffix(".eml"))
        return "250 OK"

    def list_messages(self, recipient: str = "") -> list[EmailMessage]:
        """List messages newest first: those to `recipient`, or all of them."""
        paths = sorted(self.state_directory.glob("mail/*.eml"), reverse=True)
        contents = (
            content for content in map(Path.read_bytes, paths) if recipient.encode() in content
        )
        messages = (message_from_bytes(content, policy=policy.default) for content in contents)
        return [message for message in messages if recipient in ("", message["To"])]


def start_mail_catcher(settings: DevSettings) -> Controller:
    controller = Controller(MailStore(settings.state_directory), "127.0.0.1", settings.smtp_port)
    controller.start()
    return controller


if __name__ == "__main__":
    start_mail_catcher(load_settings(DevSettings))
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.pause()
