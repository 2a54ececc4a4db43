from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import build_not_found_error, db, get_row
from fanlight.models.accounts import User
from fanlight.models.documents import Document, DocumentVisibility
from fanlight.models.homes import Home
from fanlight.policies.home_access import can_read_address, is_seller


def list_documents(user: User, home: Home) -> list[Document]:
    statement = select(Document).filter_by(home_id=home.id).order_by(Document.created_at)
    if is_seller(user, home):
        return list(db.session.scalars(statement))
    if can_read_address(user, home):
        return list(db.session.scalars(statement.filter_by(visible_to=DocumentVisibility.VIEWERS)))
    return []


def get_document(user: User, document_id: UUID) -> Document:
    document = get_row(Document, document_id)
    if document not in list_documents(user, get_row(Home, document.home_id)):
        raise build_not_found_error(Document, document_id)
    return document


def find_document_title(file_handle: str) -> str | None:
    return db.session.scalar(select(Document.title).filter_by(file_handle=file_handle))
