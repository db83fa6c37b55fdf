import json
import os
import signal
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from pathlib import Path

from httpx import AsyncClient, AsyncHTTPTransport

from dev.server_process import HOST, run_server
from tests.support.changes import create_id
from tests.support.polling import TIMEOUT_SECONDS


@dataclass
class ServerProcess:
    address: str
    process_id: int
    log_path: Path
    transport: AsyncHTTPTransport

    def create_client(self, headers=None):
        return AsyncClient(
            base_url=f"http://{self.address}",
            transport=self.transport,
            headers=headers,
            timeout=TIMEOUT_SECONDS,
        )

    def connect_account(self, account):
        """Returns a copy of `account` that sends its requests to this process."""
        return replace(account, client=self.create_client(account.client.headers))

    def kill(self):
        os.kill(self.process_id, signal.SIGKILL)

    def read_log(self):
        return self.log_path.read_text()

    def list_log_records(self, **fields):
        records = map(json.loads, self.read_log().splitlines())
        return [record for record in records if fields.items() <= record.items()]


@asynccontextmanager
async def run_server_process(
    settings, log_directory, app_factory="daybranch.main:create_app", **environment
):
    """Runs a production server on the database and the file storage of `settings`."""
    log_path = log_directory / f"{create_id()}.log"
    defaults = {"FILE_STORAGE_URL": settings.file_storage_url, "UVICORN_LOG_LEVEL": "info"}
    with (
        log_path.open("wb") as log_file,
        run_server(
            settings.database_url,
            settings.secret_key.get_secret_value(),
            app_factory=app_factory,
            extra_environment=defaults | environment,
            log_file=log_file,
        ) as server,
    ):
        async with AsyncHTTPTransport() as transport:
            process = ServerProcess(f"{HOST}:{server.port}", server.process_id, log_path, transport)
            (await process.create_client().get("/health")).raise_for_status()
            yield process
