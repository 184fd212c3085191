"""The stand-in for the SMTP server. It stores messages in Redis, where the worker and the API share them."""

import json
import re

from flask import Flask
from flask_mail import Message
from redis import Redis

from callora.config import Settings
from callora.database import get_current_time

MAX_MESSAGE_COUNT = 50
URL_LINE = re.compile(r"^https?://\S+$", re.MULTILINE)


class DevOutbox:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key = f"{settings.redis_namespace}:dev-outbox"

    def send_message(self, message: Message) -> None:
        fields = {
            "id": message.msgId,
            "sentAt": get_current_time().isoformat(),
            "recipient": message.recipients[0],
            "subject": message.subject,
            "text": message.body,
            "html": message.html,
            "urls": URL_LINE.findall(message.body or ""),
        }
        self.redis.lpush(self.key, json.dumps(fields))
        self.redis.ltrim(self.key, 0, MAX_MESSAGE_COUNT - 1)

    def list_messages(self) -> list[object]:
        """Return the newest message first."""
        return [json.loads(item) for item in self.redis.lrange(self.key, 0, -1)]


def create_outbox_app(outbox: DevOutbox) -> Flask:
    """Create a separate application, so that the API's token guard does not apply to it."""
    app = Flask(__name__)
    app.add_url_rule("/messages", view_func=outbox.list_messages)
    return app
