from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.errors import ErrorCode
from fanlight.core.pagination import Page
from fanlight.core.storage import FileVariant, delete_files, store_files
from fanlight.models.documents import Document
from fanlight.queries import documents as queries
from fanlight.queries.home_locks import get_readable_home
from fanlight.routes.authentication import get_current_user
from fanlight.routes.uploads import MEGABYTE, read_seller_upload
from fanlight.schemas.base import Payload
from fanlight.schemas.documents import (
    DocumentPageSchema,
    DocumentSchema,
    DocumentUpdateSchema,
    DocumentUploadSchema,
)
from fanlight.services import documents

MAX_DOCUMENT_BYTES = 20 * MEGABYTE

blueprint = Blueprint("documents", __name__)


@blueprint.get("/homes/<uuid:home_id>/documents")
@blueprint.response(200, DocumentPageSchema)
def list_documents(home_id: UUID) -> Page[Document]:
    home = get_readable_home(get_current_user(), home_id)
    return Page(queries.list_documents(get_current_user(), home), None)


@blueprint.post("/homes/<uuid:home_id>/documents")
@blueprint.doc(requestBody={"content": {"multipart/form-data": {"schema": DocumentUploadSchema}}})
@blueprint.response(201, DocumentSchema)
def upload_document(home_id: UUID) -> Document:
    content, form = read_seller_upload(
        home_id, DocumentUploadSchema(), MAX_DOCUMENT_BYTES, ErrorCode.DOCUMENT_TOO_LARGE
    )
    documents.require_pdf(content)
    with store_files({FileVariant.DOCUMENT: content}) as file_handle:
        user = get_current_user()
        document = documents.add_document(user, home_id, file_handle, len(content), **form)
    db.session.commit()
    if document.file_handle != file_handle:
        delete_files([file_handle])
    return document


@blueprint.get("/documents/<uuid:document_id>")
@blueprint.response(200, DocumentSchema)
def get_document(document_id: UUID) -> Document:
    """Return the document with a fresh URL."""
    return queries.get_document(get_current_user(), document_id)


@blueprint.patch("/documents/<uuid:document_id>")
@blueprint.arguments(DocumentUpdateSchema)
@blueprint.response(200, DocumentSchema)
def update_document(body: Payload, document_id: UUID) -> Document:
    document = documents.update_document(get_current_user(), document_id, body)
    db.session.commit()
    return document


@blueprint.delete("/documents/<uuid:document_id>")
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    file_handle = documents.delete_document(get_current_user(), document_id)
    db.session.commit()
    delete_files([file_handle])
