from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

from flask import current_app


class SubscriptionPlan(StrEnum):
    MONTHLY = auto()
    ANNUAL = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELLED = auto()
    NONE = auto()


@dataclass(frozen=True)
class VerifiedReceipt:
    transaction_id: str
    plan: SubscriptionPlan
    status: SubscriptionStatus
    current_period_end: datetime


@dataclass(frozen=True)
class PushMessage:
    id: str
    title: str
    body: str
    link: str


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return None when the store does not recognise `receipt`."""


class PushSender(Protocol):
    def send_push(self, push_token: str, message: PushMessage) -> None:
        """Raise OSError when delivery should be retried."""


@dataclass(frozen=True)
class Integrations:
    """Without a verifier every receipt is refused. Without a sender no push is sent."""

    receipt_verifier: ReceiptVerifier | None = None
    push_sender: PushSender | None = None


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
