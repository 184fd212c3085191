"""The development entry point. It passes stand-ins for the outside services to `create_app`."""

from apiflask import APIFlask

from callora.app import create_app
from dev.registry import FakeRegistry
from dev.settings import DevSettings


def create_dev_app() -> APIFlask:
    return create_app(DevSettings(), registry=FakeRegistry())
