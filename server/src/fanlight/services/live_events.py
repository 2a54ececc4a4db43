"""Emits socket events. Each session has its own room, so a revoked session receives nothing."""

from collections.abc import Collection
from uuid import UUID

from flask import current_app

from fanlight.queries.auth import load_session_ids


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def load_rooms_by_user(user_ids: Collection[UUID]) -> dict[UUID, list[str]]:
    return {
        user_id: [get_session_room(session_id) for session_id in session_ids]
        for user_id, session_ids in load_session_ids(user_ids).items()
    }


def list_user_rooms(user_ids: Collection[UUID]) -> list[str]:
    return [room for rooms in load_rooms_by_user(user_ids).values() for room in rooms]


def emit_to_rooms(rooms: list[str], event: str, payload: object) -> None:
    # Socket.IO treats an empty list as a broadcast to every socket.
    if rooms:
        current_app.extensions["socketio"].emit(event, payload, to=rooms)
