from flask import Flask
from flask_socketio import SocketIO

from fanlight.core.settings import Settings
from fanlight.sockets import chat

MAX_PACKET_BYTES = 1024 * 1024


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        path="/ws",
        async_mode="gevent",
        transports=["websocket"],
        # Handling one socket's events in turn keeps a burst of messages in order.
        async_handlers=False,
        message_queue=settings.redis_url,
        # Redis shares channels between its databases, so each deployment names its own.
        channel=f"fanlight:{settings.sqlalchemy_url.database}",
        # Sockets authenticate with a token, never a cookie, so their origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    socketio.on_event("connect", chat.handle_connect)
    socketio.on_event("message.send", chat.handle_message_send)
    socketio.on_event("message.read", chat.handle_message_read)
