from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.storage import delete_files
from fanlight.queries.home_locks import get_readable_home
from fanlight.queries.homes import HomeView, load_home_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import Payload
from fanlight.schemas.homes import HomeCreationSchema, HomeSchema, StatusChangeSchema
from fanlight.schemas.listing_fields import ListingFieldsSchema
from fanlight.services import home_status, homes

blueprint = Blueprint("homes", __name__)


@blueprint.post("/homes")
@blueprint.arguments(HomeCreationSchema)
@blueprint.response(201, HomeSchema)
def create_home(body: Payload) -> HomeView:
    home = homes.create_home(get_current_user(), body)
    db.session.commit()
    return load_home_view(get_current_user(), home)


@blueprint.get("/homes/<uuid:home_id>")
@blueprint.response(200, HomeSchema)
def get_home(home_id: UUID) -> HomeView:
    home = get_readable_home(get_current_user(), home_id)
    homes.record_page_view(get_current_user(), home)
    db.session.commit()
    return load_home_view(get_current_user(), home)


@blueprint.patch("/homes/<uuid:home_id>")
@blueprint.arguments(ListingFieldsSchema)
@blueprint.response(200, HomeSchema)
def update_home(body: Payload, home_id: UUID) -> HomeView:
    home = homes.update_home(get_current_user(), home_id, body)
    db.session.commit()
    return load_home_view(get_current_user(), home)


@blueprint.delete("/homes/<uuid:home_id>")
@blueprint.response(204)
def delete_home(home_id: UUID) -> None:
    file_handles = homes.delete_draft(get_current_user(), home_id)
    db.session.commit()
    delete_files(file_handles)


@blueprint.put("/homes/<uuid:home_id>/status")
@blueprint.arguments(StatusChangeSchema)
@blueprint.response(200, HomeSchema)
def set_home_status(body: Payload, home_id: UUID) -> HomeView:
    home = home_status.set_home_status(get_current_user(), home_id, **body)
    db.session.commit()
    return load_home_view(get_current_user(), home)
