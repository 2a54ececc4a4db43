from marshmallow import fields

from fanlight.core.storage import FileVariant
from fanlight.models.documents import DocumentVisibility
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema
from fanlight.schemas.fields import Choice, Instant, Line, MediaUrl
from fanlight.schemas.uploads import UploadSchema

MAX_TITLE_LENGTH = 120


class DocumentUpdateSchema(RequestSchema):
    title = Line(1, MAX_TITLE_LENGTH)
    visible_to = Choice(DocumentVisibility)


class DocumentUploadSchema(UploadSchema, DocumentUpdateSchema):
    title = Line(1, MAX_TITLE_LENGTH, required=True)


class DocumentSchema(ResponseSchema):
    id = fields.UUID()
    file_handle = fields.String()
    url = MediaUrl(FileVariant.DOCUMENT, "file_handle")
    title = fields.String()
    size_bytes = fields.Integer()
    visible_to = Choice(DocumentVisibility)
    uploaded_at = Instant(attribute="created_at")


class DocumentPageSchema(PageSchema):
    items = fields.Nested(DocumentSchema, many=True)
