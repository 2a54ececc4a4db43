from flask_smorest import Blueprint

from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.readiness import find_unreachable_setting
from fanlight.core.settings import get_settings
from fanlight.schemas.health import HealthSchema

blueprint = Blueprint("public_health", __name__)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/health/ready")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Return 503 without PostgreSQL, and `degraded` without Redis."""
    settings = get_settings()
    unreachable_setting = find_unreachable_setting(settings.sqlalchemy_url, settings.redis_url)
    if unreachable_setting == "DATABASE_URL":
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The server at DATABASE_URL is unreachable")
    return {"status": "degraded" if unreachable_setting else "ok"}
