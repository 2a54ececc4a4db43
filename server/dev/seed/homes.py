import tomllib
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image, ImageDraw

from dev.seed.clock import rewind_clock
from fanlight.core.clock import get_uk_today
from fanlight.core.images import Renditions, create_renditions
from fanlight.core.storage import FileVariant, store_files
from fanlight.models.accounts import User
from fanlight.models.documents import DocumentVisibility
from fanlight.models.homes import Home, HomeStatus
from fanlight.policies.agents import InviteAction
from fanlight.schemas.homes import HomeCreationSchema
from fanlight.services.agents import apply_invite_action, invite_agent
from fanlight.services.documents import add_document
from fanlight.services.home_status import set_home_status
from fanlight.services.homes import create_home
from fanlight.services.photos import add_photo

SEED_DIRECTORY = Path(__file__).parent
DOCUMENTS = {
    "Energy Performance Certificate": DocumentVisibility.VIEWERS,
    "Boiler guarantee": DocumentVisibility.VIEWERS,
    "Title plan": DocumentVisibility.OWNER_ONLY,
}


def seed_homes(users: dict[str, User]) -> dict[str, Home]:
    entries = tomllib.loads((SEED_DIRECTORY / "homes.toml").read_text(encoding="utf-8"))
    homes = {}
    for key, entry in sorted(entries.items(), key=lambda item: -item[1]["ageDays"]):
        if "moveYear" in entry:
            entry["moveYear"] += get_uk_today().year
        with rewind_clock(days=entry.pop("ageDays")):
            homes[key] = _seed_home(users, entry)
    return homes


def _seed_home(users: dict[str, User], entry: dict[str, Any]) -> Home:
    owner, agent_key = users[entry.pop("owner")], entry.pop("agent", None)
    status, image_names = HomeStatus(entry.pop("status")), entry.pop("images").split()
    home = create_home(owner, HomeCreationSchema().load(entry))
    for image_name in image_names:
        _seed_photo(owner, home, image_name)
    for title, visibility in DOCUMENTS.items():
        content = _build_pdf(f"{title}\n\nA sample document for the Fanlight demo.")
        with store_files({FileVariant.DOCUMENT: content}) as file_handle:
            add_document(owner, home.id, file_handle, len(content), title, visibility)
    set_home_status(owner, home.id, status)
    if agent_key:
        invite = invite_agent(owner, home.id, str(users[agent_key].email))
        apply_invite_action(users[agent_key], invite.id, InviteAction.ACCEPT)
    return home


def _seed_photo(owner: User, home: Home, image_name: str) -> None:
    renditions = load_renditions(image_name)
    files = {FileVariant.FULL_PHOTO: renditions.full, FileVariant.CARD_PHOTO: renditions.card}
    with store_files(files) as file_handle:
        photo = add_photo(owner, home.id, file_handle, renditions)
    subject = image_name.rpartition("-")[0].replace("-", " ")
    photo.is_floor_plan = subject == "floor plan"
    photo.caption = "From the street" if subject.startswith("exterior") else subject.capitalize()


@cache
def load_renditions(image_name: str) -> Renditions:
    [path] = (SEED_DIRECTORY / "images").glob(f"{image_name}.*")
    return create_renditions(path.read_bytes())


def _build_pdf(text: str) -> bytes:
    page = Image.new("L", (595, 842), "white")
    ImageDraw.Draw(page).multiline_text((60, 80), text, font_size=22)
    output = BytesIO()
    page.save(output, "PDF")
    return output.getvalue()
