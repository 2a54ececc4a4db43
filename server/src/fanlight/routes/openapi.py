"""Builds the OpenAPI document, from which the app's client is generated."""

import copy
import re
from typing import Any

from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from flask_smorest import Api
from marshmallow import fields
from pydantic.alias_generators import to_camel

from fanlight.routes.authentication import is_public_endpoint
from fanlight.schemas.base import ErrorSchema
from fanlight.schemas.home_cards import HomeUnion
from fanlight.schemas.socket_events import SCHEMA_BY_EVENT

JsonObject = dict[str, Any]


class FanlightConverter(OpenAPIConverter):
    """Documents enums and home unions as named components, so that the app gets named types."""

    def field2property(self, field: fields.Field[Any]) -> JsonObject:
        if isinstance(field, fields.Enum):
            name = field.enum.__name__
            component: JsonObject = {
                "type": "string",
                "enum": [member.value for member in field.enum],
            }
        elif isinstance(field, HomeUnion):
            name = field.component_name
            component = {"oneOf": list(map(self.resolve_nested_schema, field.schemas.values()))}
        else:
            return super().field2property(field)
        if name not in self.spec.components.schemas:
            self.spec.components.schema(name, component)
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference


class FanlightPlugin(MarshmallowPlugin):
    Converter = FanlightConverter


class FanlightApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    spec_kwargs = {
        "title": "Fanlight API",
        "version": "1.0.0",
        "openapi_version": "3.1.0",
        "marshmallow_plugin": FanlightPlugin(),
    }
    api = FanlightApi(app, spec_kwargs=spec_kwargs)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for event, schema in SCHEMA_BY_EVENT.items():
        description = {"description": f"The payload of the socket event `{event}`."}
        api.spec.components.schema(
            schema.__name__.removesuffix("Schema"), description, schema=schema
        )
    app.extensions["api"] = api
    return api


def build_openapi_document(app: Flask) -> JsonObject:
    document: JsonObject = copy.deepcopy(app.extensions["api"].spec.to_dict())
    for rule in app.url_map.iter_rules():
        path_item = document["paths"][re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)]
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            operation = path_item[method.lower()]
            operation["operationId"] = to_camel(rule.endpoint.rpartition(".")[2])
            operation["security"] = [] if is_public_endpoint(rule.endpoint) else [{"bearer": []}]
    for path_item in document["paths"].values():
        for parameter in path_item.get("parameters", []):
            parameter["name"] = to_camel(parameter["name"])
    document["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): path_item
        for path, path_item in document["paths"].items()
    }
    return document
