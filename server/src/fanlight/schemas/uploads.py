from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from fanlight.schemas.base import RequestSchema
from fanlight.schemas.fields import ExactText


def _validate_file(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a multipart file.")


class UploadSchema(RequestSchema):
    file = fields.Raw(
        required=True, validate=_validate_file, metadata={"type": "string", "format": "binary"}
    )
    client_id = ExactText(1, 64, metadata={"description": "Makes a retry return the first result."})
