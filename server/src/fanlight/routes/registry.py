from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from fanlight.core.error_mapping import convert_exception
from fanlight.routes import (
    accounts,
    agents,
    auth,
    browse,
    documents,
    favourites,
    feedback,
    health,
    homes,
    interests,
    media,
    notifications,
    offers,
    photos,
    profiles,
    pull_out_marks,
    safety,
    sales,
    saved_searches,
    seller_homes,
    slots,
    subscriptions,
    threads,
    viewing_requests,
    viewings,
)
from fanlight.routes.authentication import authenticate_request
from fanlight.routes.openapi import create_api

ROUTE_MODULES = (
    accounts,
    agents,
    auth,
    browse,
    documents,
    favourites,
    feedback,
    health,
    homes,
    interests,
    media,
    notifications,
    offers,
    photos,
    profiles,
    pull_out_marks,
    safety,
    sales,
    saved_searches,
    seller_homes,
    slots,
    subscriptions,
    threads,
    viewing_requests,
    viewings,
)


def register_routes(app: Flask) -> None:
    api = create_api(app)
    for module in ROUTE_MODULES:
        api.register_blueprint(module.blueprint)
    app.before_request(authenticate_request)
    app.register_error_handler(HTTPException, _handle_exception)
    app.register_error_handler(Exception, _handle_exception)


def _handle_exception(exception: Exception) -> tuple[Response, int]:
    error = convert_exception(exception)
    fields = {"fields": error.fields} if error.fields else {}
    return jsonify(code=error.code, message=error.message, **fields), error.http_status
