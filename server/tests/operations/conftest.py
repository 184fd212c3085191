import pytest

from callora.auth.service import create_session, issue_access_token
from tests.factories import create_user
from tests.operations.proxy import run_proxy
from tests.processes import run_api


@pytest.fixture(scope="package")
def database_proxy(settings):
    with run_proxy(settings.database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy(settings):
    with run_proxy(settings.redis_url, default_port=6379) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="package")
def api_process(app, server_environment, database_proxy, redis_proxy, log_path):
    environment = server_environment | {
        "DATABASE_URL": database_proxy.url,
        "REDIS_URL": redis_proxy.url,
        "DATABASE_POOL_SIZE": "1",
        "STATEMENT_TIMEOUT_SECONDS": "2",
    }
    with log_path.open("w") as log_file, run_api(environment, log_file) as process:
        yield process


@pytest.fixture
def api(api_process, database_proxy, redis_proxy):
    """A production API process that reaches PostgreSQL and Redis through the proxies."""
    # Fills the pool, so that an outage also affects an established connection.
    api_process.send_request("GET", "/health/ready")
    yield api_process
    database_proxy.end_outage()
    redis_proxy.end_outage()


@pytest.fixture
def rep():
    return create_user(password="correct password")


@pytest.fixture
def token(rep):
    return issue_access_token(create_session(rep))
