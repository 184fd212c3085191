"""The development entry point. It passes stand-ins for the outside services to `create_app`."""

import logging

import structlog
from apiflask import APIFlask
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from callora.app import create_app
from dev.outbox import DevOutbox, create_outbox_app
from dev.registry import FakeRegistry
from dev.settings import DevSettings


def create_dev_app() -> APIFlask:
    # structlog's console output, unlike the production log, includes the messages of exceptions.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    settings = DevSettings()
    outbox = DevOutbox(settings)
    app = create_app(settings, registry=FakeRegistry(), mail_transport=outbox)
    app.wsgi_app = DispatcherMiddleware(  # type: ignore[method-assign]
        app.wsgi_app, {"/__outbox__": create_outbox_app(outbox)}
    )
    return app
