"""Checks PostgreSQL and Redis, then creates and migrates the database. `--reset` drops it first."""

import sys

import psycopg
from django.conf import settings
from django.core.management import call_command
from psycopg import sql
from redis import RedisError

from prumo.core.events import get_redis_client


def connect_to_cluster() -> psycopg.Connection:
    database = settings.DATABASES["default"]
    try:
        return psycopg.connect(
            settings.DATABASE_URL, dbname="postgres", connect_timeout=3, autocommit=True
        )
    except psycopg.OperationalError as error:
        address = f"{database['HOST']}:{database['PORT'] or 5432}"
        sys.exit(f"PostgreSQL is unreachable at {address}. Start it or set DATABASE_URL.\n{error}")


def check_redis() -> None:
    client = get_redis_client()
    try:
        client.ping()
    except RedisError as error:
        options = client.get_connection_kwargs()
        address = options.get("path") or f"{options['host']}:{options.get('port', 6379)}"
        sys.exit(f"Redis is unreachable at {address}. Start it or set REDIS_URL.\n{error}")


def prepare_database(*, should_reset: bool) -> None:
    name = settings.DATABASES["default"]["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_cluster() as cluster:
        check_redis()
        if should_reset:
            cluster.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not cluster.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            cluster.execute(statement.format(identifier))
    call_command("compile_translations")
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    prepare_database(should_reset="--reset" in sys.argv)
