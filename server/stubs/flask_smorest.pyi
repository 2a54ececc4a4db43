"""Types for the part of flask-smorest that the server calls. The library ships none."""

from collections.abc import Callable
from typing import Any, TypeAlias

import flask
from apispec import APISpec
from apispec.ext.marshmallow import MarshmallowPlugin
from marshmallow import Schema

_Decorator: TypeAlias = Callable[[Callable[..., Any]], Callable[..., flask.Response]]

class Blueprint(flask.Blueprint):
    def arguments(self, schema: type[Schema] | Schema, *, location: str = ...) -> _Decorator: ...
    def response(self, status_code: int, schema: type[Schema] | None = ...) -> _Decorator: ...
    def doc(self, **operation: object) -> _Decorator: ...

class Api:
    ERROR_SCHEMA: type[Schema]
    spec: APISpec
    ma_plugin: MarshmallowPlugin
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, Any]) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
