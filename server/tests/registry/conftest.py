import pytest


@pytest.fixture
def load_extract(app, tmp_path):
    def run_load_command(text, *options, encoding="utf-8"):
        path = tmp_path / "extract.csv"
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["registry", "load", str(path), *options])

    return run_load_command
