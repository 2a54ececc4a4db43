from collections import defaultdict
from queue import Queue

import socketio

EVENT_TIMEOUT_SECONDS = 30


class ChatClient:
    def __init__(self, url, token):
        self.events = defaultdict(Queue)
        self.socket = socketio.Client(reconnection=False, request_timeout=EVENT_TIMEOUT_SECONDS)
        self.socket.on("*", lambda event, payload: self.events[event].put(payload))
        self.socket.connect(
            f"{url}?token={token}",
            socketio_path="ws",
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    def emit_message(self, thread_id, body="Hello", client_id="client-1"):
        self.socket.emit(
            "message.send", {"threadId": thread_id, "body": body, "clientId": client_id}
        )

    def send_message(self, *arguments, **fields):
        """Emit a message and return it once it is acknowledged."""
        self.emit_message(*arguments, **fields)
        return self.wait_for_event("message.ack")["message"]

    def wait_for_event(self, event):
        return self.events[event].get(timeout=EVENT_TIMEOUT_SECONDS)
