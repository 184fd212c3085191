"""Lists the routes of the URL map. A route counts as admin-only unless a set below names it."""

from dataclasses import dataclass

from flask import Flask
from werkzeug.routing import Rule

from callora.blueprints import BLUEPRINTS

PUBLIC_ROUTE_NAMES = {
    "GET /health/live",
    "GET /health/ready",
    "GET /password",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /password",
}
NON_ADMIN_ROUTE_NAMES = {
    "GET /audit/doctors/<uuid:doctor_id>",
    "GET /collateral/<uuid:collateral_id>/file",
    "GET /collateral/<uuid:collateral_id>/thumbnails",
    "GET /registry/<path:registry_id>",
    "GET /sync/pull",
    "POST /auth/logout",
    "POST /auth/refresh",
    "POST /imports/chemists",
    "POST /imports/chemists/preview",
    "POST /imports/doctors",
    "POST /imports/doctors/preview",
    "POST /sync/push",
    "PUT /auth/password",
}


@dataclass(frozen=True)
class Route:
    method: str
    rule: Rule

    def __str__(self):
        return f"{self.method} {self.rule.rule}"

    def build_path(self, arguments):
        return self.rule.map.bind("").build(self.rule.endpoint, arguments, method=self.method)


def list_routes(app):
    rules = app.url_map.iter_rules()
    return [Route(method, rule) for rule in rules for method in sorted(rule.methods - {"HEAD", "OPTIONS"})]


def create_routing_app():
    """pytest needs the routes at collection, before the `app` fixture exists."""
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


ROUTES = list_routes(create_routing_app())
PUBLIC_ROUTES = [route for route in ROUTES if str(route) in PUBLIC_ROUTE_NAMES]
PROTECTED_ROUTES = [route for route in ROUTES if str(route) not in PUBLIC_ROUTE_NAMES]
NON_ADMIN_ROUTES = [route for route in PROTECTED_ROUTES if str(route) in NON_ADMIN_ROUTE_NAMES]
ADMIN_ROUTES = [route for route in PROTECTED_ROUTES if str(route) not in NON_ADMIN_ROUTE_NAMES]
