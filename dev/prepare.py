"""Makes the development database usable. The launcher runs `python -m dev.prepare`."""

import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUTS).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis. Start it, or set REDIS_URL. {error}")


def create_missing_database() -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    parameters.update(dbname="postgres", autocommit=True, connect_timeout=5)
    try:
        with psycopg.connect(**parameters) as server:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not server.execute(query, [database_name]).fetchone():
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. {reason}")


if __name__ == "__main__":
    django.setup()
    check_redis()
    create_missing_database()
    call_command("migrate", verbosity=0)
