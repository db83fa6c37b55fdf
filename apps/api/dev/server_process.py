"""Runs the production server in its own process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

HOST = "127.0.0.1"
API_DIRECTORY = Path(__file__).parents[1]


@dataclass(frozen=True)
class Server:
    port: int
    process_id: int


@contextmanager
def run_server(
    database_url: str,
    secret_key: str,
    *,
    app_factory: str = "daybranch.main:create_app",
    extra_environment: Mapping[str, str] | None = None,
    log_file: BinaryIO | None = None,
) -> Iterator[Server]:
    # Requests wait in the socket's backlog until the server has started.
    with socket.create_server((HOST, 0)) as listener, TemporaryDirectory() as storage_directory:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secret_key,
            "PUBLIC_URL": f"http://{HOST}",
            "SMTP_HOST": HOST,
            "MAIL_FROM": "daybranch@example.com",
            "FILE_STORAGE_URL": storage_directory,
            "SELF_SERVICE_UPGRADE": "false",
            "UVICORN_FD": str(listener.fileno()),
            "UVICORN_LOG_LEVEL": "warning",
            "UVICORN_TIMEOUT_KEEP_ALIVE": "600",
            **(extra_environment or {}),
        }
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", app_factory, "--factory"],
            cwd=API_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        ) as process:
            port = listener.getsockname()[1]
            # Otherwise the port would still accept connections after the server was killed.
            listener.close()
            try:
                yield Server(port, process.pid)
            finally:
                process.terminate()
