from uuid import UUID

from flask_smorest import Blueprint

from fanlight.queries.profiles import ProfileView, load_profile
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.profiles import ProfileSchema

blueprint = Blueprint("profiles", __name__)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.response(200, ProfileSchema)
def get_profile(user_id: UUID) -> ProfileView:
    return load_profile(get_current_user(), user_id)
