import json
import re
from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from pathlib import Path

from fanlight.core.integrations import (
    PushMessage,
    SubscriptionPlan,
    SubscriptionStatus,
    VerifiedReceipt,
)

RECEIPT_PATTERN = re.compile(
    r"fake:(monthly|annual):(active|past_due|cancelled|none):([0-9]{1,10}):(.{1,200})"
)


class FakeReceiptVerifier:
    """Accepts `fake:<plan>:<status>:<period end in Unix seconds>:<transaction id>`."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            return None
        plan, status, period_end, transaction_id = match.groups()
        return VerifiedReceipt(
            transaction_id=transaction_id,
            plan=SubscriptionPlan(plan),
            status=SubscriptionStatus(status),
            current_period_end=datetime.fromtimestamp(int(period_end), UTC),
        )


@dataclass(frozen=True)
class FakePushSender:
    """Appends pushes to a file, which the worker writes and the API reads."""

    state_directory: Path

    def send_push(self, push_token: str, message: PushMessage) -> None:
        with (self.state_directory / "pushes.jsonl").open("a") as file:
            file.write(json.dumps({"token": push_token, **asdict(message)}) + "\n")

    def list_pushes(self, push_token: str) -> list[dict[str, str]]:
        path = self.state_directory / "pushes.jsonl"
        lines = path.read_text().splitlines() if path.exists() else []
        return [push for push in map(json.loads, reversed(lines)) if push["token"] == push_token]
