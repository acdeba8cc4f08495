"""An API, a worker and a Redis on free loopback ports, which a test can kill and restart."""

import os
import secrets
import socket
import subprocess
import sys
import time
from urllib.parse import urlsplit

from celery import Celery
from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 180
APPLICATION_NAME = "prumo-system-test"


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate.__qualname__} stayed false for {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def build_test_database_url():
    url = urlsplit(settings.DATABASE_URL)
    return url._replace(path=f"/{connection.settings_dict['NAME']}").geturl()


class Process:
    def __init__(self, command, environment, port=None):
        self.arguments = command.split()
        if self.arguments[0] == "python":
            self.arguments[0] = sys.executable
        self.environment = environment
        self.port = port
        self.child = None

    def start(self):
        if self.child is None:
            self.child = subprocess.Popen(
                self.arguments, env=self.environment, cwd=settings.BASE_DIR
            )

    def is_ready(self):
        if self.child.poll() is not None:
            raise RuntimeError(f"{self.arguments} exited with code {self.child.returncode}")
        with socket.socket() as probe:
            return self.port is None or probe.connect_ex((HOST, self.port)) == 0

    def kill(self):
        """Send SIGKILL, so that the process cleans nothing up."""
        if self.child is not None:
            self.child.kill()
            self.child.wait()
            self.child = None


class Servers:
    """Runs the production settings against the test database, and writes mail to files."""

    def __init__(self, mail_directory):
        api_port, redis_port = find_free_port(), find_free_port()
        self.api_url = f"http://{HOST}:{api_port}"
        self.redis_url = f"redis://{HOST}:{redis_port}/0"
        self.mail_directory = mail_directory
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": "https://api.example.com",
            "DATABASE_URL": build_test_database_url(),
            "API_THREAD_COUNT": "10",
            "PGAPPNAME": APPLICATION_NAME,
            "REDIS_URL": self.redis_url,
            "EMAIL_URL": f"filemail:///{mail_directory}",
            "EMAIL_FROM": "prumo@example.com",
        }
        self.redis = Process(
            f"redis-server --bind {HOST} --port {redis_port} --save --loglevel warning",
            environment,
            redis_port,
        )
        self.api = Process(
            f"python -m uvicorn config.asgi:application --host {HOST} --port {api_port}"
            " --lifespan off --log-level warning",
            environment,
            api_port,
        )
        self.worker = Process(
            "python -m celery --quiet --app config worker --pool solo"
            " --without-mingle --without-gossip",
            environment,
        )
        self.processes = [self.redis, self.api, self.worker]

    def start(self):
        """Start every process that is not running."""
        for process in self.processes:
            process.start()
        for process in self.processes:
            wait_until(process.is_ready)

    def kill(self):
        for process in reversed(self.processes):
            process.kill()

    def send_periodic_task(self, task):
        """Enqueue `task` as the scheduler does, without waiting for its interval."""
        with Celery(broker=self.redis_url, set_as_current=False) as app:
            app.conf.broker_transport_options = settings.CELERY_BROKER_TRANSPORT_OPTIONS
            app.send_task(task.name)

    def read_mail(self):
        return "".join(path.read_text() for path in self.mail_directory.iterdir())
