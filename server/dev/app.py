"""The development entry point. It passes stand-ins for the outside services to `create_app`."""

from apiflask import APIFlask

from callora.app import create_app


def create_dev_app() -> APIFlask:
    return create_app()
