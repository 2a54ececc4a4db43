from collections.abc import Mapping
from uuid import UUID

from fanlight.core.database import add_row, db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.accounts import User
from fanlight.models.documents import MAX_DOCUMENT_COUNT, Document, DocumentVisibility
from fanlight.policies.home_access import require_seller
from fanlight.queries.documents import list_documents
from fanlight.queries.home_locks import lock_parent_home, lock_seller_home

# PDF readers look for each marker within this many bytes of its end of the file.
PDF_MARKER_WINDOW = 1024


def require_pdf(content: bytes) -> None:
    if b"%PDF-" not in content[:PDF_MARKER_WINDOW]:
        raise ApiError(ErrorCode.DOCUMENT_TYPE_UNSUPPORTED, "file must be a PDF", "file")
    if b"%%EOF" not in content.rstrip(b"\0\t\n\r ")[-PDF_MARKER_WINDOW:]:
        raise ApiError(ErrorCode.DOCUMENT_CORRUPT, "file is a truncated PDF", "file")


def add_document(
    user: User,
    home_id: UUID,
    file_handle: str,
    size_bytes: int,
    title: str,
    visible_to: DocumentVisibility = DocumentVisibility.OWNER_ONLY,
    client_id: str | None = None,
) -> Document:
    """Add a document, or return the one that an earlier request with `client_id` added."""
    documents = list_documents(user, lock_seller_home(user, home_id))
    for document in documents:
        if client_id is not None and document.client_id == client_id:
            return document
    if len(documents) >= MAX_DOCUMENT_COUNT:
        message = f"home_id={home_id} has {MAX_DOCUMENT_COUNT} documents"
        raise ApiError(ErrorCode.DOCUMENT_LIMIT, message)
    document = Document(
        home_id=home_id,
        file_handle=file_handle,
        client_id=client_id,
        title=title,
        size_bytes=size_bytes,
        visible_to=visible_to,
    )
    return add_row(document)


def update_document(user: User, document_id: UUID, changes: Mapping[str, object]) -> Document:
    home, document = lock_parent_home(Document, document_id)
    require_seller(user, home)
    for name, value in changes.items():
        setattr(document, name, value)
    return document


def delete_document(user: User, document_id: UUID) -> str:
    """Return the file handle that the caller deletes after the commit."""
    home, document = lock_parent_home(Document, document_id)
    require_seller(user, home)
    db.session.delete(document)
    return document.file_handle
