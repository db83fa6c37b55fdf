from datetime import timedelta

from daybranch.api.dependencies.common import get_request_time
from daybranch.core.clock import get_current_time


def get_time_after(**offset):
    """Returns the current time plus `offset`, which takes the arguments of `timedelta`."""
    return get_current_time() + timedelta(**offset)


def set_clock_offset(app, **offset):
    """Sets the server time of the following requests to the real time plus `offset`."""
    app.dependency_overrides[get_request_time] = lambda: get_time_after(**offset)
