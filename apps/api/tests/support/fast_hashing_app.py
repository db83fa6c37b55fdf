from pwdlib import PasswordHash

from daybranch import main
from daybranch.auth import passwords
from tests.support.auth import MINIMUM_COST_HASHER


def create_app():
    """Creates the production server, with password hashes of the minimum cost."""
    passwords._hasher = PasswordHash([MINIMUM_COST_HASHER])
    return main.create_app()
