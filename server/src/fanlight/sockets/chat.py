from flask import g, request
from flask_socketio import disconnect, emit, join_room
from marshmallow import Schema
from sqlalchemy.exc import OperationalError

from fanlight.core.database import db
from fanlight.core.error_mapping import convert_exception
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.rate_limits import limiter
from fanlight.core.settings import get_settings
from fanlight.models.accounts import AuthSession
from fanlight.queries.auth import authenticate_token
from fanlight.queries.threads import build_message_view
from fanlight.schemas.base import Payload
from fanlight.schemas.socket_events import (
    MessageAckSchema,
    MessageErrorSchema,
    MessageReadSchema,
    MessageSendSchema,
)
from fanlight.schemas.threads import ReadUpdateSchema
from fanlight.services.live_events import emit_to_rooms, get_session_room, list_user_rooms
from fanlight.services.messages import mark_thread_read, send_message

send_limited_message = limiter.shared_limit(
    lambda: get_settings().message_rate_limit, "message.send"
)(send_message)
mark_limited_thread_read = limiter.shared_limit(
    lambda: get_settings().request_rate_limit, "message.read"
)(mark_thread_read)


def handle_connect(_auth: object = None) -> bool:
    try:
        join_room(get_session_room(_authenticate_socket().id))
    except (ApiError, OperationalError):
        return False
    return True


def handle_message_send(payload: object = None) -> None:
    try:
        user = _authenticate_socket().user
        thread, message, is_new = send_limited_message(
            user, **_load_payload(MessageSendSchema(), payload)
        )
        acknowledgement = MessageAckSchema().dump(
            {"client_id": message.client_id, "message": build_message_view(thread, message)}
        )
        rooms = list_user_rooms(thread.participant_ids) if is_new else []
        db.session.commit()
    except Exception as error:
        _emit_error(error, payload)
        return
    emit("message.ack", acknowledgement, ignore_queue=True)  # type: ignore[call-arg]
    emit_to_rooms(rooms, "message.new", acknowledgement["message"])


def handle_message_read(payload: object = None) -> None:
    try:
        user = _authenticate_socket().user
        thread, reader = mark_limited_thread_read(
            user, **_load_payload(MessageReadSchema(), payload)
        )
        rooms = list_user_rooms(thread.participant_ids)
        db.session.commit()
    except Exception as error:
        _emit_error(error, payload)
        return
    emit_to_rooms(rooms, "read.update", ReadUpdateSchema().dump(reader))


def _authenticate_socket() -> AuthSession:
    """Check the token on every event, because a socket can outlive its session."""
    auth_session = g.auth_session = authenticate_token(request.args.get("token", ""))
    return auth_session


def _load_payload(schema: Schema, payload: object) -> Payload:
    arguments: Payload = schema.load(payload if isinstance(payload, dict) else {})
    return arguments


def _emit_error(exception: Exception, payload: object) -> None:
    error = convert_exception(exception)
    client_id = payload.get("clientId") if isinstance(payload, dict) else None
    body = {"client_id": client_id, "code": error.code, "message": error.message}
    emit("message.error", MessageErrorSchema().dump(body), ignore_queue=True)  # type: ignore[call-arg]
    if error.code is ErrorCode.UNAUTHENTICATED:
        disconnect()
