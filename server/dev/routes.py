from datetime import timedelta
from uuid import UUID

from flask import Blueprint, request
from sqlalchemy import func, select

from dev.fakes import FakePushSender
from dev.mail_catcher import MailStore
from dev.settings import DevSettings
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.viewings import Slot
from fanlight.queries.home_locks import lock_parent_home


def create_dev_blueprint(settings: DevSettings) -> Blueprint:
    blueprint = Blueprint("public_dev", __name__, url_prefix="/dev")

    @blueprint.get("/mail")
    def list_mail() -> dict[str, object]:
        recipient = request.args.get("to", "").strip().lower()
        items = [
            {"to": message["To"], "subject": message["Subject"], "body": body.get_content()}
            for message in MailStore(settings.state_directory).list_messages(recipient)
            if (body := message.get_body(["plain"]))
        ]
        return {"items": items, "nextCursor": None}

    @blueprint.get("/pushes")
    def list_pushes() -> dict[str, object]:
        items = FakePushSender(settings.state_directory).list_pushes(request.args["token"])
        return {"items": items, "nextCursor": None}

    @blueprint.post("/slots/<uuid:slot_id>/complete")
    def complete_slot(slot_id: UUID) -> tuple[str, int]:
        home, slot = lock_parent_home(Slot, slot_id)
        # The slot moves before every slot that it could overlap: the home's and the buyer's.
        can_overlap = (Slot.home_id == home.id) | (Slot.booked_by == slot.booked_by)
        first_start = db.session.scalars(select(func.min(Slot.starts_at)).where(can_overlap))
        duration = slot.ends_at - slot.starts_at
        slot.ends_at = min(first_start.one(), get_now() - timedelta(minutes=1))
        slot.starts_at = slot.ends_at - duration
        slot.reminder_due_at = slot.ends_at
        db.session.commit()
        return "", 204

    return blueprint
