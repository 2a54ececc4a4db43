from typing import Any

from marshmallow import Schema, fields, post_load, validate
from pydantic.alias_generators import to_camel

from fanlight.core.errors import ErrorCode
from fanlight.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest

Payload = dict[str, Any]


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class ResponseSchema(RequestSchema):
    """Every field is always present. A field that can be null sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class ViewSchema(ResponseSchema):
    """Dumps a view: a table row in `record`, plus values computed for the caller.

    A computed value takes precedence over a column of the same name.
    """

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        return get_view_value(obj, attr)


def get_view_value(view: Any, name: str) -> Any:
    return getattr(view if hasattr(view, name) else view.record, name)


class PageQuerySchema(RequestSchema):
    cursor = fields.String(validate=validate.Length(max=500))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )

    @post_load
    def build_page_request(self, data: Payload, **_kwargs: object) -> PageRequest:
        return PageRequest(**data)


class PageSchema(ResponseSchema):
    next_cursor = fields.String(allow_none=True)


class ErrorSchema(RequestSchema):
    code = fields.Enum(ErrorCode, by_value=True, required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(fields.String(), fields.List(fields.String()), data_key="fields")
