from callora.adverse_events.routes import blueprint as adverse_events_blueprint
from callora.audit.routes import blueprint as audit_blueprint
from callora.auth.routes import blueprint as auth_blueprint
from callora.catalog.routes import blueprint as catalog_blueprint
from callora.collateral.routes import blueprint as collateral_blueprint
from callora.health.routes import blueprint as health_blueprint
from callora.imports.routes import blueprint as imports_blueprint
from callora.passwords.pages import blueprint as password_page_blueprint
from callora.passwords.routes import blueprint as passwords_blueprint
from callora.registry.routes import blueprint as registry_blueprint
from callora.sync.routes import blueprint as sync_blueprint
from callora.territories.routes import blueprint as territories_blueprint
from callora.users.routes import blueprint as users_blueprint

BLUEPRINTS = [
    adverse_events_blueprint,
    audit_blueprint,
    auth_blueprint,
    catalog_blueprint,
    collateral_blueprint,
    health_blueprint,
    imports_blueprint,
    password_page_blueprint,
    passwords_blueprint,
    registry_blueprint,
    sync_blueprint,
    territories_blueprint,
    users_blueprint,
]
