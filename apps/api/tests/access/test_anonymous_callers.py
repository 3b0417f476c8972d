from uuid import uuid4

import pytest

from tests.access.url_map import ROUTES
from tests.helpers import get_error

PUBLIC_PATH_PREFIXES = ("/auth/", "/events", "/health", "/recipes/", "/static/")


@pytest.mark.parametrize("route", [route for route in ROUTES if not route.is_public], ids=str)
def test_private_route_refuses_an_anonymous_caller(anonymous_client, route):
    path = route.build_path(dict.fromkeys(route.rule.arguments, uuid4()))

    assert get_error(anonymous_client.open(path, method=route.method)) == (401, "unauthenticated")


@pytest.mark.parametrize("route", [route for route in ROUTES if route.is_public], ids=str)
def test_public_route_is_outside_the_household_api(route):
    assert route.path.startswith(PUBLIC_PATH_PREFIXES)
