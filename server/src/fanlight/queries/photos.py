from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.models.photos import Photo


def list_photos(home_id: UUID) -> list[Photo]:
    statement = select(Photo).filter_by(home_id=home_id).order_by(Photo.position)
    return list(db.session.scalars(statement))
