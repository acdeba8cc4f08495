import os
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "k3Yq8vTzW1pLr6Xn0dHs5Gf9JbCm2AeU7oIiR4tNyVxZwQlMaP",
    "DATABASE_URL": "postgres://prumo@127.0.0.1/prumo",
    "PUBLIC_URL": "https://api.example.com",
    "REDIS_URL": "redis://127.0.0.1",
    "EMAIL_URL": "smtp://127.0.0.1",
    "EMAIL_FROM": "prumo@example.com",
}


def run_python(arguments, variables):
    environment = {
        name: value for name, value in os.environ.items() if name not in REQUIRED_VARIABLES
    }
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={**environment, **variables, "DJANGO_SETTINGS_MODULE": "config.settings.production"},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_production_refuses_to_start_without_a_variable(missing_name):
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != missing_name}

    result = run_python(["-c", "import config.settings.production"], variables)

    assert f"Set the {missing_name} environment variable" in result.stderr


def test_deployment_check_is_clean():
    result = run_python(
        ["manage.py", "check", "--deploy", "--fail-level=WARNING"], REQUIRED_VARIABLES
    )

    assert result.returncode == 0, result.stderr
