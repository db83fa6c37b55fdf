"""A calendar server on loopback, and a resolver that sends no DNS query."""

import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from aiohttp import web
from aiohttp.abc import AbstractResolver
from aiohttp.test_utils import RawTestServer

from tests.support.import_files import build_calendar, build_event

ALLOWED_ADDRESS = "127.0.0.1"
UNLISTED_ADDRESS = "127.0.0.2"
SECRET = "private-7f3a9c"
ADDRESSES_BY_HOST = {
    "calendar.test": [ALLOWED_ADDRESS],
    "unlisted.test": [UNLISTED_ADDRESS],
}


class StubResolver(AbstractResolver):
    async def resolve(self, host, port=0, family=socket.AF_INET):
        if host not in ADDRESSES_BY_HOST:
            raise socket.gaierror(socket.EAI_NONAME, "unknown host")
        shared = {"hostname": host, "port": port, "family": socket.AF_INET, "proto": 0, "flags": 0}
        return [shared | {"host": address} for address in ADDRESSES_BY_HOST[host]]

    async def close(self):
        pass


def build_meeting(*lines, title="Design review", uid="meeting-1", hour=13):
    times = (f"DTSTART:20270112T{hour}0000Z", "DURATION:PT1H")
    return build_event(*times, *lines, title=title, uid=uid)


@dataclass
class CalendarServer:
    port: int = 0
    handler: object = None
    requests: list = field(default_factory=list)

    @property
    def url(self):
        return self.build_url("calendar.test")

    def build_url(self, host, scheme="http"):
        return f"{scheme}://{host}:{self.port}/{SECRET}/basic.ics"

    def set_events(self, *events):
        self.set_response(text=build_calendar(*events))

    def set_response(self, **arguments):
        async def send_response(_request):
            return web.Response(**arguments)

        self.handler = send_response

    async def handle_request(self, request):
        self.requests.append(request)
        return await self.handler(request)


@asynccontextmanager
async def run_calendar_server(address=ALLOWED_ADDRESS, *, port=0, ssl_context=None):
    calendar_server = CalendarServer()
    calendar_server.set_events(build_meeting())
    server = RawTestServer(calendar_server.handle_request, host=address, port=port)
    await server.start_server(ssl=ssl_context, access_log=None)
    calendar_server.port = server.port
    try:
        yield calendar_server
    finally:
        await server.close()


async def post_subscription(account, url, **fields):
    body = {"url": url, "name": "Work", **fields}
    return await account.client.post("/calendar-subscriptions", json=body)


async def create_subscription(account, url, **fields):
    """Returns the id of a subscription that must be accepted."""
    return (await post_subscription(account, url, **fields)).raise_for_status().json()["id"]


async def post_refresh(account, subscription_id):
    return await account.client.post(f"/calendar-subscriptions/{subscription_id}/refresh")


async def refresh_subscription(account, subscription_id):
    return (await post_refresh(account, subscription_id)).raise_for_status().json()
