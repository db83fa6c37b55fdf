import os
import sys
from pathlib import Path

from fastapi import FastAPI
from structlog.dev import ConsoleRenderer, plain_traceback

from daybranch.core.settings import Settings
from daybranch.main import create_app
from dev.console_mailer import ConsoleMailer
from dev.databases import get_database_url

DEFAULT_SETTINGS = {
    "secret_key": "development-key-that-protects-nothing",
    "public_url": "http://localhost:8081",
    # Expo serves the web version on any free port, and on the LAN address too.
    "cors_origin_regex": r"http://.*",
    "smtp_host": "localhost",
    "mail_from": "Daybranch <daybranch@example.com>",
    "file_storage_url": str(Path(__file__).parent / ".files"),
    "self_service_upgrade": "true",
    "signup_rate_limit": "1000/hour",
}
LOG_RENDERER = ConsoleRenderer(colors=sys.stderr.isatty(), exception_formatter=plain_traceback)
"""Shows the exception messages that the production log omits."""


def build_dev_settings() -> Settings:
    """Returns the development defaults, each of which an environment variable can replace."""
    values = {name: os.getenv(name.upper()) or value for name, value in DEFAULT_SETTINGS.items()}
    return Settings.model_validate(values | {"database_url": get_database_url()})


def create_dev_app() -> FastAPI:
    return create_app(build_dev_settings(), ConsoleMailer(), LOG_RENDERER)
